import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormFields';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { getErrorCode } from '../../shared/api/errors';
import { useBookSlotMutation, type Appointment, type Slot } from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';
import { HoldCountdown } from './HoldCountdown';
import { describeAppointment } from './presentation';
import { MAX_NOTES_LENGTH } from './rules';
import { TimeSummary } from './TimeSummary';
import { useAudience } from './useAudience';

const bookingSchema = z.object({ notes: z.string().trim().max(MAX_NOTES_LENGTH) });
const SLOT_ERROR_CODES = ['slot_taken', 'slot_too_soon'];

interface BookingSheetProps {
  patientId: string;
  /** The appointment to move. */
  appointmentId: string | undefined;
  /** The sheet is closed without a slot. It stays mounted, so the notes survive a new choice. */
  slot: Slot | undefined;
  holdExpiresAt: string | undefined;
  onClose: () => void;
  /** The server refused this slot, so the user must choose another. */
  onSlotError: (error: Error) => void;
}

export function BookingSheet({
  patientId,
  appointmentId,
  slot,
  holdExpiresAt,
  onClose,
  onSlotError,
}: BookingSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const audience = useAudience();
  const { role } = useSession();
  const doctorName = usePatientQuery(patientId).data?.doctor?.fullName;
  const mutation = useBookSlotMutation(patientId, appointmentId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(bookingSchema),
    defaultValues: { notes: '' },
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function showAppointment({ id, status }: Appointment) {
    disableGuard();
    closeSheet();
    if (appointmentId) {
      showToast(t('appointments.booking.moved'));
      navigation.goBack();
    } else {
      showToast(t(`appointments.booking.${status === 'requested' ? 'requested' : 'booked'}`));
      navigation.dispatch(StackActions.replace('Appointment', { appointmentId: id }));
    }
  }

  function handleError(error: Error) {
    if (!SLOT_ERROR_CODES.includes(getErrorCode(error))) return;
    closeSheet();
    onSlotError(error);
  }

  if (!slot) return discardDialog;

  const submit = handleSubmit(({ notes }) =>
    mutation.mutate(
      { slotId: slot.id, notes },
      { onSuccess: showAppointment, onError: handleError },
    ),
  );

  return (
    <>
      {discardDialog}
      <BottomSheet
        visible
        title={t('appointments.booking.reviewTitle')}
        subtitle={doctorName && describeAppointment({ mode: slot.mode, doctorName })}
        busy={mutation.isPending}
        onClose={closeSheet}
        footer={
          <>
            <ErrorBanner error={mutation.error} />
            {holdExpiresAt && <HoldCountdown expiresAt={holdExpiresAt} />}
            <Button
              label={t(`appointments.booking.${appointmentId ? 'confirmMove' : 'confirmBooking'}`)}
              busy={mutation.isPending}
              requiresConnection
              onPress={submit}
            />
          </>
        }
      >
        {audience === 'staff' && <PatientIdentity patientId={patientId} />}
        <TimeSummary patientId={patientId} slot={slot} />
        {!appointmentId && (
          <FormTextField
            control={control}
            name="notes"
            label={t(`appointments.booking.notes.${audience}`)}
            hint={t(`appointments.booking.notesHint.${audience}`)}
            multiline
            maxLength={MAX_NOTES_LENGTH}
          />
        )}
        {role !== 'doctor' && (
          <Text variant="label" color="textMuted">
            {t('appointments.booking.needsConfirmation')}
            {audience === 'patient' && ` ${t('appointments.list.changeRule')}`}
          </Text>
        )}
      </BottomSheet>
    </>
  );
}
