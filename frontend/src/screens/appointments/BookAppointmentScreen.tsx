import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getErrorCode } from '../../shared/api/errors';
import { formatDateTime, formatTime, getDateKey } from '../../shared/format/dateTime';
import {
  useAppointmentQuery,
  useAvailabilityQuery,
  useSlotHold,
  type Appointment,
  type AppointmentMode,
  type Slot,
} from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { PatientIdentity } from '../patients/PatientIdentity';
import { BookingSheet } from './BookingSheet';
import { NoSlotsState, RestrictedState } from './BookingUnavailable';
import { HoldCountdown } from './HoldCountdown';
import { getModeOptions, MODES } from './presentation';
import { groupSlotsByDate } from './rules';
import { SlotCalendar } from './SlotCalendar';
import { SlotGrid } from './SlotGrid';
import { useAudience } from './useAudience';
import { useScrollToGrid } from './useScrollToGrid';

export function BookAppointmentScreen() {
  const { userId } = useSession();
  const { patientId = userId, appointmentId } = useRouteParams<'BookAppointment'>() ?? {};
  if (appointmentId) return <RescheduleFlow appointmentId={appointmentId} />;
  return <BookingFlow patientId={patientId} />;
}

function RescheduleFlow({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  const query = useAppointmentQuery(appointmentId);
  if (query.data) return <BookingFlow patientId={query.data.patientId} appointment={query.data} />;
  return (
    <Screen header={<ScreenHeader variant="back" title={t('appointments.booking.moveTitle')} />}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function SlotErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'slot_taken') return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="danger"
      title={t('appointments.booking.takenTitle')}
      message={t('appointments.booking.takenMessage')}
    />
  );
}

function BookingFlow({ patientId, appointment }: { patientId: string; appointment?: Appointment }) {
  const { t } = useTranslation();
  const audience = useAudience();
  const doctor = usePatientQuery(patientId).data?.doctor;
  const query = useAvailabilityQuery(patientId);
  const hold = useSlotHold(patientId);
  const { scrollRef, onGridLayout, scrollToGrid } = useScrollToGrid();
  const [chosenMode, setChosenMode] = useState(appointment?.mode);
  const [chosenDate, setChosenDate] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);
  const [bookingError, setBookingError] = useState<Error | null>(null);

  const { slots = [], restriction } = query.data ?? {};
  const isRestricted = restriction && !(appointment && restriction === 'appointment_limit_reached');
  const availableMode = MODES.find((value) => slots.some((slot) => slot.mode === value));
  const mode = chosenMode ?? availableMode ?? 'video';
  const slotsByDate = groupSlotsByDate(slots.filter((slot) => slot.mode === mode));
  const dates = [...slotsByDate.keys()];
  const date = dates.find((value) => value >= chosenDate) ?? dates.at(-1);
  const slotError = hold.error ?? bookingError;

  function selectSlot(slot: Slot) {
    setBookingError(null);
    // Pins the defaults, so a refetch cannot move the view away from the held slot.
    setChosenMode(slot.mode);
    setChosenDate(getDateKey(slot.start));
    hold.selectSlot(slot);
  }

  function clearSlot(error: Error | null = null) {
    setBookingError(error);
    hold.clearSlot();
  }

  function selectMode(nextMode: AppointmentMode) {
    if (nextMode !== mode) clearSlot();
    setChosenMode(nextMode);
  }

  function selectDate(nextDate: string) {
    if (nextDate !== date) clearSlot();
    setChosenDate(nextDate);
  }

  function renderSlots() {
    if (isRestricted) return <RestrictedState restriction={restriction} />;
    if (!date) {
      return <NoSlotsState mode={mode} availableMode={availableMode} onSelectMode={selectMode} />;
    }
    return (
      <>
        {audience === 'staff' && <PatientIdentity patientId={patientId} />}
        {appointment && (
          <Banner
            message={t('appointments.booking.currentTime', {
              time: formatDateTime(appointment.start),
            })}
          />
        )}
        <SlotCalendar
          dates={dates}
          selectedDate={date}
          onSelect={selectDate}
          onDayPress={scrollToGrid}
        />
        <Stack onLayout={onGridLayout}>
          <SlotGrid
            date={date}
            slots={slotsByDate.get(date) ?? []}
            selectedId={hold.slot?.id}
            onSelect={selectSlot}
          />
        </Stack>
        <Text variant="label" color="textMuted">
          {t('appointments.booking.window')}
        </Text>
      </>
    );
  }

  const footer = (
    <>
      <SlotErrorBanner error={slotError} />
      {hold.expiresAt && <HoldCountdown expiresAt={hold.expiresAt} />}
      <Button
        label={
          hold.slot
            ? t('appointments.booking.continue', { time: formatTime(hold.slot.start) })
            : t('appointments.booking.chooseTime')
        }
        disabled={!hold.slot}
        busy={hold.isPending}
        requiresConnection
        onPress={() => setIsReviewing(true)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="back"
          title={t(appointment ? 'appointments.booking.moveTitle' : 'appointments.book')}
          subtitle={
            doctor ? t('appointments.booking.withDoctor', { name: doctor.fullName }) : undefined
          }
        >
          {!isRestricted && (
            <SegmentedControl
              label={t('appointments.modes.label')}
              options={getModeOptions()}
              value={mode}
              onChange={selectMode}
            />
          )}
        </ScreenHeader>
      }
      footer={!isRestricted && (date || slotError) ? footer : undefined}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <QueryBoundary query={query}>{renderSlots}</QueryBoundary>
      <BookingSheet
        patientId={patientId}
        appointmentId={appointment?.id}
        slot={isReviewing ? hold.slot : undefined}
        holdExpiresAt={hold.expiresAt}
        onClose={() => setIsReviewing(false)}
        onSlotError={clearSlot}
      />
    </Screen>
  );
}
