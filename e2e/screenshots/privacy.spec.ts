import { createCareTeam, requestDevRoute } from '../support/api';
import { configureDevice, restartApp, setAppState } from '../support/device';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  confirmDeletion,
  enableLock,
  leaveInBackground,
  openSettings,
} from '../support/privacySteps';
import { captureScreen, captureWebPage } from '../support/screenshots';

const SEEDED_PATIENT = 'patient@anara.example';

test('settings', async ({ careTeam, openApp, createApiClient }) => {
  await createApiClient(careTeam.patient.email);
  const page = await openApp(careTeam.patient.email);
  await openSettings(page);
  await expect(page.getByText('Your care coordinator')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText(/^Anara \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Stay signed in' }).click();

  await page.getByRole('button', { name: 'edit your profile' }).click();
  await captureScreen(page, 'settings-profile');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'settings-devices');
});

test('settings of staff, and offline with a long name', async ({ openApp }) => {
  const staffPage = await openApp('doctor@anara.example', {
    device: { biometricAvailability: 'notEnrolled' },
  });
  await staffPage.getByRole('tab', { name: 'Settings' }).click();
  await expect(staffPage.getByText('doctor@anara.example')).toBeVisible();
  await captureScreen(staffPage, 'settings-staff');

  const { patient } = await createCareTeam({
    fullName: 'Lakshminarayani Venkatasubramanian-Featherstonehaugh',
  });
  const page = await openApp(patient.email);
  await openSettings(page);
  await expect(page.getByText(patient.email)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'settings-offline');
});

test('lock', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page);
  await enableLock(page);
  await setAppState(page, 'inactive');
  await captureScreen(page, 'lock-app-switcher');

  await configureDevice(page, { biometricResult: 'cancelled' });
  await leaveInBackground(page, 6);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await captureScreen(page, 'lock');

  await page.getByRole('button', { name: 'SOS' }).click();
  await captureScreen(page, 'lock-emergency');
  await page.getByRole('button', { name: 'Close' }).click();

  await configureDevice(page, { biometricResult: 'failed' });
  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen(page, 'lock-failed');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toBeVisible();
  await captureScreen(page, 'lock-code');

  await configureDevice(page, { biometricAvailability: 'notEnrolled' });
  await page.context().setOffline(true);
  await restartApp(page);
  await expect(page.getByText('aren’t available on this phone')).toBeVisible();
  await captureScreen(page, 'lock-offline-not-enrolled');
});

test('access history', async ({
  careTeam,
  doctorApi,
  coordinatorApi,
  createApiClient,
  openApp,
}) => {
  const patientPath = `/patients/${careTeam.patient.id}`;
  await coordinatorApi.post('/inbox/search', { data: {} });
  await (await createApiClient('other-doctor@anara.example')).get(`${patientPath}/documents`);
  for (const part of ['messages', 'messages', 'hormone-results']) {
    await doctorApi.get(`${patientPath}/${part}`);
  }
  const page = await openApp(careTeam.patient.email);
  await openSettings(page, 'Access history');
  await expect(page.getByText('Opened your messages')).toBeVisible();
  await captureScreen(page, 'privacy-history');

  await page.getByText('Created your account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-history-end');
});

test('export', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page, 'Export my data');
  await expect(page.getByText('A copy of everything', { exact: true })).toBeVisible();
  await captureScreen(page, 'privacy-export');

  await page.getByRole('button', { name: 'Request my export' }).click();
  await expect(page.getByText('Your export is ready')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'privacy-export-ready');

  await page.goto(`${API_URL}/exports/download?token=altered`);
  await captureWebPage(page, 'privacy-export-refused-link');
});

for (const [status, title] of [
  ['pending', 'Preparing your export'],
  ['expired', 'Your export has expired'],
] as const) {
  test(`${status} export`, async ({ careTeam, openApp, patientApi }) => {
    const json = { ...(await (await patientApi.post('/me/export')).json()), status };
    const page = await openApp(careTeam.patient.email);
    await page.route('**/me/export', (route) => route.fulfill({ json }));
    await openSettings(page, 'Export my data');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `privacy-export-${status}`);
  });
}

test('deletion', async ({ careTeam, openApp }) => {
  const seededPage = await openApp(SEEDED_PATIENT);
  await openSettings(seededPage, 'Delete my account');
  await expect(seededPage.getByText('What happens')).toBeVisible();
  await captureScreen(seededPage, 'privacy-deletion');

  const { patient, doctor } = careTeam;
  await requestDevRoute('/appointments', {
    patientId: patient.id,
    doctorId: doctor.id,
    hoursAhead: 96,
  });
  const page = await openApp(patient.email);
  await openSettings(page, 'Delete my account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-deletion-confirm');

  await confirmDeletion(page);
  await captureScreen(page, 'privacy-deletion-pending');

  const nextPage = await openApp(patient.email);
  await expect(nextPage.getByRole('alertdialog')).toBeVisible();
  await captureScreen(nextPage, 'privacy-deletion-offer');
});
