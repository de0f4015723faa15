import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate, formatTime } from '../../shared/format/dateTime';
import type { Appointment } from '../../shared/hooks/appointments';
import { createStyles, useTheme } from '../../shared/theme';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { describeAppointment, MODE_ICONS } from './presentation';
import { isActive } from './rules';
import { useClinicTime } from './useClinicTime';

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { start, status, mode } = appointment;
  const clinicTime = useClinicTime().getClinicTimeLabel(start);
  const description = describeAppointment(appointment);
  const labelParts = [
    formatDate(start, 'weekdayLong'),
    formatTime(start),
    clinicTime,
    description,
    t(`appointments.statuses.${status}`),
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
    >
      <Row gap="md">
        <DateTile date={start} isMuted={!isActive(appointment)} />
        <Row fill wrap gap="xs" justify="space-between">
          <Stack gap="xxs" style={styles.shrink}>
            <Text variant="bodyStrong">{`${formatDate(start, 'weekday')}, ${formatTime(start)}`}</Text>
            {clinicTime && (
              <Text variant="label" color="textMuted">
                {clinicTime}
              </Text>
            )}
          </Stack>
          <AppointmentStatusBadge status={status} />
        </Row>
      </Row>
      <Row>
        <Icon name={MODE_ICONS[mode]} size="sm" color="textMuted" />
        <Text variant="label" color="textMuted" style={styles.shrink}>
          {description}
        </Text>
      </Row>
    </Card>
  );
}

function DateTile({ date, isMuted }: { date: string; isMuted: boolean }) {
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  const textProps = {
    color: isMuted ? 'textMuted' : 'primary',
    maxFontSizeMultiplier: compactFontScale,
  } as const;
  return (
    <View style={[styles.tile, isMuted && styles.mutedTile]}>
      <Text variant="captionStrong" {...textProps}>
        {formatDate(date, 'month').toUpperCase()}
      </Text>
      <Text variant="heading" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  shrink: { flexShrink: 1 },
  tile: {
    minWidth: sizes.control,
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primarySoft,
  },
  mutedTile: { backgroundColor: colors.surfaceMuted },
}));
