import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { showToast } from '../../components/Toast';
import { formatDateTime } from '../../shared/format/dateTime';
import { useCancelAppointmentMutation, type Appointment } from '../../shared/hooks/appointments';
import { i18n } from '../../shared/i18n';
import { PatientIdentity } from '../patients/PatientIdentity';
import { MAX_NOTES_LENGTH } from './rules';

const reasonSchema = z.object({
  reason: z.string().trim().min(1, i18n.t('appointments.cancellation.reasonRequired')),
});

interface CancellationProps {
  appointment: Appointment;
  onClose: () => void;
}

function useCancellation({ appointment, onClose }: CancellationProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCancelAppointmentMutation(appointment);

  function cancelAppointment(reason: string) {
    mutate(reason, {
      onSuccess: () => {
        showToast(t('appointments.cancellation.done'));
        onClose();
      },
    });
  }

  return { cancelAppointment, isPending, error };
}

export function PatientCancelDialog(props: CancellationProps) {
  const { t } = useTranslation();
  const { cancelAppointment, isPending, error } = useCancellation(props);
  const time = formatDateTime(props.appointment.start);
  return (
    <ConfirmDialog
      visible
      destructive
      requiresConnection
      title={t('appointments.cancellation.title')}
      message={t('appointments.cancellation.message', { time })}
      confirmLabel={t('appointments.cancellation.action')}
      cancelLabel={t('appointments.cancellation.keep')}
      busy={isPending}
      error={error}
      onConfirm={() => cancelAppointment('')}
      onCancel={props.onClose}
    />
  );
}

export function StaffCancelSheet(props: CancellationProps) {
  const { t } = useTranslation();
  const { cancelAppointment, isPending, error } = useCancellation(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  return (
    <BottomSheet
      visible
      title={t('appointments.cancellation.title')}
      subtitle={formatDateTime(props.appointment.start)}
      isDirty={formState.isDirty}
      busy={isPending}
      onClose={props.onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            variant="danger"
            label={t('appointments.cancellation.action')}
            busy={isPending}
            requiresConnection
            onPress={handleSubmit(({ reason }) => cancelAppointment(reason))}
          />
        </>
      }
    >
      <PatientIdentity patientId={props.appointment.patientId} />
      <FormTextField
        control={control}
        name="reason"
        label={t('appointments.cancellation.reason')}
        hint={t('appointments.cancellation.reasonHint')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </BottomSheet>
  );
}
