import { createCareTeam } from './support/api';
import { createUnknownEmail, fillRegistration } from './support/authSteps';
import { restartApp, setAppState } from './support/device';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { openInboxThread, openMessagesTab, postMessage, sendMessage } from './support/messageSteps';
import { signInThroughUi } from './support/signIn';

test('a new patient registers and writes, and the doctor answers', async ({ openApp }) => {
  const fullName = `Asha Menon ${test.info().repeatEachIndex}-${test.info().retry}`;
  const patientPage = await openApp();
  await signInThroughUi(patientPage, createUnknownEmail());
  await fillRegistration(patientPage, 34);
  await patientPage.getByLabel('Full name').fill(fullName);
  await patientPage.getByRole('button', { name: 'Create my account' }).click();
  await openMessagesTab(patientPage);
  await sendMessage(patientPage, 'What should I bring to my first visit?');

  // The only sample doctor who accepts new patients.
  const doctorPage = await openApp('doctor@anara.example');
  await openInboxThread(doctorPage, fullName);
  await expect(getVisibleText(doctorPage, 'What should I bring to my first visit?')).toBeVisible();
  await sendMessage(doctorPage, 'Any earlier results that you have.');

  await expect(getVisibleText(patientPage, 'Any earlier results that you have.')).toBeVisible();
  await expect(patientPage.getByRole('button', { name: /^Sent at .*, read\./ })).toBeVisible();
  await expect(patientPage.getByText(/· Not monitored for emergencies/)).toBeVisible();
});

test('acceptance 7: an unassigned doctor cannot find or request a patient', async ({
  careTeam,
  createApiClient,
  openApp,
}) => {
  const otherTeam = await createCareTeam({ fullName: 'Erin Walsh' });
  const page = await openApp(otherTeam.doctor.email);
  await expect(page.getByText('Erin Walsh')).toBeVisible();

  await page.getByRole('searchbox').fill(careTeam.patient.fullName);

  await expect(page.getByText('No patients found')).toBeVisible();
  const api = await createApiClient(otherTeam.doctor.email);
  expect((await api.get(`/patients/${careTeam.patient.id}`)).status()).toBe(403);
  expect((await api.get(`/patients/${careTeam.patient.id}/messages`)).status()).toBe(403);
});

test('messages written offline survive a restart and arrive once, in order', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openMessagesTab(page);
  await expect(page.getByText('Write to your care team')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'First');
  await sendMessage(page, 'Second');
  await expect(page.getByText('Failed – retry')).toHaveCount(2);

  await restartApp(page);
  await openMessagesTab(page);
  await expect(page.getByText('Failed – retry')).toHaveCount(2);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Sent at/ })).toHaveCount(2);
  await restartApp(page);
  await openMessagesTab(page);

  await expect(page.getByRole('button', { name: /^Sent at/ })).toHaveCount(2);
  const { items } = await (await doctorApi.get(`/patients/${careTeam.patient.id}/messages`)).json();
  expect(items).toMatchObject([{ body: 'Second' }, { body: 'First' }]);
});

test('replies sent while the socket is closed appear on return', async ({
  careTeam,
  coordinatorApi,
  doctorApi,
  openApp,
}) => {
  await postMessage(doctorApi, careTeam.patient.id, 'Reply 0');
  const page = await openApp(careTeam.patient.email);
  await openMessagesTab(page);
  await expect(getVisibleText(page, 'Reply 0')).toBeVisible();
  await setAppState(page, 'background');
  await Promise.all([
    postMessage(doctorApi, careTeam.patient.id, 'Reply 1'),
    postMessage(coordinatorApi, careTeam.patient.id, 'Reply 2'),
  ]);

  await setAppState(page, 'active');

  await expect(getVisibleText(page, /^Reply \d$/)).toHaveCount(3);
});

test('"No reply needed" takes a thread out of "Needs reply"', async ({
  careTeam,
  openApp,
  patientApi,
}) => {
  await postMessage(patientApi, careTeam.patient.id, 'Thank you');
  const page = await openApp(careTeam.coordinator.email);
  await page.getByRole('radio', { name: 'Needs reply' }).click();
  await openInboxThread(page, careTeam.patient.fullName);

  await page.getByRole('button', { name: 'No reply needed' }).click();
  await expect(page.getByRole('button', { name: 'No reply needed' })).toBeHidden();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
});

test('a long thread opens at its end and loads earlier messages on scroll', async ({
  careTeam,
  doctorApi,
  openApp,
  patientApi,
}) => {
  for (let index = 0; index < 70; index += 1) {
    await postMessage(index % 2 ? doctorApi : patientApi, careTeam.patient.id, `Message ${index}`);
  }
  const page = await openApp(careTeam.patient.email);
  await openMessagesTab(page);
  await expect(getVisibleText(page, 'Message 69')).toBeInViewport();

  await getVisibleText(page, 'Message 69').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(getVisibleText(page, 'Message 0')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await sendMessage(page, 'Latest');
  await expect(getVisibleText(page, 'Latest')).toBeInViewport();
});

test('scrolling back shows a second reader on an old message', async ({
  careTeam,
  coordinatorApi,
  doctorApi,
  patientApi,
  openApp,
}) => {
  const { patient } = careTeam;
  const messagesPath = `/patients/${patient.id}/messages`;
  for (let index = 0; index < 25; index += 1)
    await postMessage(patientApi, patient.id, `Note ${index}`);
  const { items } = await (await patientApi.get(messagesPath)).json();
  const data = { sentAt: items[0].sentAt };
  await expect(await doctorApi.post(`${messagesPath}/read`, { data })).toBeOK();
  const page = await openApp(patient.email);
  await openMessagesTab(page);
  await getVisibleText(page, 'Note 24').hover();
  await expect(await coordinatorApi.post(`${messagesPath}/read`, { data })).toBeOK();

  await expect(async () => {
    await page.mouse.wheel(0, -5_000);
    await expect(getVisibleText(page, 'Note 0')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  const oldestRow = getVisibleText(page, 'Note 0').locator('../..');
  await oldestRow.getByRole('button', { name: /Show details/ }).click();

  await expect(page.getByRole('dialog').getByText(/^Read /)).toHaveCount(2);
});
