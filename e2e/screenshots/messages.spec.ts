import { createPatient } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import {
  openInboxThread,
  openMessagesTab,
  postMessage,
  sendMessage,
} from '../support/messageSteps';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Anastasia Venkataraghavan-Featherstonehaugh';
const LONG_BODY = 'I have a few questions before we start, and I have tried to list them all. ';

test('patient thread', async ({ careTeam, coordinatorApi, doctorApi, openApp }) => {
  const { patient, doctor } = careTeam;
  const page = await openApp(patient.email);
  await openMessagesTab(page);
  await expect(page.getByText('Write to your care team')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  await sendMessage(page, 'Here are my results from the lab in Mumbai.');
  const doctorPage = await openApp(doctor.email);
  await openInboxThread(doctorPage, patient.fullName);
  await expect(page.getByRole('button', { name: /, read\./ })).toBeVisible();
  await postMessage(doctorApi, patient.id, 'Thank you, Maya. We’ll go through them on Thursday.');
  await postMessage(coordinatorApi, patient.id, 'Your video link is on the appointment.');
  await expect(getVisibleText(page, /^Your video link/)).toBeVisible();
  await captureScreen(page, 'messages-thread');

  await page.getByRole('button', { name: /, read\./ }).click();
  await captureScreen(page, 'messages-receipts');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.context().setOffline(true);
  await sendMessage(page, 'Can my partner join the call?');
  await expect(page.getByText('Failed – retry')).toBeVisible();
  await captureScreen(page, 'messages-offline');

  await page.getByRole('textbox', { name: 'Write a message' }).fill(LONG_BODY.repeat(54));
  await captureScreen(page, 'messages-too-long');
});

test('staff thread', async ({ careTeam, coordinatorApi, createApiClient, doctorApi, openApp }) => {
  const patient = await createPatient(careTeam, { fullName: LONG_NAME });
  const patientApi = await createApiClient(patient.email);
  await postMessage(patientApi, patient.id, LONG_BODY.repeat(53));
  await postMessage(doctorApi, patient.id, 'We will go through all of them on Thursday.');
  await postMessage(coordinatorApi, patient.id, 'I have booked a longer appointment.');
  await postMessage(patientApi, patient.id, 'Thank you both.');
  const page = await openApp(careTeam.doctor.email);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'inbox-long-name');

  await openInboxThread(page, LONG_NAME);
  await expect(page.getByRole('button', { name: 'No reply needed' })).toBeVisible();
  await captureScreen(page, 'messages-staff-thread');

  await page.route(`**/patients/${patient.id}{,/**}`, (route) =>
    route.fulfill({ status: 403, json: { code: 'no_access' } }),
  );
  await postMessage(patientApi, patient.id, 'One more thing.');
  await expect(page.getByText('No access')).toBeVisible();
  await captureScreen(page, 'messages-no-access');
});

test('inbox', async ({ openApp }) => {
  const page = await openApp('doctor@anara.example');
  await expect(page.getByText('Everyone else')).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.getByRole('searchbox').fill('Zelda');
  await expect(page.getByText('No patients found')).toBeVisible();
  await captureScreen(page, 'inbox-no-matches');
});
