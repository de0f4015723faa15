import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../shared/format/dateTime';
import type { Appointment } from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { navigateToTab } from '../../shared/navigation';
import { RestrictionBanner } from './BookingUnavailable';
import { PatientCancelDialog, StaffCancelSheet } from './Cancellation';
import { getBookingRestriction, getChangeDeadline, isActive, isUpcoming } from './rules';
import { useAudience } from './useAudience';

/** Reschedule and cancel, or what to do instead when they are not available. */
export function ChangeActions({ appointment, now }: { appointment: Appointment; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPatient = useAudience() === 'patient';
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: appointmentId, patientId } = appointment;
  const restriction = getBookingRestriction(usePatientQuery(patientId).data);
  const deadline = getChangeDeadline(appointment);
  const CancelPrompt = isPatient ? PatientCancelDialog : StaffCancelSheet;

  function renderActions() {
    if (appointment.status === 'cancelled') {
      if (restriction) return <RestrictionBanner restriction={restriction} />;
      return (
        <Button
          variant="secondary"
          icon="plus"
          label={t('appointments.detail.bookAnother')}
          requiresConnection
          onPress={() => navigation.navigate('BookAppointment', { patientId })}
        />
      );
    }
    if (!isActive(appointment)) return null;
    if (isPatient && now > deadline) {
      return isUpcoming(appointment, now) ? <MessageCoordinatorCard /> : null;
    }
    return (
      <Stack gap="sm">
        {restriction ? (
          <RestrictionBanner restriction={restriction} />
        ) : (
          <Button
            variant="secondary"
            icon="calendar-edit"
            label={t('appointments.detail.reschedule')}
            requiresConnection
            onPress={() => navigation.navigate('BookAppointment', { appointmentId })}
          />
        )}
        <Button
          variant="text"
          label={t('appointments.cancellation.action')}
          // Offline, only one of the two buttons shows the reason.
          requiresConnection={restriction !== null}
          disabled={!isOnline}
          onPress={() => setIsCancelling(true)}
        />
        {isPatient && (
          <Text variant="label" color="textMuted" align="center">
            {t(`appointments.detail.${restriction ? 'cancelDeadline' : 'changeDeadline'}`, {
              time: formatDateTime(deadline),
            })}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <>
      {renderActions()}
      {isCancelling && (
        <CancelPrompt appointment={appointment} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}

function MessageCoordinatorCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('appointments.detail.lateTitle')}
        </Text>
        <Text color="textMuted">{t('appointments.detail.lateMessage')}</Text>
      </Stack>
      <Button
        variant="secondary"
        icon="message-text-outline"
        label={t('appointments.messageCoordinator')}
        onPress={() => navigateToTab('Messages')}
      />
    </Card>
  );
}
