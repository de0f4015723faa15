import { createUnknownEmail, fillRegistration } from './support/authSteps';
import { expect, test } from './support/fixtures';
import { signInThroughUi } from './support/signIn';

test('an invited patient joins the care team that the coordinator chose', async ({
  careTeam,
  openApp,
}) => {
  const email = createUnknownEmail();
  const coordinatorPage = await openApp(careTeam.coordinator.email);
  await coordinatorPage.getByRole('button', { name: 'Invite a patient' }).click();
  await coordinatorPage.getByLabel('Full name').fill('Asha Menon');
  await coordinatorPage.getByLabel('Email address').fill(email);
  await coordinatorPage.getByRole('button', { name: /^Doctor/ }).click();
  await coordinatorPage.getByRole('radio', { name: 'Dr Daniel Reyes' }).click();
  await coordinatorPage.getByRole('button', { name: 'Send invitation' }).click();
  await expect(coordinatorPage.getByText('They appear in your Inbox')).toBeVisible();

  const patientPage = await openApp();
  await signInThroughUi(patientPage, email);
  await fillRegistration(patientPage, 34);
  await patientPage.getByRole('button', { name: 'Create my account' }).click();

  await expect(coordinatorPage.getByRole('button', { name: /Asha Menon/ })).toBeVisible();
});
