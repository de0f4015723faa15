import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { PatientSummary } from '../../shared/hooks/patients';
import { createStyles } from '../../shared/theme';
import { formatUnit } from '../hormones/format';
import { MARKERS } from '../hormones/resultForm';

/** The latest value of each marker, in its standard unit. */
export function MarkerTiles({ summary }: { summary: PatientSummary }) {
  return (
    <Row align="stretch" wrap>
      {MARKERS.map((marker) => (
        <MarkerTile key={marker} marker={marker} summary={summary} />
      ))}
    </Row>
  );
}

interface MarkerTileProps {
  marker: (typeof MARKERS)[number];
  summary: PatientSummary;
}

function MarkerTile({ marker, summary }: MarkerTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const result = summary.latestResults.find((item) => item.marker === marker);
  const value = result?.displayValues[0];
  const caption = value ? formatUnit(value.unit, value.value) : t('patients.markers.noResult');
  const isUnverified = summary.unverifiedResults.some(({ id }) => id === result?.id);
  const note = isUnverified ? t('patients.markers.unverified') : undefined;
  const description = [value?.text, caption, note].filter(Boolean).join(' ');

  return (
    <Card
      aria-label={t('patients.markers.label', { marker, description })}
      style={styles.tile}
      onPress={() =>
        navigation.navigate('PatientRecords', {
          patientId: summary.patient.id,
          segment: 'hormones',
          marker,
        })
      }
    >
      <Text variant="captionStrong" color="textMuted">
        {marker}
      </Text>
      <Text variant="title" color={value ? 'text' : 'textMuted'}>
        {value?.text ?? t('patients.markers.empty')}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
      {note ? (
        <Text variant="captionStrong" color="warning">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

// A tile is never narrower than its value, so that a number does not break across lines.
const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1, minWidth: '30%', gap: 0, padding: spacing.md },
}));
