import { createPatient } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton, openPatientView } from '../support/intakeSteps';
import { getVisibleText } from '../support/locators';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Anastasia Venkataraghavan-Featherstonehaugh';

test('patient view', async ({ openApp }) => {
  const page = await openApp('doctor@anara.example');
  await openPatientView(page, 'Priya Nair');
  await expect(getVisibleText(page, 'Questionnaire')).toBeVisible();
  await captureScreen(page, 'patient');

  await page.getByRole('button', { name: /Care team/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'patient-rows');
});

test('care team', async ({ careTeam, openApp }) => {
  await createPatient(careTeam, { fullName: LONG_NAME, country: 'AE', timeZone: 'Asia/Dubai' });
  const page = await openApp(careTeam.coordinator.email);
  await openPatientView(page, LONG_NAME);
  await clickButton(page, /Care team/);
  await expect(getVisibleText(page, 'Registering')).toBeVisible();
  await captureScreen(page, 'care-team');

  await clickButton(page, 'Change doctor');
  await page.getByRole('radio', { name: 'Dr Daniel Reyes' }).click();
  await captureScreen(page, 'care-team-handover');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await clickButton(page, 'Discharge patient');
  await captureScreen(page, 'care-team-discharge');
  await clickButton(page, /^Discharge$/);
  await expect(getVisibleText(page, 'Discharged')).toBeVisible();

  await clickButton(page, /^Back$/);
  await expect(getVisibleText(page, 'This patient can use everything but booking.')).toBeVisible();
  await captureScreen(page, 'patient-empty-discharged');
});
