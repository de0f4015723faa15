import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../shared/adapters';
import { getErrorMessage } from '../../shared/api/errors';
import {
  useAppointmentQuery,
  useConfirmAppointmentMutation,
  type Appointment,
} from '../../shared/hooks/appointments';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { AppointmentDetails } from './AppointmentDetails';
import { AppointmentNotice } from './AppointmentNotice';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { ChangeActions } from './ChangeActions';
import { OutcomeCard } from './OutcomeCard';
import { canJoin, canRecordOutcome, isUpcoming } from './rules';
import { TimeSummary } from './TimeSummary';
import { useServerTime } from './useServerTime';

const CLOCK_INTERVAL_MS = 10_000;

export function AppointmentScreen() {
  const { t } = useTranslation();
  const { userId, role } = useSession();
  const { appointmentId } = useRouteParams<'Appointment'>();
  const query = useAppointmentQuery(appointmentId);
  const now = useServerTime(CLOCK_INTERVAL_MS);

  function renderPrimaryAction(appointment: Appointment) {
    const isOwnRequest = appointment.status === 'requested' && appointment.doctorId === userId;
    if (isOwnRequest && isUpcoming(appointment, now)) {
      return <ConfirmButton appointment={appointment} />;
    }
    const { videoUrl } = appointment;
    return videoUrl && canJoin(appointment, now) ? <JoinButton videoUrl={videoUrl} /> : null;
  }

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('appointments.detail.title')} />}
      footer={query.data && renderPrimaryAction(query.data)}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(appointment) => (
          <>
            <TimeSummary
              patientId={appointment.patientId}
              slot={appointment}
              isMuted={!isUpcoming(appointment, now)}
              badge={<AppointmentStatusBadge status={appointment.status} />}
            />
            <AppointmentNotice appointment={appointment} now={now} />
            <AppointmentDetails appointment={appointment} now={now} />
            {role !== 'patient' && canRecordOutcome(appointment, now) && (
              <OutcomeCard appointment={appointment} />
            )}
            <ChangeActions appointment={appointment} now={now} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ConfirmButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const mutation = useConfirmAppointmentMutation(appointment);

  // Either result can unmount this button, which would drop the callbacks of `mutate`.
  function confirmAppointment() {
    mutation.mutateAsync().then(
      () => showToast(t('appointments.detail.confirmed')),
      (error) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Button
      icon="check"
      label={t('appointments.detail.confirm')}
      busy={mutation.isPending}
      requiresConnection
      onPress={confirmAppointment}
    />
  );
}

function JoinButton({ videoUrl }: { videoUrl: string }) {
  const { t } = useTranslation();
  const { system } = useAdapters();

  function joinCall() {
    system
      .openExternalUrl(videoUrl)
      .catch(() => showToast(t('appointments.detail.joinFailed'), 'error'));
  }

  return <Button icon="video-outline" label={t('appointments.detail.join')} onPress={joinCall} />;
}
