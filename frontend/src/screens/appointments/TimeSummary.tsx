import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  formatClinicTime,
  formatDate,
  formatTime,
  formatTimeZonePlace,
} from '../../shared/format/dateTime';
import type { Slot } from '../../shared/hooks/appointments';
import { usePatientQuery } from '../../shared/hooks/patient';
import { getDurationMinutes } from './rules';
import { useAudience } from './useAudience';
import { useClinicTime } from './useClinicTime';

interface TimeSummaryProps {
  patientId: string;
  slot: Pick<Slot, 'start' | 'end'>;
  /** Uses a plain card, for an appointment that is over or cancelled. */
  isMuted?: boolean;
  badge?: ReactNode;
}

/** The date and time for the reader, then for the clinic and the patient where those differ. */
export function TimeSummary({ patientId, slot, isMuted, badge }: TimeSummaryProps) {
  const { t } = useTranslation();
  const isStaff = useAudience() === 'staff';
  const patientTimeZone = usePatientQuery(patientId).data?.timeZone;
  const clinicLabel = useClinicTime().getClinicTimeLabel(slot.start);
  const patientTime = isStaff && patientTimeZone && formatClinicTime(slot.start, patientTimeZone);
  const time = formatTime(slot.start);
  const color = isMuted ? 'text' : 'onHero';
  const mutedColor = isMuted ? 'textMuted' : 'onHeroMuted';

  return (
    <Card variant={isMuted ? 'surface' : 'hero'}>
      <Row wrap justify="space-between">
        <Text variant="label" color={mutedColor}>
          {t('appointments.time.minutes', { count: getDurationMinutes(slot) })}
        </Text>
        {badge}
      </Row>
      <Stack gap="xs" accessible>
        <Text variant="title" color={color}>
          {formatDate(slot.start, 'weekdayLong')}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {clinicLabel
            ? t('appointments.time.yours', { time, place: formatTimeZonePlace() })
            : time}
        </Text>
        {clinicLabel && (
          <Text variant="label" color={mutedColor}>
            {clinicLabel}
          </Text>
        )}
        {patientTime ? (
          <Text variant="label" color={mutedColor}>
            {t('appointments.time.patients', {
              time: patientTime,
              place: formatTimeZonePlace(patientTimeZone),
            })}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}
