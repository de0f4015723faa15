import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ReasonSheet } from '../../components/ReasonSheet';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../shared/format/dateTime';
import { useCancelAppointmentMutation, type Appointment } from '../../shared/hooks/appointments';
import { PatientIdentity } from '../patients/PatientIdentity';
import { MAX_NOTES_LENGTH } from './rules';

interface CancellationProps {
  appointment: Appointment;
  onClose: () => void;
}

export function PatientCancelDialog({ appointment, onClose }: CancellationProps) {
  const { t } = useTranslation();
  const mutation = useCancelAppointmentMutation(appointment);

  function cancelAppointment() {
    mutation.mutate('', {
      onSuccess: () => {
        showToast(t('appointments.cancellation.done'));
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('appointments.cancellation.title')}
      message={t('appointments.cancellation.message', { time: formatDateTime(appointment.start) })}
      confirmLabel={t('appointments.cancellation.action')}
      cancelLabel={t('appointments.cancellation.keep')}
      mutation={mutation}
      onConfirm={cancelAppointment}
      onCancel={onClose}
    />
  );
}

export function StaffCancelSheet({ appointment, onClose }: CancellationProps) {
  const { t } = useTranslation();
  const mutation = useCancelAppointmentMutation(appointment);

  return (
    <ReasonSheet
      destructive
      title={t('appointments.cancellation.title')}
      subtitle={formatDateTime(appointment.start)}
      label={t('appointments.cancellation.reason')}
      hint={t('appointments.cancellation.reasonHint')}
      maxLength={MAX_NOTES_LENGTH}
      requiredMessage={t('appointments.cancellation.reasonRequired')}
      submitLabel={t('appointments.cancellation.action')}
      successMessage={t('appointments.cancellation.done')}
      mutation={mutation}
      onClose={onClose}
    >
      <PatientIdentity patientId={appointment.patientId} />
    </ReasonSheet>
  );
}
