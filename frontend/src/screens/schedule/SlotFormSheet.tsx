import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormSheet } from '../../components/FormSheet';
import type { Option } from '../../components/option';
import { ApiError, getErrorMessage } from '../../shared/api/errors';
import { formatDate, formatTimeZonePlace } from '../../shared/format/dateTime';
import type { ScheduleDoctor } from '../../shared/hooks/schedule';
import { i18n } from '../../shared/i18n';

const DATE_ERROR_CODES = ['slot_overlap', 'nonexistent_time'];
const MAX_LISTED_DATES = 10;
const DURATIONS_MINUTES = [15, 20, 30, 45, 60];

export const SLOT_DEFAULTS = { startTime: '09:00', durationMinutes: '30', mode: 'video' } as const;

/** The props of every form that changes a doctor's slots. */
export interface SlotFormProps {
  doctor: ScheduleDoctor;
  clinicTimeZone: string;
  /** Today in the clinic's time zone. */
  today: string;
  initialDate: string;
  onClose: () => void;
}

/** The usual durations, and `currentMinutes` when a slot has another. */
export function getDurationOptions(currentMinutes?: number): Option[] {
  const durations = new Set([...DURATIONS_MINUTES, ...(currentMinutes ? [currentMinutes] : [])]);
  return [...durations].map((count) => ({
    value: String(count),
    label: String(count),
  }));
}

function formatDateList(dates: string[]): string {
  const labels = dates.map((date) => formatDate(date, 'short'));
  if (labels.length <= MAX_LISTED_DATES) return labels.join(', ');
  const listedLabels = labels.slice(0, MAX_LISTED_DATES - 1);
  return i18n.t('schedule.moreDates', {
    dates: listedLabels.join(', '),
    count: labels.length - listedLabels.length,
    lastDate: labels.at(-1) ?? '',
  });
}

function SlotErrorBanner({ error }: { error: unknown }) {
  if (error instanceof ApiError && DATE_ERROR_CODES.includes(error.code)) {
    return (
      <Banner tone="danger" title={getErrorMessage(error)} message={formatDateList(error.values)} />
    );
  }
  return <ErrorBanner error={error} />;
}

type SlotFormSheetProps = Pick<SlotFormProps, 'doctor' | 'clinicTimeZone'> &
  ComponentProps<typeof FormSheet>;

export function SlotFormSheet({ doctor, clinicTimeZone, ...sheetProps }: SlotFormSheetProps) {
  const { t } = useTranslation();
  const place = formatTimeZonePlace(clinicTimeZone);
  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('schedule.fields.clinicTime', { name: doctor.fullName, place })}
      errorBanner={<SlotErrorBanner error={sheetProps.mutation.error} />}
    />
  );
}
