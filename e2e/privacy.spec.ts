import { getSignInCode } from './support/api';
import { configureDevice, getDeviceLog, openLink, restartApp } from './support/device';
import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  enableLock,
  leaveInBackground,
  openSettings,
  signOutFromSettings,
} from './support/privacySteps';
import { signInThroughUi } from './support/signIn';

const LOCK_HEADING = { name: 'Anara is locked' };

test('acceptance 11: the app locks after 6 minutes, and a failed check offers the code', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page);
  await enableLock(page);
  await configureDevice(page, { biometricResult: 'failed' });

  await leaveInBackground(page, 6);

  await expect(page.getByRole('heading', LOCK_HEADING)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm it was you');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeHidden();

  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(careTeam.patient.email));

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a cold start locks, and a link waits until unlock', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page);
  await enableLock(page);
  await configureDevice(page, { biometricResult: 'cancelled' });
  await restartApp(page);
  await expect(page.getByRole('heading', LOCK_HEADING)).toBeVisible();
  const updatesHeading = page.getByRole('heading', {
    name: 'Updates',
    exact: true,
    includeHidden: true,
  });

  await openLink(page, `anara://update/${careTeam.patient.id}`);
  await expect(updatesHeading).toHaveCount(0);
  await configureDevice(page, { biometricResult: 'success' });
  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(updatesHeading).toBeVisible();
});

test('acceptance 12: signing in during the grace period offers to cancel the deletion', async ({
  careTeam,
  openApp,
  patientApi,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page, 'Delete my account');
  await confirmDeletion(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await signOutFromSettings(page);

  await signInThroughUi(page, careTeam.patient.email);

  const offer = page.getByRole('alertdialog', { name: 'Cancel the deletion?' });
  await offer.getByRole('button', { name: 'Keep my account' }).click();
  await expect(offer).toBeHidden();
  expect(await (await patientApi.get('/me/deletion')).json()).toMatchObject({ requestedAt: null });
});

test('an export becomes ready, and its link downloads a ZIP', async ({
  careTeam,
  openApp,
  request,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page, 'Export my data');
  await page.getByRole('button', { name: 'Request my export' }).click();

  await page.getByRole('button', { name: 'Download', exact: true }).click();

  await expect.poll(async () => (await getDeviceLog(page)).openedUrls).toHaveLength(1);
  const response = await request.get((await getDeviceLog(page)).openedUrls.join());
  expect((await response.body()).includes('summary.html')).toBe(true);
});

test('the access history names the doctor who read the messages', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  await expect(await doctorApi.get(`/patients/${careTeam.patient.id}/messages`)).toBeOK();
  const page = await openApp(careTeam.patient.email);

  await openSettings(page, 'Access history');

  await expect(page.getByText('Opened your messages')).toBeVisible();
  await expect(page.getByText(careTeam.doctor.fullName).filter({ visible: true })).toBeVisible();
});

test('a device that is signed out from another loses its session', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const page = await openApp(careTeam.doctor.email);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Signed-in devices' }).click();

  await page.getByRole('button', { name: /Sign out Browser preview/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Device signed out')).toBeVisible();
  expect((await doctorApi.get('/me')).status()).toBe(401);
});

test('a changed name shows in Settings', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openSettings(page, 'edit your profile');

  await page.getByRole('textbox', { name: 'Full name' }).fill('Maya Rao');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Maya Rao, edit your profile' })).toBeVisible();
});
