import {
  createUnknownEmail,
  exhaustCodeAttempts,
  fillRegistration,
  getWrongCode,
  requestCode,
} from '../support/authSteps';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { signInThroughUi } from '../support/signIn';

test('welcome', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'auth-welcome-offline');
});

test('emergency sheet', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'SOS' }).click();
  await expect(page.getByText('out-of-hours')).toBeVisible();
  await captureScreen(page, 'emergency');

  await page.getByRole('button', { name: 'Where you are now' }).click();
  await captureScreen(page, 'emergency-region');

  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen(page, 'emergency-elsewhere');
});

test('code entry', async ({ openApp }) => {
  const email = createUnknownEmail();
  const page = await openApp();
  await requestCode(page, email);
  const wrongCode = await getWrongCode(email);
  await page.getByLabel('Sign-in code').fill('204');
  await captureScreen(page, 'auth-code');

  await page.getByLabel('Sign-in code').fill(wrongCode);
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');

  await exhaustCodeAttempts(page, wrongCode);
  await captureScreen(page, 'auth-code-too-many-attempts');
});

test('age and terms', async ({ openApp }) => {
  const page = await openApp();
  await signInThroughUi(page, createUnknownEmail());
  await expect(page.getByLabel('Full name')).toBeVisible();
  await captureScreen(page, 'auth-register');

  await page.getByRole('button', { name: 'Create my account' }).click();
  await expect(page.getByText('Enter your full name')).toBeVisible();
  await captureScreen(page, 'auth-register-errors');

  await page.getByRole('button', { name: 'Country where you live' }).click();
  await page.getByRole('searchbox').fill('uni');
  await captureScreen(page, 'auth-register-country');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();

  await fillRegistration(page, 17);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen(page, 'auth-register-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByRole('button', { name: 'Create my account' }).click();
  await expect(page.getByText('Anara is for adults', { exact: true })).toBeVisible();
  await captureScreen(page, 'auth-underage');
});
