import { restartApp } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addTreatment,
  chooseAnswer,
  clickButton,
  openIntake,
  openPatientView,
  REQUIRED_ANSWERS,
  saveAnswers,
  submitIntake,
} from './support/intakeSteps';
import { getVisibleText } from './support/locators';

test('acceptance 2: answers given offline are saved on reconnect and reach the staff view', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /About you/);

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: /like us to call you/ }).fill('Mimi');
  await chooseAnswer(page, /pronouns/, 'They/them');
  await page.getByRole('checkbox', { name: 'Ovaries' }).click();
  await expect(getVisibleText(page, 'Saving offline')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Saved')).toBeVisible();

  const doctorPage = await openApp(careTeam.doctor.email);
  await openPatientView(doctorPage, careTeam.patient.fullName);
  await clickButton(doctorPage, /Questionnaire/);
  for (const answer of ['Mimi', 'They/them', 'Ovaries']) {
    await expect(getVisibleText(doctorPage, answer)).toBeVisible();
  }
});

test('acceptance 3: Submit stays disabled and highlights the missing question', async ({
  careTeam,
  patientApi,
  openApp,
}) => {
  await saveAnswers(patientApi, careTeam.patient.id, { ...REQUIRED_ANSWERS, nicotine_use: null });
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /Review and submit/);
  const submitButton = page.getByRole('button', { name: 'Submit', exact: true });

  // Playwright waits for a control to be enabled unless the click is forced.
  await submitButton.click({ force: true });

  await expect(submitButton).toBeDisabled();
  const missingQuestion = page.getByRole('button', { name: /We need this answer/ });
  await expect(missingQuestion).toContainText('Do you smoke');
  await expect(missingQuestion).toBeInViewport();
});

test('the last answer, given from the review, allows a submission', async ({
  careTeam,
  patientApi,
  openApp,
}) => {
  await saveAnswers(patientApi, careTeam.patient.id, { ...REQUIRED_ANSWERS, nicotine_use: null });
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /Review and submit/);

  await clickButton(page, /Do you smoke/);
  await expect(page.getByRole('radiogroup', { name: /Do you smoke/ })).toBeInViewport();
  await chooseAnswer(page, /Do you smoke/, 'In the past');
  await clickButton(page, 'Back to review');
  await clickButton(page, /^Submit$/);

  await expect(getVisibleText(page, /^Submitted on/)).toBeVisible();
  await expect(getVisibleText(page, 'In the past')).toBeVisible();
});

test('an answer and a treatment entered offline survive a restart and arrive once', async ({
  careTeam,
  doctorApi,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, /Earlier fertility care/);
  await page.context().setOffline(true);
  await chooseAnswer(page, /fertility treatment before/, 'Yes');
  await addTreatment(page, '2024');
  await expect(getVisibleText(page, 'IUI · 2024')).toBeVisible();

  await restartApp(page);
  await openIntake(page);
  await expect(getVisibleText(page, 'Saving offline')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  const response = await doctorApi.get(`/patients/${careTeam.patient.id}/prior-treatments`);
  expect(await response.json()).toMatchObject([{ type: 'IUI', year: 2024, clinicCountry: 'IN' }]);
});

test('an approved edit request reopens the questionnaire on the patient’s phone', async ({
  careTeam,
  patientApi,
  openApp,
}) => {
  await submitIntake(patientApi, careTeam.patient.id);
  const page = await openApp(careTeam.patient.email);
  await openIntake(page);
  await clickButton(page, 'Ask to change an answer');
  await page.getByRole('textbox', { name: /like to change/ }).fill('My number has changed.');
  await clickButton(page, 'Send request');
  await expect(page.getByText('Your request is with your coordinator')).toBeVisible();

  const coordinatorPage = await openApp(careTeam.coordinator.email);
  await openPatientView(coordinatorPage, careTeam.patient.fullName);
  await clickButton(coordinatorPage, /Questionnaire/);
  await clickButton(coordinatorPage, 'Reopen');
  await coordinatorPage.getByRole('alertdialog').getByRole('button', { name: 'Reopen' }).click();

  await expect(page.getByText('Open for changes')).toBeVisible();
});
