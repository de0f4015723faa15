import { createCareTeam, createPatient, requestDevRoute, type CareTeam } from '../support/api';
import {
  createAppointment,
  createSlots,
  getButton,
  getFutureDate,
  openBooking,
  openFirstAppointment,
  openScheduleAt,
  openTab,
  reviewBooking,
} from '../support/appointments';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Alexandria Venkataraghavan-Featherstonehaugh';

test('appointment list and details', async ({ openApp }) => {
  const page = await openApp('patient@anara.example');
  await openTab(page, 'Appointments');
  await expect(page.getByText('You can change or cancel')).toBeVisible();
  await captureScreen(page, 'appointments-upcoming');

  await openFirstAppointment(page);
  await captureScreen(page, 'appointment-confirmed');
  await getButton(page, 'Cancel appointment').click();
  await captureScreen(page, 'appointment-cancel');
  await getButton(page, 'Keep appointment').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Past');
  await expect(getButton(page, /Cancelled$/)).toBeVisible();
  await captureScreen(page, 'appointments-past');
  await getButton(page, /Cancelled$/).click();
  await captureScreen(page, 'appointment-cancelled');
  await getButton(page, 'Back').click();

  await openTab(page, 'Upcoming');
  await page.context().setOffline(true);
  await getButton(page, /Requested$/).click();
  await captureScreen(page, 'appointment-offline');
});

test('booking', async ({ openApp }) => {
  const page = await openApp('patient@anara.example');
  await openBooking(page);
  await page.getByRole('radio', { name: / UK$/ }).nth(1).click();
  await expect(page.getByText('Held for you')).toBeVisible();
  await captureScreen(page, 'booking');
  await reviewBooking(page);
  await captureScreen(page, 'booking-review');
});

test('booking refusals', async ({ careTeam, coordinatorApi, openApp }) => {
  const page = await openApp(careTeam.patient.email, { timeZone: 'Pacific/Auckland' });
  await openTab(page, 'Appointments');
  await expect(page.getByText('No upcoming appointments')).toBeVisible();
  await captureScreen(page, 'appointments-empty');
  await openBooking(page);
  await expect(page.getByText('No video times are free')).toBeVisible();
  await captureScreen(page, 'booking-empty');
  await getButton(page, 'Back').click();

  await createSlots(coordinatorApi, careTeam, ['14:00', '15:00', '16:00', '17:00']);
  await openBooking(page);
  const firstSlot = page.getByRole('radio', { name: / UK$/ }).first();
  await expect(firstSlot).toBeVisible();
  const otherPatient = await createPatient(careTeam);
  const { slots } = await (await coordinatorApi.get(`/patients/${otherPatient.id}/slots`)).json();
  await coordinatorApi.put(`/patients/${otherPatient.id}/slots/${slots[0].id}/hold`);
  await firstSlot.click();
  await expect(page.getByText('Slot just taken')).toBeVisible();
  await captureScreen(page, 'booking-taken');
  await getButton(page, 'Back').click();

  for (const hoursAhead of [30, 40, 50]) await createAppointment(careTeam, { hoursAhead });
  await openBooking(page);
  await expect(page.getByText('Three appointments are booked')).toBeVisible();
  await captureScreen(page, 'booking-limit');
});

test('a former doctor and a discharge', async ({ careTeam, coordinatorApi, openApp }) => {
  const patientPath = `/patients/${careTeam.patient.id}`;
  await createAppointment(careTeam, { hoursAhead: 54 });
  const { doctor } = await requestDevRoute<CareTeam>('/care-teams', {});
  const data = { role: 'doctor', staffId: doctor.id };
  await expect(await coordinatorApi.post(`${patientPath}/handover`, { data })).toBeOK();
  const page = await openApp(careTeam.patient.email);
  await openFirstAppointment(page);
  await expect(page.getByText('Booked with a former doctor')).toBeVisible();
  await captureScreen(page, 'appointment-former-doctor');

  await expect(await coordinatorApi.post(`${patientPath}/discharge`)).toBeOK();
  await page.getByText('You can cancel until').scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointment-discharged');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'appointments-discharged');
});

