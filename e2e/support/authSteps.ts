/** The steps of the signed-out screens. */
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getSignInCode } from './api';

export function createUnknownEmail(): string {
  return `new-${randomUUID().slice(0, 8)}@anara.example`;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeEditable();
}

/** Enters the wrong code until the server refuses further attempts. */
export async function exhaustCodeAttempts(page: Page, wrongCode: string): Promise<void> {
  const codeField = page.getByLabel('Sign-in code');
  do {
    await codeField.fill(wrongCode);
    // A refusal clears the field, and the last one removes it.
    await expect(page.locator(`input[value="${wrongCode}"]`)).toHaveCount(0);
  } while (await codeField.isVisible());
  await expect(page.getByText('Too many attempts')).toBeVisible();
}

export async function getWrongCode(email: string): Promise<string> {
  return (await getSignInCode(email)) === '111111' ? '222222' : '111111';
}

/** Completes Age and terms, without submitting, for someone born on 1 January. */
export async function fillRegistration(page: Page, age: number): Promise<void> {
  await page.getByLabel('Full name').fill('Asha Menon');
  await page.getByLabel('Date of birth').fill(`0101${new Date().getFullYear() - age}`);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
}
