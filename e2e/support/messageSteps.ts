/** The steps of the message screens. */
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export function openMessagesTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Messages' }).click();
}

export function openInboxThread(page: Page, patientName: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${patientName},`) }).click();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function postMessage(api: APIRequestContext, patientId: string, body: string) {
  const data = { clientId: randomUUID(), body };
  await expect(await api.post(`/patients/${patientId}/messages`, { data })).toBeOK();
}
