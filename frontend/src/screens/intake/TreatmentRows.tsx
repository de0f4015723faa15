import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import type { PriorTreatment } from '../../shared/hooks/intake';
import { formatTreatmentDetails, formatTreatmentTitle } from './format';

interface TreatmentRowsProps {
  treatments: PriorTreatment[];
  onPress?: (treatment: PriorTreatment) => void;
}

export function TreatmentRows({ treatments, onPress }: TreatmentRowsProps) {
  if (treatments.length === 0) return null;
  return (
    <View>
      {treatments.map((treatment) => (
        <ListRow
          key={treatment.id}
          icon="history"
          title={formatTreatmentTitle(treatment)}
          subtitle={formatTreatmentDetails(treatment)}
          onPress={onPress && (() => onPress(treatment))}
        />
      ))}
    </View>
  );
}
