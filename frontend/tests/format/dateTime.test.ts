import {
  addDays,
  formatClinicTime,
  formatCompactRelativeTime,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayLabel,
  formatDaysUntil,
  formatRelativeTime,
  formatTime,
  formatTimeZonePlace,
  getAge,
  getDateKey,
} from '../../src/shared/format/dateTime';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Calcutta' }] }));

const LONDON = 'Europe/London';

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T15:00:00+05:30')));

test.each([
  ['2027-03-22T09:00:00Z', '2:30\u00a0pm'],
  ['2027-03-29T09:00:00+01:00', '1:30\u00a0pm'],
])('09:00 in London at %s is %s on a device in India', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});

test('an evening in London falls on the next date in India', () => {
  expect(getDateKey('2027-01-18T19:00:00Z')).toBe('2027-01-19');
});

test('a calendar date keeps its day west of Greenwich', () => {
  expect(formatDate('2027-01-08', 'medium', 'America/Los_Angeles')).toBe('8\u00a0Jan 2027');
});

test.each([
  ['2027-01-14T10:00:00Z', 'Thu 14\u00a0Jan, 3:30\u00a0pm'],
  ['2026-01-15T10:00:00Z', 'Thu 15\u00a0Jan 2026, 3:30\u00a0pm'],
])('formatDateTime shows the year only outside the current one: %s', (instant, expected) => {
  expect(formatDateTime(instant)).toBe(expected);
});

test.each([
  ['2026-09-02', '2026-10-06', '2\u00a0Sep – 6\u00a0Oct 2026'],
  ['2026-12-20', '2027-01-06', '20\u00a0Dec 2026 – 6\u00a0Jan 2027'],
])('formatDateRange from %s to %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test('addDays crosses a month boundary', () => {
  expect(addDays('2027-02-27', 2)).toBe('2027-03-01');
});

describe('formatClinicTime', () => {
  test('is the time alone on the same date', () => {
    expect(formatClinicTime('2027-01-14T10:00:00Z', LONDON)).toBe('10:00\u00a0am');
  });

  test('includes the clinic’s date when it differs', () => {
    expect(formatClinicTime('2027-01-18T19:00:00Z', LONDON)).toBe('Mon 18\u00a0Jan, 7:00\u00a0pm');
  });

  test('is null for another zone with the same offset', () => {
    expect(formatClinicTime('2027-01-14T10:00:00Z', LONDON, 'Europe/Lisbon')).toBeNull();
  });
});

test.each([
  ['2027-01-09T18:30:00Z', 'Today'],
  ['2027-01-09T18:29:00Z', 'Yesterday'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-19', 'Tuesday 19 January'],
])('formatDayLabel uses the device’s calendar day: %s is %s', (value, expected) => {
  expect(formatDayLabel(value)).toBe(expected);
});

test.each([
  ['2027-01-10T23:00:00+05:30', 'today'],
  ['2027-01-11T00:30:00+05:30', 'tomorrow'],
  ['2027-01-14T09:00:00+05:30', 'in 4 days'],
])('formatDaysUntil: %s is %s', (instant, expected) => {
  expect(formatDaysUntil(instant)).toBe(expected);
});

test.each([
  ['2027-01-10T15:00:30+05:30', 'Just now', 'Now'],
  ['2027-01-10T14:48:00+05:30', '12 minutes ago', '12 min'],
  ['2027-01-10T13:30:00+05:30', '1 hour ago', '1 hour'],
  ['2027-01-09T20:00:00+05:30', 'Yesterday', 'Sat'],
  ['2027-01-03T20:00:00+05:30', '3\u00a0Jan', '3\u00a0Jan'],
])('%s is "%s", or "%s" in a list row', (instant, expected, expectedCompact) => {
  expect(formatRelativeTime(instant)).toBe(expected);
  expect(formatCompactRelativeTime(instant)).toBe(expectedCompact);
});

test.each([
  ['2009-01-10', '2027-01-10', 18],
  ['2009-01-11', '2027-01-10', 17],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('getAge of %s on %s is %i', (dateOfBirth, today, expected) => {
  expect(getAge(dateOfBirth, today)).toBe(expected);
});

test.each([
  [LONDON, 'UK'],
  ['Asia/Calcutta', 'India'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
])('formatTimeZonePlace names %s as %s', (timeZone, expected) => {
  expect(formatTimeZonePlace(timeZone)).toBe(expected);
});
