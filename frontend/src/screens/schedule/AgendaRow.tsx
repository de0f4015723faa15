import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatTime } from '../../shared/format/dateTime';
import type { ScheduleSlot } from '../../shared/hooks/schedule';
import { useTheme } from '../../shared/theme';
import { AppointmentStatusBadge } from '../appointments/AppointmentStatusBadge';
import { getDurationMinutes } from '../appointments/rules';
import { useClinicTime } from '../appointments/useClinicTime';
import { useServerTime } from '../appointments/useServerTime';

const CLOCK_INTERVAL_MS = 60_000;
/** The window widths, at the default text size, that a long surname needs beside each part. */
const MIN_WIDTH_FOR_CHEVRON = 360;
const MIN_WIDTH_FOR_TIME_COLUMN = 300;

export function AgendaRow({ slot, onEdit }: { slot: ScheduleSlot; onEdit?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sizes } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = !useIsLargeText() && width >= MIN_WIDTH_FOR_TIME_COLUMN * fontScale;
  const clinicTime = useClinicTime().getShortClinicTimeLabel(slot.start);
  const { appointment, mode, state } = slot;
  const hasEnded = useServerTime(CLOCK_INTERVAL_MS) >= Date.parse(slot.end);
  const needsLink =
    !hasEnded &&
    mode === 'video' &&
    appointment?.status === 'confirmed' &&
    !appointment.hasVideoUrl;

  function getPressHandler() {
    if (!appointment) return state === 'booked' ? undefined : onEdit;
    return () => navigation.navigate('Appointment', { appointmentId: appointment.id });
  }

  const onPress = getPressHandler();
  const times = (
    <Stack gap="xxs" style={hasTimeColumn && { width: sizes.timeColumn * fontScale }}>
      <Text variant="labelStrong" color={state === 'booked' ? 'primary' : 'textMuted'}>
        {formatTime(slot.start)}
      </Text>
      {clinicTime && (
        <Text variant="caption" color="textMuted">
          {clinicTime}
        </Text>
      )}
    </Stack>
  );

  return (
    <ListRow
      leading={hasTimeColumn && times}
      title={appointment?.patientName ?? t(`schedule.agenda.states.${state}`)}
      isMuted={state !== 'booked'}
      subtitle={t('schedule.agenda.details', {
        mode: t(`appointments.modes.${mode}`),
        count: getDurationMinutes(slot),
      })}
      onPress={onPress}
      hasChevron={onPress !== undefined && width >= MIN_WIDTH_FOR_CHEVRON * fontScale}
    >
      {!hasTimeColumn && times}
      {appointment && (
        <Row wrap gap="xs">
          <AppointmentStatusBadge status={appointment.status} />
          {needsLink && <StatusBadge tone="warning" label={t('schedule.agenda.linkMissing')} />}
        </Row>
      )}
    </ListRow>
  );
}
