import { createPatient } from './support/api';
import {
  createAppointment,
  createSlots,
  getButton,
  getFutureDate,
  openBooking,
  openFirstAppointment,
  openScheduleAt,
  pickDateTime,
  reviewBooking,
} from './support/appointments';
import { getDeviceLog } from './support/device';
import { SMALL_PHONE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';

test('acceptance 4: of two patients who book one slot, one sees "Slot just taken"', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  await createSlots(coordinatorApi, careTeam, ['10:00', '11:00']);
  const otherPatient = await createPatient(careTeam, { fullName: 'Leah Morris' });
  const pages = [await openApp(careTeam.patient.email), await openApp(otherPatient.email)] as const;
  for (const page of pages) {
    await openBooking(page);
    await expect(page.getByRole('radio', { name: '10:00 am' })).toBeVisible();
  }

  await Promise.all(pages.map((page) => page.getByRole('radio', { name: '10:00 am' }).click()));

  for (const page of pages) {
    await expect(page.getByText(/Held for you|Slot just taken/)).toBeVisible();
  }
  const isFirstHolding = await pages[0].getByText('Held for you').isVisible();
  const [holderPage, refusedPage] = isFirstHolding ? pages : [pages[1], pages[0]];
  await reviewBooking(holderPage);
  await getButton(holderPage, 'Confirm booking').click();
  await expect(holderPage.getByText('Waiting for Dr Laura Finch to confirm')).toBeVisible();
  await expect(refusedPage.getByText('Slot just taken')).toBeVisible();
  await expect(refusedPage.getByRole('radio', { name: '10:00 am' })).toBeHidden();
  await expect(refusedPage.getByRole('radio', { name: '11:00 am' })).toBeVisible();
  const query = {
    doctorId: careTeam.doctor.id,
    start: `${getFutureDate(4)}T00:00:00Z`,
    end: `${getFutureDate(7)}T00:00:00Z`,
  };
  expect(await (await coordinatorApi.get('/schedule', { params: query })).json()).toMatchObject({
    slots: [{ appointment: { status: 'requested' } }, { state: 'free' }],
  });
});

test('acceptance 5: 20 hours ahead, "Message coordinator" replaces Cancel', async ({
  careTeam,
  openApp,
}) => {
  await createAppointment(careTeam, { hoursAhead: 20 });
  const page = await openApp(careTeam.patient.email);

  await openFirstAppointment(page);

  await expect(getButton(page, 'Message coordinator')).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await expect(getButton(page, 'Reschedule')).toBeHidden();
  await getButton(page, 'Message coordinator').click();
  await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});

test('a patient moves an appointment and then cancels it', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  await createAppointment(careTeam, { hoursAhead: 48 });
  await createSlots(coordinatorApi, careTeam, ['10:00']);
  const page = await openApp(careTeam.patient.email);
  await openFirstAppointment(page);

  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: '10:00 am' }).click();
  await reviewBooking(page);
  await getButton(page, 'Confirm new time').click();
  await expect(page.getByText('Waiting for Dr Laura Finch to confirm')).toBeVisible();
  await getButton(page, 'Cancel appointment').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel appointment' }).click();

  await expect(page.getByText('You cancelled this appointment')).toBeVisible();
});

test('the patient can join once the doctor confirms and adds a link', async ({
  careTeam,
  openApp,
}) => {
  const { start } = await createAppointment(careTeam, { hoursAhead: 0.2, status: 'requested' });
  const patientPage = await openApp(careTeam.patient.email);
  await openFirstAppointment(patientPage);
  const doctorPage = await openApp(careTeam.doctor.email);
  await openScheduleAt(doctorPage, start);

  await getButton(doctorPage, /Maya Shah.*Requested/).click();
  await getButton(doctorPage, 'Confirm appointment').click();
  await getButton(doctorPage, 'Add video link').click();
  await doctorPage.getByLabel('Link to the call').fill('https://video.example/room');
  await doctorPage.getByRole('button', { name: 'Save', exact: true }).click();
  await getButton(patientPage, 'Join video call').click();

  expect((await getDeviceLog(patientPage)).openedUrls).toEqual(['https://video.example/room']);
});

test('a coordinator adds a weekly pattern and clears one day of it', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp(careTeam.coordinator.email);
  await openScheduleAt(page, `${getFutureDate(5)}T12:00:00Z`);

  await getButton(page, 'Manage slots').click();
  await getButton(page, 'Add a weekly pattern').click();
  await pickDateTime(page, 'End time', '10:00');
  await getButton(page, 'Add slots').click();
  await expect(page.getByText('24 slots added')).toBeVisible();
  await expect(page.getByText('0 booked, 2 free')).toBeVisible();
  await getButton(page, 'Manage slots').click();
  await getButton(page, 'Clear free slots').click();
  await getButton(page, 'Clear slots').click();

  await expect(page.getByText('Nothing on')).toBeVisible();
  await getButton(page, 'Next week').click();
  await expect(page.getByText('0 booked, 2 free')).toBeVisible();
});

test('choosing a day scrolls its times into view on a small phone', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  await createSlots(coordinatorApi, careTeam, ['10:00']);
  const page = await openApp(careTeam.patient.email);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openBooking(page);

  await page.getByRole('radio', { name: /times available/ }).click();

  await expect(page.getByRole('radio', { name: '10:00 am' })).toBeInViewport({ ratio: 1 });
});

test('calendar days are 44 points wide on a small phone', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  await createSlots(coordinatorApi, careTeam, ['10:00']);
  const page = await openApp(careTeam.patient.email);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await openBooking(page);

  const box = await page.getByRole('radio', { name: /times available/ }).boundingBox();
  expect(box?.width).toBeGreaterThanOrEqual(44);
});
