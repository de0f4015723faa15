import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  cacheListedResult,
  useHormoneResultsQuery,
  type HormoneResult,
  type Marker,
  type Unit,
} from '../../shared/hooks/hormones';
import { useSession } from '../../shared/stores/session';
import { ChartCard } from './ChartCard';
import { formatResult, formatResultOrigin } from './format';
import { ResultBadge } from './ResultBadge';
import { MARKERS, UNITS } from './resultForm';

interface HormoneHistoryProps {
  patientId: string;
  marker: Marker;
  onMarkerChange: (marker: Marker) => void;
  onAdd?: () => void;
}

/** One marker's chart and table. */
export function HormoneHistory({ patientId, marker, onMarkerChange, onAdd }: HormoneHistoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPatient = useSession().role === 'patient';
  const query = useHormoneResultsQuery(patientId);
  const [chosenAmhUnit, setChosenAmhUnit] = useState<Unit>();
  const [selectedId, setSelectedId] = useState<string>();

  function openResult(result: HormoneResult) {
    cacheListedResult(result);
    navigation.navigate('HormoneResult', { resultId: result.id });
  }

  function renderHistory(allResults: HormoneResult[]) {
    const markerResults = allResults.filter((result) => result.marker === marker);
    const results = markerResults.filter((result) => !result.removedAt);
    const removedResults = markerResults.filter((result) => result.removedAt);
    const selected = results.find((result) => result.id === selectedId) ?? results[0];
    const unit = (marker === 'AMH' && (chosenAmhUnit ?? results[0]?.unit)) || UNITS[marker][0];

    return (
      <CardList
        items={[...results, ...removedResults]}
        keyExtractor={(result) => result.id}
        getSectionTitle={(result) =>
          result.removedAt ? t('hormones.sections.removed') : undefined
        }
        renderItem={(result) => (
          <ListRow
            title={formatResult(result, unit)}
            subtitle={formatResultOrigin(result)}
            trailing={<ResultBadge result={result} />}
            hasChevron
            onPress={() => openResult(result)}
          />
        )}
        onRefresh={query.refetch}
        header={
          <>
            <ChipGroup
              isLabelHidden
              label={t('hormones.markerLabel')}
              options={MARKERS.map((value) => ({ value, label: value }))}
              value={marker}
              onChange={onMarkerChange}
            />
            {selected && (
              <ChartCard
                results={results}
                selected={selected}
                unit={unit}
                onUnitChange={setChosenAmhUnit}
                onSelect={setSelectedId}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration="chart"
            title={t('hormones.empty.title', { marker })}
            message={t(`hormones.empty.${isPatient ? 'patientMessage' : 'staffMessage'}`, {
              name: t(`hormones.markers.${marker}`),
            })}
            action={onAdd && { icon: 'plus', label: t('records.add.hormones'), onPress: onAdd }}
          />
        }
      />
    );
  }

  return <QueryBoundary query={query}>{renderHistory}</QueryBoundary>;
}
