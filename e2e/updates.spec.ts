import { randomUUID } from 'node:crypto';
import { createPatient, requestDevRoute } from './support/api';
import { openLink, setAppState, tapNotification } from './support/device';
import { expect, test } from './support/fixtures';
import { openPatientView } from './support/intakeSteps';
import { openMessagesTab, postMessage } from './support/messageSteps';
import { signInThroughUi } from './support/signIn';
import {
  addResult,
  listPushes,
  postUpdate,
  turnOnNotifications,
  waitForPush,
  waitForTokenRegistration,
} from './support/updateSteps';

function createPhone() {
  return { deviceToken: { platform: 'ios', token: randomUUID() } } as const;
}

test('notification: a post linked to a result shows on Home, and its push opens that result', async ({
  careTeam: { doctor, patient },
  patientApi,
  openApp,
}) => {
  await addResult(patientApi, patient.id);
  const device = createPhone();
  const patientPage = await openApp(patient.email, { device });
  await turnOnNotifications(patientPage);
  const doctorPage = await openApp(doctor.email);

  await openPatientView(doctorPage, patient.fullName);
  await doctorPage.getByRole('button', { name: 'Post update' }).click();
  await doctorPage.getByRole('textbox', { name: 'Title' }).fill('About your AMH result');
  await doctorPage.getByRole('textbox', { name: 'Update' }).fill('Let us talk on Thursday.');
  await doctorPage.getByRole('button', { name: /^Link/ }).click();
  await doctorPage.getByRole('radio', { name: /AMH result/ }).click();
  await doctorPage.getByRole('button', { name: 'Post update' }).click();

  await expect(patientPage.getByText('About your AMH result')).toBeVisible();
  const push = await waitForPush(device.deviceToken.token);
  expect(push.text).toBe('You have a new update');
  await setAppState(patientPage, 'background');
  await tapNotification(patientPage, push.data);
  await setAppState(patientPage, 'active');
  await expect(patientPage.getByText('15.7').first()).toBeVisible();
});

test('the feed works with notifications denied', async ({ careTeam, doctorApi, openApp }) => {
  const { patient } = careTeam;
  const page = await openApp(patient.email, { device: { notificationPermission: 'blocked' } });
  await expect(page.getByText('No updates yet')).toBeVisible();

  await postUpdate(doctorApi, patient.id);
  await page.getByRole('button', { name: 'Updates, 1 new' }).click();

  await expect(page.getByText('We start on Monday.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Updates', exact: true })).toBeVisible();
});

test('a notification opens its item from a cold start', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const { patient } = careTeam;
  const id = await addResult(doctorApi, patient.id);
  const initialNotification = { type: 'hormone_result', id, recipientId: patient.id };

  const page = await openApp(patient.email, { device: { initialNotification } });

  await expect(page.getByText('15.7').first()).toBeVisible();
});

test('a link opened while signed out continues after sign-in', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const { patient } = careTeam;
  const id = await addResult(doctorApi, patient.id);
  const page = await openApp();
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();

  await openLink(page, `anara://hormone_result/${id}`);
  await signInThroughUi(page, patient.email);

  await expect(page.getByText('15.7').first()).toBeVisible();
});

test('after one patient signs out and another signs in, nothing for the first reaches the phone', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const nextPatient = await createPatient(careTeam, { fullName: 'Erin Doyle' });
  const device = createPhone();
  const page = await openApp(careTeam.patient.email, { device });
  await turnOnNotifications(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await Promise.all([waitForTokenRegistration(page), signInThroughUi(page, nextPatient.email)]);

  await postUpdate(doctorApi, careTeam.patient.id);
  await postUpdate(doctorApi, nextPatient.id);

  await waitForPush(device.deviceToken.token);
  const pushes = await listPushes(device.deviceToken.token);
  expect(pushes.map(({ data }) => data.recipientId)).toEqual([nextPatient.id]);
});

test('Home and the Messages badge follow the unread count', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await expect(page.getByText('Nothing unread')).toBeVisible();

  await postMessage(doctorApi, careTeam.patient.id, 'Good morning');

  await expect(page.getByText('1 unread')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messages, 1 waiting' })).toBeVisible();
  await openMessagesTab(page);
  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a task opens where it is done, and then disappears', async ({ careTeam, openApp }) => {
  const { doctor, patient } = careTeam;
  await requestDevRoute('/appointments', {
    patientId: patient.id,
    doctorId: doctor.id,
    hoursAhead: 72,
    status: 'requested',
    mode: 'in_person',
  });
  const page = await openApp(doctor.email);

  await page.getByRole('tab', { name: 'Tasks, 1 waiting' }).click();
  await page.getByRole('button', { name: /^Bookings to confirm/ }).click();
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Tasks', exact: true })).toBeVisible();
});

test('a withdrawn post leaves the patient’s Home', async ({ careTeam, doctorApi, openApp }) => {
  const { doctor, patient } = careTeam;
  await postUpdate(doctorApi, patient.id);
  const patientPage = await openApp(patient.email);
  await expect(patientPage.getByText('Your plan')).toBeVisible();
  const doctorPage = await openApp(doctor.email);

  await openPatientView(doctorPage, patient.fullName);
  await doctorPage.getByRole('button', { name: /^Updates/ }).click();
  await doctorPage.getByRole('button', { name: 'Withdraw' }).click();
  await doctorPage.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(patientPage.getByText('No updates yet')).toBeVisible();
});
