import { restartApp } from './support/device';
import { expect, test } from './support/fixtures';
import { signInThroughUi } from './support/signIn';

test('a patient who signed in with a mailed code stays signed in after an offline restart', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp();
  await signInThroughUi(page, careTeam.patient.email);
  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();

  await page.context().setOffline(true);
  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
});
