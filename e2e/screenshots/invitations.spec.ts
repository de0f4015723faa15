import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('invite a patient', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.coordinator.email);
  await page.getByRole('button', { name: 'Invite a patient' }).click();
  await expect(page.getByLabel('Full name')).toBeVisible();
  await captureScreen(page, 'invite-empty');

  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Choose their doctor')).toBeVisible();
  await captureScreen(page, 'invite-errors');
});
