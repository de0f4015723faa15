import { getSignInCode } from './support/api';
import {
  createUnknownEmail,
  exhaustCodeAttempts,
  fillRegistration,
  getWrongCode,
  requestCode,
} from './support/authSteps';
import { getDeviceLog } from './support/device';
import { expect, test } from './support/fixtures';
import { signInThroughUi } from './support/signIn';

test('acceptance 1: a 17-year-old is blocked and no account is created', async ({ openApp }) => {
  const email = createUnknownEmail();
  const page = await openApp();
  await signInThroughUi(page, email);

  await fillRegistration(page, 17);
  await page.getByRole('button', { name: 'Create my account' }).click();

  await expect(page.getByRole('heading', { name: 'Anara is for adults' })).toBeVisible();
  // An existing account would skip Age and terms.
  await page.getByRole('button', { name: 'Back to the start' }).click();
  await signInThroughUi(page, email);
  await expect(page.getByLabel('Date of birth')).toBeEmpty();
});

test('an adult in India registers and reaches the patient tabs', async ({ openApp }) => {
  const page = await openApp(undefined, { timeZone: 'Asia/Calcutta' });
  await signInThroughUi(page, createUnknownEmail());

  await fillRegistration(page, 34);
  await page.getByRole('button', { name: 'Country where you live' }).click();
  await page.getByRole('searchbox').fill('india');
  await page.getByRole('radio', { name: 'India', exact: true }).click();
  await page.getByRole('button', { name: 'Create my account' }).click();

  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
});

test('a doctor’s code opens staff mode', async ({ openApp, careTeam }) => {
  const page = await openApp();

  await signInThroughUi(page, careTeam.doctor.email);

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a new code signs in after too many attempts', async ({ openApp, careTeam }) => {
  const { email } = careTeam.patient;
  const page = await openApp();
  await requestCode(page, email);
  await exhaustCodeAttempts(page, await getWrongCode(email));

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We’ve sent a new code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getSignInCode(email));

  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
});

test('SOS calls the local emergency number while signed out and offline', async ({ openApp }) => {
  const page = await openApp(undefined, { timeZone: 'Asia/Calcutta' });
  await expect(page.getByLabel('Email address')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'SOS' }).click();
  await page.getByRole('button', { name: 'Call 112' }).click();

  expect((await getDeviceLog(page)).openedUrls).toEqual(['tel:112']);
});
