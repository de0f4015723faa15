import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { showToast } from '../../components/Toast';
import { useOutcomeMutation, type Appointment } from '../../shared/hooks/appointments';
import { useIsOnline } from '../../shared/hooks/useIsOnline';

const OUTCOMES = ['completed', 'no_show'] as const;

export function OutcomeCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useOutcomeMutation(appointment);
  const savedOutcome = OUTCOMES.find((outcome) => outcome === appointment.status);

  return (
    <Card>
      <ChipGroup
        fill
        label={t('appointments.outcome.title')}
        hint={t(isOnline ? 'appointments.outcome.hint' : 'common.offline.actionReason')}
        options={OUTCOMES.map((value) => ({ value, label: t(`appointments.statuses.${value}`) }))}
        value={mutation.isPending ? mutation.variables : savedOutcome}
        disabled={!isOnline || mutation.isPending}
        onChange={(outcome) =>
          mutation.mutate(outcome, { onSuccess: () => showToast(t('appointments.outcome.saved')) })
        }
      />
      <ErrorBanner error={mutation.error} />
    </Card>
  );
}
