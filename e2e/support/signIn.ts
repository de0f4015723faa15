import { expect, type Page } from '@playwright/test';
import { getSignInCode } from './api';

/** Signs in from the Welcome screen with the mailed code. An unknown email reaches Age and terms. */
export async function signInThroughUi(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  // The field appears once the server has sent the mail, and submits on the sixth digit.
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(email));
  await expect(codeField).toBeHidden();
}
