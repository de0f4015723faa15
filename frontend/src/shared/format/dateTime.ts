import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';
import { i18n } from '../i18n';

/**
 * An instant (ISO string, `Date` or epoch milliseconds) or a calendar date as `YYYY-MM-DD`.
 * A calendar date keeps its day in every time zone. `timeZone` defaults to the device's.
 */
type DateInput = string | Date | number;

const DATE_KEY_FORMAT = 'YYYY-MM-DD';
// No-break spaces keep "3:30 pm" and "14 Jan" on one line when the surrounding text wraps.
const TIME_FORMAT = 'h:mm\u00a0a';
const SHORT_DAY_FORMAT = 'D\u00a0MMM';
const LONG_DAY_FORMAT = 'D\u00a0MMMM';
const DAYS_PER_WEEK = 7;

/** Former names that phones still report. */
const TIME_ZONE_ALIASES: Record<string, string> = {
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Louisville': 'America/Kentucky/Louisville',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

/** The second format of a pair applies outside the current year. */
const DATE_FORMATS = {
  medium: [`${SHORT_DAY_FORMAT} YYYY`],
  long: [`${LONG_DAY_FORMAT} YYYY`],
  short: [SHORT_DAY_FORMAT, `${SHORT_DAY_FORMAT} YYYY`],
  dayMonth: [LONG_DAY_FORMAT, `${LONG_DAY_FORMAT} YYYY`],
  weekdayShort: [`ddd ${SHORT_DAY_FORMAT}`, `ddd ${SHORT_DAY_FORMAT} YYYY`],
  // Breakable: as a title at 200% text size, "30 September" is wider than a 320-point screen.
  weekdayLong: ['dddd D MMMM', 'dddd D MMMM YYYY'],
  weekday: ['dddd'],
  day: ['D'],
  month: ['MMM'],
  monthYear: ['MMMM YYYY'],
  monthYearShort: ['MMM YYYY'],
} satisfies Record<string, [string, string?]>;

function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone && moment.tz.zone(timeZone) ? timeZone : moment.tz.guess();
}

/** Returns a moment in `timeZone`, for calendar arithmetic that this module does not offer. */
export function toZonedMoment(value: DateInput, timeZone = getDeviceTimeZone()): moment.Moment {
  return moment.tz(value, timeZone);
}

/** Returns the calendar date of `value` as `YYYY-MM-DD`; today's by default. */
export function getDateKey(value: DateInput = Date.now(), timeZone?: string): string {
  return toZonedMoment(value, timeZone).format(DATE_KEY_FORMAT);
}

export function addDays(dateKey: string, dayCount: number): string {
  return moment.utc(dateKey).add(dayCount, 'days').format(DATE_KEY_FORMAT);
}

/** Returns the number of calendar days from today to `value`, negative for the past. */
export function getDaysFromToday(value: DateInput, timeZone?: string): number {
  const today = moment.utc(getDateKey(Date.now(), timeZone));
  return moment.utc(getDateKey(value, timeZone)).diff(today, 'days');
}

/** Returns the age in full years. A 29 February birthday counts from 1 March. */
export function getAge(dateOfBirth: string, today = getDateKey()): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dateOfBirth.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** "3:30 pm" */
export function formatTime(value: DateInput, timeZone?: string): string {
  return toZonedMoment(value, timeZone).format(TIME_FORMAT);
}

/** Formats a wall-clock `HH:mm` as "3:30 pm". */
export function formatWallTime(time: string): string {
  return moment.utc(time, 'HH:mm').format(TIME_FORMAT);
}

/** "8 Jan 2027" by default; see `DATE_FORMATS` for the other styles. */
export function formatDate(
  value: DateInput,
  style: keyof typeof DATE_FORMATS = 'medium',
  timeZone?: string,
): string {
  const date = toZonedMoment(value, timeZone);
  const [format, otherYearFormat = format]: [string, string?] = DATE_FORMATS[style];
  const isCurrentYear = date.year() === toZonedMoment(Date.now(), timeZone).year();
  return date.format(isCurrentYear ? format : otherYearFormat);
}

