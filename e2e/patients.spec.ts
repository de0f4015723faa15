import type { Page } from '@playwright/test';
import { requestDevRoute, type CareTeam } from './support/api';
import { setAppState } from './support/device';
import { expect, test } from './support/fixtures';
import { clickButton, openPatientView } from './support/intakeSteps';
import { getVisibleText } from './support/locators';

async function openCareTeam(page: Page, { patient }: CareTeam) {
  await openPatientView(page, patient.fullName);
  await clickButton(page, /Care team/);
}

test('a handover removes the patient from the former doctor’s open screen', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  const { doctor } = await requestDevRoute<CareTeam>('/care-teams', {});
  const page = await openApp(careTeam.doctor.email);
  await openPatientView(page, careTeam.patient.fullName);
  await expect(getVisibleText(page, 'Questionnaire')).toBeVisible();

  const data = { role: 'doctor', staffId: doctor.id };
  await expect(
    await coordinatorApi.post(`/patients/${careTeam.patient.id}/handover`, { data }),
  ).toBeOK();

  await expect(getVisibleText(page, 'No access')).toBeVisible();
  await expect(page.getByText(careTeam.patient.fullName)).toHaveCount(0);
});

test('an app that resumes after a handover sends no refused request', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  const { doctor } = await requestDevRoute<CareTeam>('/care-teams', {});
  const page = await openApp(careTeam.doctor.email);
  await openPatientView(page, careTeam.patient.fullName);
  await expect(getVisibleText(page, 'Questionnaire')).toBeVisible();
  await setAppState(page, 'background');
  // Makes the cached record stale, so that resuming refetches it.
  await page.clock.setSystemTime(Date.now() + 60_000);
  const data = { role: 'doctor', staffId: doctor.id };
  await expect(
    await coordinatorApi.post(`/patients/${careTeam.patient.id}/handover`, { data }),
  ).toBeOK();
  const patientUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes(careTeam.patient.id)) patientUrls.push(request.url());
  });

  await setAppState(page, 'active');

  await expect(getVisibleText(page, 'No access')).toBeVisible();
  expect(patientUrls).toEqual([]);
});

test('a coordinator who hands over their own role returns to the Inbox', async ({
  careTeam,
  openApp,
}) => {
  // Every test's staff are in the list, so the name has to be unique.
  const coordinatorName = `Colleague of ${careTeam.coordinator.id}`;
  await requestDevRoute('/care-teams', { coordinatorName });
  const page = await openApp(careTeam.coordinator.email);
  await openCareTeam(page, careTeam);

  await clickButton(page, 'Change coordinator');
  await page.getByRole('radio', { name: coordinatorName }).click();
  await clickButton(page, 'Hand over');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(page.getByText(careTeam.patient.fullName)).toHaveCount(0);
});

test('a coordinator discharges and reactivates a patient', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.coordinator.email);
  await openCareTeam(page, careTeam);

  await clickButton(page, 'Discharge patient');
  await clickButton(page, /^Discharge$/);
  await expect(getVisibleText(page, 'Discharged')).toBeVisible();

  await clickButton(page, 'Reactivate patient');
  await clickButton(page, /^Reactivate$/);
  await expect(getVisibleText(page, 'Registering')).toBeVisible();
});
