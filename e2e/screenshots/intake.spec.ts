import { expect, test } from '../support/fixtures';
import {
  addTreatment,
  chooseAnswer,
  clickButton,
  openIntake,
  openPatientView,
  REQUIRED_ANSWERS,
  saveAnswers,
  submitIntake,
} from '../support/intakeSteps';
import { getVisibleText } from '../support/locators';
import { captureScreen } from '../support/screenshots';

test('draft', async ({ careTeam, patientApi, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await captureScreen(page, 'intake-new');

  await saveAnswers(patientApi, careTeam.patient.id, {
    ...REQUIRED_ANSWERS,
    reproductive_anatomy: ['Ovaries', 'A womb (uterus)'],
    gynaecological_conditions: ['Endometriosis'],
    has_prior_treatment: null,
  });
  await clickButton(page, /About you/);
  await expect(page.getByRole('checkbox', { name: 'Ovaries' })).toBeChecked();
  await captureScreen(page, 'intake-section');
  await clickButton(page, /^Back$/);
  await captureScreen(page, 'intake-overview');

  await clickButton(page, /Review and submit/);
  await captureScreen(page, 'intake-review');
  await page.getByRole('button', { name: 'Submit', exact: true }).click({ force: true });
  await expect(page.getByRole('button', { name: /describe your periods/ })).toBeInViewport();
  await captureScreen(page, 'intake-review-missing');

  await page.context().setOffline(true);
  await clickButton(page, /describe your periods/);
  await page.getByRole('textbox', { name: /how many days/ }).fill('400');
  await expect(page.getByText('Enter 365 or less.')).toBeVisible();
  await captureScreen(page, 'intake-offline-missing');
});

test('earlier treatments', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /Earlier fertility care/);
  await chooseAnswer(page, /fertility treatment before/, 'Yes');
  await addTreatment(page, '2024');
  await expect(getVisibleText(page, 'IUI · 2024')).toBeVisible();
  await captureScreen(page, 'intake-treatments');

  await clickButton(page, 'Add another');
  await clickButton(page, 'Save');
  await expect(page.getByText('Choose the country.')).toBeVisible();
  await captureScreen(page, 'intake-treatment-sheet');
});

test('submission', async ({ careTeam, patientApi, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /About you/);
  await page.context().setOffline(true);
  await chooseAnswer(page, /pronouns/, 'She/her');
  await submitIntake(patientApi, careTeam.patient.id);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /^Submitted on/)).toBeVisible();
  await captureScreen(page, 'intake-refused');

  await clickButton(page, 'Discard');
  await captureScreen(page, 'intake-submitted');

  await clickButton(page, 'Ask to change an answer');
  await page.getByRole('textbox', { name: /like to change/ }).fill('I’d like to add my pronouns.');
  await captureScreen(page, 'intake-edit-request');
  await clickButton(page, 'Send request');
  await expect(page.getByText('Your request is with your coordinator')).toBeVisible();
  await captureScreen(page, 'intake-edit-request-open');
});

test('staff answers', async ({ careTeam, patientApi, openApp }) => {
  const page = await openApp(careTeam.doctor.email);
  await openPatientView(page, careTeam.patient.fullName);
  await clickButton(page, /Questionnaire/);
  await expect(page.getByText('No answers yet')).toBeVisible();
  await captureScreen(page, 'intake-staff-empty');

  await saveAnswers(patientApi, careTeam.patient.id, { voicemail_allowed: false });
  await expect(getVisibleText(page, /^Draft, 9%/)).toBeVisible();
  await captureScreen(page, 'intake-staff-draft');

  await submitIntake(patientApi, careTeam.patient.id);
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeVisible();
  await captureScreen(page, 'intake-staff-submitted');
});

test('staff edit request', async ({ openApp }) => {
  const page = await openApp('coordinator@anara.example');
  await openPatientView(page, 'Ritika Kapoor');
  await clickButton(page, /Questionnaire/);
  await expect(page.getByText('Request to change answers')).toBeVisible();
  await captureScreen(page, 'intake-staff-request');

  await clickButton(page, 'Reopen');
  await captureScreen(page, 'intake-staff-approve');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Decline');
  await captureScreen(page, 'intake-staff-decline');
});
