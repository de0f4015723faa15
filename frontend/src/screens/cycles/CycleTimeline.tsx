import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { formatCountry } from '../../shared/format/countries';
import { useCyclesQuery, type Cycle } from '../../shared/hooks/cycles';
import { usePriorTreatmentsQuery } from '../../shared/hooks/intake';
import { useSession } from '../../shared/stores/session';
import { CycleEntry } from './CycleEntry';
import { CycleSheet } from './CycleSheet';
import { formatCycleType } from './format';

export function CycleTimeline({ patientId, onAdd }: { patientId: string; onAdd?: () => void }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const query = useCyclesQuery(patientId);
  const treatmentsQuery = usePriorTreatmentsQuery(patientId);
  const [editedCycle, setEditedCycle] = useState<Cycle | null>(null);

  return (
    <QueryBoundary query={query}>
      {(cycles) => (
        <>
          <CardList
            variant="cards"
            items={cycles}
            keyExtractor={(cycle) => cycle.id}
            renderItem={(cycle) => (
              <CycleEntry
                cycle={cycle}
                isLast={cycle === cycles.at(-1)}
                onEdit={role === 'doctor' ? () => setEditedCycle(cycle) : undefined}
              />
            )}
            onRefresh={() => Promise.all([query.refetch(), treatmentsQuery.refetch()])}
            empty={
              <EmptyState
                illustration="cycles"
                title={t('cycles.empty.title')}
                message={t(
                  `cycles.empty.${role === 'patient' ? 'patientMessage' : 'staffMessage'}`,
                )}
                action={onAdd && { icon: 'plus', label: t('records.add.cycles'), onPress: onAdd }}
              />
            }
            footer={
              <QueryBoundary query={treatmentsQuery}>
                {(treatments) => <EarlierTreatments treatments={treatments} />}
              </QueryBoundary>
            }
          />
          {editedCycle && (
            <CycleSheet
              patientId={patientId}
              cycle={editedCycle}
              onClose={() => setEditedCycle(null)}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

function EarlierTreatments({ treatments }: { treatments: Schemas['PriorTreatmentResponse'][] }) {
  const { t } = useTranslation();
  const source = useSession().role === 'patient' ? 'patientSource' : 'staffSource';
  if (treatments.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('cycles.earlier.title')} />
      <RowGroup>
        {treatments.map(({ id, type, year, clinicCountry, outcome }) => (
          <ListRow
            key={id}
            icon="history"
            title={`${formatCycleType(type)} · ${year}`}
            subtitle={t(`cycles.earlier.${source}`, { country: formatCountry(clinicCountry) })}
          >
            {outcome ? <Text variant="label">{outcome}</Text> : null}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
