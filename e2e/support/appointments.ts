/** Test data and steps for appointments and the schedule. */
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { requestDevRoute, type CareTeam } from './api';

const DAY_MS = 24 * 60 * 60 * 1_000;

interface AppointmentOptions {
  hoursAhead: number;
  status?: string;
  mode?: string;
  notes?: string;
  videoUrl?: string;
}

/** The UTC date `dayCount` days from now, as `YYYY-MM-DD`. */
export function getFutureDate(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Creates 30-minute video slots five days ahead, at `startTimes` in the clinic's time. */
export async function createSlots(
  coordinatorApi: APIRequestContext,
  { doctor }: CareTeam,
  startTimes: string[],
): Promise<void> {
  const slot = { doctorId: doctor.id, date: getFutureDate(5), durationMinutes: 30, mode: 'video' };
  for (const startTime of startTimes) {
    await expect(await coordinatorApi.post('/slots', { data: { ...slot, startTime } })).toBeOK();
  }
}

/** Creates a confirmed appointment without applying the booking rules. */
export function createAppointment({ patient, doctor }: CareTeam, options: AppointmentOptions) {
  return requestDevRoute<{ id: string; start: string }>('/appointments', {
    patientId: patient.id,
    doctorId: doctor.id,
    ...options,
  });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openBooking(page: Page): Promise<void> {
  await openTab(page, 'Appointments');
  await getButton(page, 'Book an appointment').click();
}

export async function openFirstAppointment(page: Page): Promise<void> {
  await openTab(page, 'Appointments');
  await getButton(page, / with Dr .*, (Confirmed|Requested)$/)
    .first()
    .click();
}

/** Sets the date or time field named `label`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByTestId('date-time-picker').fill(value);
  await getButton(page, 'Done').click();
}

/** Opens the staff schedule on the date of `instant` in the phone's `timeZone`. */
export async function openScheduleAt(
  page: Page,
  instant: string,
  timeZone = 'Europe/London',
): Promise<void> {
  await openTab(page, 'Schedule');
  const date = new Date(instant).toLocaleDateString('en-CA', { timeZone });
  await pickDateTime(page, 'Go to a date', date);
}

/** Waits for the selected slot's hold, then opens the confirmation sheet. */
export async function reviewBooking(page: Page): Promise<void> {
  await expect(page.getByText('Held for you for')).toBeVisible();
  await getButton(page, 'Continue with').click();
}