/** "Thu 14 Jan, 3:30 pm" */
export function formatDateTime(value: DateInput, timeZone?: string): string {
  return `${formatDate(value, 'weekdayShort', timeZone)}, ${formatTime(value, timeZone)}`;
}

/** "2 Sep – 6 Oct 2026" */
export function formatDateRange(start: DateInput, end: DateInput): string {
  const startDate = toZonedMoment(start);
  const isSameYear = startDate.year() === toZonedMoment(end).year();
  return `${isSameYear ? startDate.format(SHORT_DAY_FORMAT) : formatDate(start)} – ${formatDate(end)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Tuesday 19 January" */
export function formatDayLabel(value: DateInput, timeZone?: string): string {
  const dayOffset = getDaysFromToday(value, timeZone);
  if (dayOffset === 0) return i18n.t('common.time.today');
  if (dayOffset === -1) return i18n.t('common.time.yesterday');
  if (dayOffset === 1) return i18n.t('common.time.tomorrow');
  return formatDate(value, 'weekdayLong', timeZone);
}

/** "today", "tomorrow" or "in 4 days", for use inside a sentence. */
export function formatDaysUntil(value: DateInput): string {
  const count = getDaysFromToday(value);
  if (count <= 0) return i18n.t('common.time.untilToday');
  return i18n.t('common.time.untilDays', { count });
}

/** "Just now", "12 minutes ago", "2 hours ago", "Yesterday" or "4 Jan", for a past instant. */
export function formatRelativeTime(value: DateInput): string {
  const minuteCount = moment().diff(value, 'minutes');
  const dayOffset = getDaysFromToday(value);
  if (minuteCount < 1) return i18n.t('common.time.justNow');
  if (minuteCount < 60) return i18n.t('common.time.minutesAgo', { count: minuteCount });
  if (dayOffset === 0)
    return i18n.t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return dayOffset === -1 ? i18n.t('common.time.yesterday') : formatDate(value, 'short');
}

/** "Now", "12 min", "3 hours", "Fri" or "4 Jan", for a past instant in a list row. */
export function formatCompactRelativeTime(value: DateInput): string {
  const minuteCount = moment().diff(value, 'minutes');
  const dayOffset = getDaysFromToday(value);
  if (minuteCount < 1) return i18n.t('common.time.now');
  if (minuteCount < 60) return i18n.t('common.time.minutes', { count: minuteCount });
  if (dayOffset === 0) return i18n.t('common.time.hours', { count: Math.floor(minuteCount / 60) });
  return dayOffset > -DAYS_PER_WEEK
    ? toZonedMoment(value).format('ddd')
    : formatDate(value, 'short');
}

/**
 * Returns the clinic's time for an instant, with its date when that differs from the date in
 * `timeZone`, or null when both zones show the same time.
 */
export function formatClinicTime(
  value: DateInput,
  clinicTimeZone: string,
  timeZone?: string,
): string | null {
  const clinicOffset = toZonedMoment(value, clinicTimeZone).utcOffset();
  if (clinicOffset === toZonedMoment(value, timeZone).utcOffset()) return null;
  const isSameDate = getDateKey(value, clinicTimeZone) === getDateKey(value, timeZone);
  return isSameDate ? formatTime(value, clinicTimeZone) : formatDateTime(value, clinicTimeZone);
}

function getCanonicalTimeZone(timeZone: string): string {
  return TIME_ZONE_ALIASES[timeZone] ?? timeZone;
}

/** Names a time zone by its place: "UK", "India" or the zone's city, such as "New York". */
export function formatTimeZonePlace(timeZone = getDeviceTimeZone()): string {
  const name = getCanonicalTimeZone(timeZone);
  if (name === 'Europe/London') return i18n.t('common.time.places.uk');
  if (name === 'Asia/Kolkata') return i18n.t('common.time.places.india');
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Whether any part of the ISO 3166-1 alpha-2 `countryCode` uses `timeZone`. */
export function isTimeZoneInCountry(timeZone: string, countryCode: string): boolean {
  const countryTimeZones = moment.tz.zonesForCountry(countryCode) ?? [];
  return countryTimeZones.includes(getCanonicalTimeZone(timeZone));
}
