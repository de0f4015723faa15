import { z } from 'zod';
import { addDays, toZonedMoment } from '../../shared/format/dateTime';
import { i18n } from '../../shared/i18n';
import { ISO_WEEKDAYS, MODES } from '../appointments/presentation';

const MAX_RANGE_DAYS = 366;
const MAX_SLOTS_PER_DAY = 48;

const slotFields = {
  startTime: z.string(),
  durationMinutes: z.string().transform(Number),
  mode: z.enum(MODES),
};

export const slotSchema = z.object({ date: z.string(), ...slotFields });

export const dateRangeSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: i18n.t('schedule.validation.dateOrder'),
  })
  .refine(({ startDate, endDate }) => endDate <= addDays(startDate, MAX_RANGE_DAYS), {
    path: ['endDate'],
    error: i18n.t('schedule.validation.dateRange'),
  });

export const patternSchema = dateRangeSchema
  .safeExtend({ ...slotFields, endTime: z.string(), weekdays: z.array(z.number()) })
  .refine((pattern) => pattern.startDate > pattern.endDate || includesWeekday(pattern), {
    path: ['weekdays'],
    error: i18n.t('schedule.validation.weekdays'),
  })
  .refine((pattern) => countDailySlots(pattern) >= 1, {
    path: ['endTime'],
    error: i18n.t('schedule.validation.timeRange'),
  })
  .refine((pattern) => countDailySlots(pattern) <= MAX_SLOTS_PER_DAY, {
    path: ['endTime'],
    error: i18n.t('schedule.validation.dailyLimit', { count: MAX_SLOTS_PER_DAY }),
  });

export function getIsoWeekday(date: string): number {
  return toZonedMoment(date).isoWeekday();
}

/** Whether a date in the range is one of `weekdays`. The first seven dates decide that. */
function includesWeekday(range: { startDate: string; endDate: string; weekdays: number[] }) {
  return ISO_WEEKDAYS.map((_, offset) => addDays(range.startDate, offset)).some(
    (date) => date <= range.endDate && range.weekdays.includes(getIsoWeekday(date)),
  );
}

function parseMinuteOfDay(wallTime: string): number {
  const [hours = 0, minutes = 0] = wallTime.split(':').map(Number);
  return hours * 60 + minutes;
}

function countDailySlots(pattern: { startTime: string; endTime: string; durationMinutes: number }) {
  const minuteCount = parseMinuteOfDay(pattern.endTime) - parseMinuteOfDay(pattern.startTime);
  return Math.floor(minuteCount / pattern.durationMinutes);
}
