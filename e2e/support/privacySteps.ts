import { expect, type Page } from '@playwright/test';
import { setAppState } from './device';

export async function openSettings(page: Page, rowName?: string): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  if (rowName) await page.getByRole('button', { name: rowName }).click();
}

/** Turns the lock on from Settings. */
export async function enableLock(page: Page): Promise<void> {
  const toggle = page.getByRole('switch', { name: /Unlock with your/ });
  await toggle.click();
  await expect(toggle).toBeChecked();
}

export async function leaveInBackground(page: Page, minuteCount: number): Promise<void> {
  await setAppState(page, 'background');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minuteCount * 60_000);
  await setAppState(page, 'active');
}

/** Requests the deletion from its screen. */
export async function confirmDeletion(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account', exact: true }).click();
  await expect(page.getByRole('heading', { name: /will be deleted on/ })).toBeInViewport();
}

export async function signOutFromSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}