test('an appointment about to start', async ({ careTeam, openApp }) => {
  await createAppointment(careTeam, { hoursAhead: 0.2, videoUrl: 'https://video.example/room' });
  const page = await openApp(careTeam.patient.email);
  await openFirstAppointment(page);
  await captureScreen(page, 'appointment-join');
});

test('staff appointment', async ({ openApp }) => {
  const careTeam = await createCareTeam({ fullName: LONG_NAME, timeZone: 'Asia/Kolkata' });
  const notes = 'I would like to talk about my last scan and our travel dates. '.repeat(8);
  const request = await createAppointment(careTeam, { hoursAhead: 54, status: 'requested', notes });
  const past = await createAppointment(careTeam, { hoursAhead: -18, mode: 'in_person' });
  const page = await openApp(careTeam.doctor.email);
  await openScheduleAt(page, request.start);
  await expect(getButton(page, /Requested/)).toBeVisible();
  await captureScreen(page, 'schedule-doctor');
  await getButton(page, /Requested/).click();
  await captureScreen(page, 'appointment-staff');
  await getButton(page, 'Add video link').click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'appointment-video-link');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Cancel appointment').click();
  await captureScreen(page, 'appointment-staff-cancel');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Back').click();
  await openScheduleAt(page, past.start);
  await getButton(page, /Confirmed/).click();
  await expect(page.getByRole('radio', { name: 'Completed' })).toBeVisible();
  await captureScreen(page, 'appointment-outcome');
});

test('coordinator schedule', async ({ openApp }) => {
  const page = await openApp('coordinator@anara.example');
  await openScheduleAt(page, `${getFutureDate(400)}T12:00:00Z`);
  await expect(page.getByText('Nothing on')).toBeVisible();
  await captureScreen(page, 'schedule-empty');
  await getButton(page, 'Today').click();
  await getButton(page, 'Next week').click();
  await page.getByRole('radio', { name: /^Monday/ }).click();
  await expect(getButton(page, /Free/).first()).toBeVisible();
  await captureScreen(page, 'schedule');

  await getButton(page, /Free/).first().click();
  await captureScreen(page, 'schedule-slot');
  await getButton(page, /^Start time,/).click();
  await captureScreen(page, 'schedule-time-picker');
  await getButton(page, 'Done').click();
  await getButton(page, 'Remove slot').click();
  await captureScreen(page, 'schedule-remove-slot');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Manage slots').click();
  await captureScreen(page, 'schedule-menu');
  await getButton(page, 'Clear free slots').click();
  await captureScreen(page, 'schedule-clear');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Manage slots').click();
  await getButton(page, 'Add a weekly pattern').click();
  await captureScreen(page, 'schedule-pattern');
  await getButton(page, 'Add slots').click();
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await captureScreen(page, 'schedule-overlap');
});

test('staff booking', async ({ careTeam, coordinatorApi, openApp }) => {
  const { start } = await createAppointment(careTeam, { hoursAhead: 54 });
  await createSlots(coordinatorApi, careTeam, ['09:00', '10:00']);
  const page = await openApp(careTeam.coordinator.email, { timeZone: 'Asia/Kolkata' });
  await openScheduleAt(page, start, 'Asia/Kolkata');
  await expect(getButton(page, /Confirmed/)).toBeVisible();
  await captureScreen(page, 'schedule-abroad');
  await getButton(page, /Confirmed/).click();
  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: /9:00 am UK$/ }).click();
  await captureScreen(page, 'booking-staff');
  await reviewBooking(page);
  await captureScreen(page, 'booking-staff-review');
  await getButton(page, 'Confirm new time').click();
  await getButton(page, /Maya Shah.*Born/).click();
  await getButton(page, /^Appointments/).click();
  await expect(getButton(page, 'Book an appointment')).toBeVisible();
  await captureScreen(page, 'appointments-staff');
});
