import { expect, type APIRequestContext, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { requestDevRoute } from './api';
import { openPatientView } from './intakeSteps';

export const CARDS = {
  success: '4242424242424242',
  declined: '4000000000009995',
  challenge: '4000003800000446',
};

const DAY_MS = 24 * 60 * 60 * 1_000;
const FOLLOW_UP_ITEMS = [
  { description: 'Follow-up consultation', amountMinor: 20_000 },
  { description: 'AMH blood test', amountMinor: 9_500 },
  { description: 'Pelvic ultrasound', amountMinor: 15_500 },
];

/** Issues an invoice, by default for £450, and returns its id. */
export async function issueInvoice(
  coordinatorApi: APIRequestContext,
  patientId: string,
  { items = FOLLOW_UP_ITEMS, currency = 'GBP' } = {},
): Promise<string> {
  const invoiceId = randomUUID();
  const dueDate = new Date(Date.now() + 14 * DAY_MS).toISOString().slice(0, 10);
  const data = { items, currency, dueDate };
  await expect(
    await coordinatorApi.put(`/patients/${patientId}/invoices/${invoiceId}`, { data }),
  ).toBeOK();
  await expect(await coordinatorApi.post(`/invoices/${invoiceId}/issue`)).toBeOK();
  return invoiceId;
}

/** Withholds the events of the invoice's next payment. Returns the function that releases them. */
export async function holdPaymentEvents(patientApi: APIRequestContext, invoiceId: string) {
  const { paymentId } = await (await patientApi.post(`/invoices/${invoiceId}/pay`)).json();
  await requestDevRoute(`/payments/${paymentId}/hold-events`, {});
  return () => requestDevRoute(`/payments/${paymentId}/release-events`, {});
}

/** Opens the patient's first invoice from any tab. */
export async function openInvoice(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Billing' }).click();
  await page.getByRole('button', { name: /INV-/ }).first().click();
}

/** Opens a patient's invoices from the staff inbox. */
export async function openPatientInvoices(page: Page, fullName: string): Promise<void> {
  await openPatientView(page, fullName);
  await page.getByRole('button', { name: /Invoices/ }).click();
}

export async function openPaymentSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^Pay / }).click();
  return page.getByRole('dialog', { name: 'Pay by card' });
}

export async function submitCard(sheet: Locator, cardNumber: string): Promise<void> {
  await sheet.getByLabel('Card number').fill(cardNumber);
  await sheet.getByLabel('Expiry').fill(`12/${new Date().getFullYear() + 2}`);
  await sheet.getByLabel('Security code').fill('123');
  await sheet.getByLabel('Name on card').fill('Maya Shah');
  await sheet.getByRole('button', { name: /^Pay / }).click();
}

export function getChallengeButton(page: Page, name: 'Approve' | 'Reject'): Locator {
  return page.frameLocator('iframe[title=Browser]').getByRole('button', { name });
}
