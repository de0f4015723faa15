/** The steps of the questionnaire and of the staff patient view. */
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { openInboxThread } from './messageSteps';

/** The shortest complete set of answers to the first form. */
export const REQUIRED_ANSWERS = {
  reproductive_anatomy: ['None of these'],
  phone_number: '+44 7700 900123',
  voicemail_allowed: false,
  care_goals: ['A second opinion'],
  family_arrangement: 'On my own',
  travels_from_abroad: false,
  has_prior_treatment: false,
  medical_history: ['None'],
  current_medications: 'None',
  has_allergies: false,
  nicotine_use: 'Never',
};

export async function saveAnswers(api: APIRequestContext, patientId: string, values: object) {
  const updatedAt = new Date().toISOString();
  const answers = Object.entries(values).map(([questionId, value]) => ({
    questionId,
    value,
    updatedAt,
  }));
  await expect(
    await api.patch(`/patients/${patientId}/intake/answers`, { data: { answers } }),
  ).toBeOK();
}

export async function submitIntake(api: APIRequestContext, patientId: string) {
  await saveAnswers(api, patientId, REQUIRED_ANSWERS);
  await expect(await api.post(`/patients/${patientId}/intake/submit`)).toBeOK();
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

export function chooseAnswer(page: Page, question: RegExp, option: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: question });
  return group.getByRole('radio', { name: option }).click();
}

export function openIntake(page: Page): Promise<void> {
  return clickButton(page, /Your questionnaire/);
}

export async function openPatientView(page: Page, patientName: string): Promise<void> {
  await openInboxThread(page, patientName);
  await clickButton(page, 'Open patient record');
}

export async function addTreatment(page: Page, year: string): Promise<void> {
  await clickButton(page, /^Add (a treatment|another)/);
  await clickButton(page, /^Type of treatment/);
  await page.getByRole('radio', { name: /IUI/ }).click();
  await page.getByRole('textbox', { name: 'Year' }).fill(year);
  await clickButton(page, /^Country of the clinic/);
  await page
    .getByRole('dialog', { name: 'Country of the clinic' })
    .getByLabel('Search')
    .fill('India');
  await page.getByRole('radio', { name: /India$/ }).click();
  await clickButton(page, 'Save');
}
