import type { APIRequestContext, Page, Request } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  CARDS,
  getChallengeButton,
  holdPaymentEvents,
  issueInvoice,
  openInvoice,
  openPatientInvoices,
  openPaymentSheet,
  submitCard,
} from './support/billing';
import { API_URL } from './support/environment';
import { test as base, expect } from './support/fixtures';

const test = base.extend<{ invoiceId: string; invoicePage: Page }>({
  invoiceId: async ({ careTeam, coordinatorApi }, use) =>
    use(await issueInvoice(coordinatorApi, careTeam.patient.id)),

  async invoicePage({ careTeam, invoiceId: _, openApp }, use) {
    const page = await openApp(careTeam.patient.email);
    await openInvoice(page);
    await use(page);
  },
});

async function getInvoiceStatus(api: APIRequestContext, invoiceId: string): Promise<string> {
  return (await (await api.get(`/invoices/${invoiceId}`)).json()).status;
}

function getReceiptHeading(page: Page) {
  return page.getByRole('heading', { name: 'Payment received' });
}

test('acceptance 9: a card payment is paid after the confirmation event, with a receipt', async ({
  invoiceId,
  invoicePage: page,
  patientApi,
}) => {
  const releaseEvents = await holdPaymentEvents(patientApi, invoiceId);

  await submitCard(await openPaymentSheet(page), CARDS.success);
  await expect(page.getByText('Confirming payment')).toBeVisible();
  expect(await getInvoiceStatus(patientApi, invoiceId)).toBe('issued');
  await releaseEvents();

  await expect(getReceiptHeading(page)).toBeVisible();
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  expect(await getInvoiceStatus(patientApi, invoiceId)).toBe('paid');
});

test('acceptance 10: a declined card leaves the invoice issued and shows the reason', async ({
  invoiceId,
  invoicePage: page,
  patientApi,
}) => {
  const sheet = await openPaymentSheet(page);

  await submitCard(sheet, CARDS.declined);

  await expect(sheet.getByText('Your card was declined: not enough funds')).toBeVisible();
  expect(await getInvoiceStatus(patientApi, invoiceId)).toBe('issued');
});

test('another card succeeds after a decline', async ({ invoicePage: page }) => {
  const sheet = await openPaymentSheet(page);
  await submitCard(sheet, CARDS.declined);
  await expect(sheet.getByText(/Your card was declined/)).toBeVisible();

  await submitCard(sheet, CARDS.success);

  await expect(getReceiptHeading(page)).toBeVisible();
});

test('an approved 3-D Secure check pays the invoice', async ({ invoicePage: page }) => {
  await submitCard(await openPaymentSheet(page), CARDS.challenge);

  await getChallengeButton(page, 'Approve').click();

  await expect(getReceiptHeading(page)).toBeVisible();
});

test('a rejected 3-D Secure check shows the reason', async ({ invoicePage: page }) => {
  await submitCard(await openPaymentSheet(page), CARDS.challenge);

  await getChallengeButton(page, 'Reject').click();

  await expect(page.getByText(/your bank could not confirm the payment/)).toBeVisible();
});

test('a closed 3-D Secure check can be continued', async ({ invoicePage: page }) => {
  await submitCard(await openPaymentSheet(page), CARDS.challenge);
  await page.getByRole('button', { name: 'Close browser' }).click();
  await expect(page.getByText('Your bank needs to check this payment')).toBeVisible();

  await page.getByRole('button', { name: 'Continue with your bank' }).click();
  await getChallengeButton(page, 'Approve').click();

  await expect(getReceiptHeading(page)).toBeVisible();
});

test('a lost response from the payment service leads to one charge', async ({
  invoicePage: page,
}) => {
  let confirmCount = 0;
  await page.route('**/payments/*/confirm', async (route) => {
    confirmCount += 1;
    await route.fetch();
    await route.abort('timedout');
  });

  await submitCard(await openPaymentSheet(page), CARDS.success);

  await expect(getReceiptHeading(page)).toBeVisible();
  expect(confirmCount).toBe(1);
});

test('the card reaches only the payment service, and the session token only the API', async ({
  invoicePage: page,
}) => {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await submitCard(await openPaymentSheet(page), CARDS.success);
  await expect(getReceiptHeading(page)).toBeVisible();

  const cardPattern = /(4242 ?){4}/;
  const listOrigins = (predicate: (request: Request) => boolean) =>
    requests.filter(predicate).map((request) => new URL(request.url()).origin);
  const cardOrigins = listOrigins((request) =>
    cardPattern.test(request.url() + request.postData()),
  );
  const tokenOrigins = listOrigins((request) => 'authorization' in request.headers());
  expect(cardOrigins).toHaveLength(1);
  expect(cardOrigins).not.toContain(API_URL);
  expect(new Set(tokenOrigins)).toEqual(new Set([API_URL]));
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(cardPattern);
});

test('an INR invoice is paid, and its shared receipt has Indian digit grouping', async ({
  careTeam,
  coordinatorApi,
  openApp,
}) => {
  const items = [{ description: 'IVF cycle', amountMinor: 123_456_700 }];
  await issueInvoice(coordinatorApi, careTeam.patient.id, { items, currency: 'INR' });
  const page = await openApp(careTeam.patient.email);
  await openInvoice(page);
  await submitCard(await openPaymentSheet(page), CARDS.success);
  await expect(page.getByText('Maya Shah').last()).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as PDF' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('₹12,34,567.00');
});

test('the coordinator drafts, previews and issues an invoice', async ({ careTeam, openApp }) => {
  const patientPage = await openApp(careTeam.patient.email);
  await patientPage.getByRole('tab', { name: 'Billing' }).click();
  const page = await openApp(careTeam.coordinator.email);
  await openPatientInvoices(page, careTeam.patient.fullName);

  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByLabel('Description, line 1').fill('Monitoring scan');
  await page.getByLabel('Amount, line 1').fill('19.99');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await expect(patientPage.getByText('No invoices yet')).toBeVisible();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Issue' }).click();

  await expect(patientPage.getByRole('button', { name: /£19.99.*Monitoring scan/ })).toBeVisible();
});

test('the coordinator saves, edits and deletes a draft', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.coordinator.email);
  await openPatientInvoices(page, careTeam.patient.fullName);
  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByLabel('Description, line 1').fill('Monitoring scan');
  await page.getByLabel('Amount, line 1').fill('180');
  await page.getByRole('button', { name: 'Save draft' }).click();

  await page.getByRole('button', { name: /£180.00.*Draft/ }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('radio', { name: /Rupees/ }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await expect(page.getByText('₹180.00').last()).toBeVisible();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No invoices yet')).toBeVisible();
});

test('the coordinator resolves a payment that arrived after a void', async ({
  careTeam,
  invoiceId,
  invoicePage: patientPage,
  openApp,
  patientApi,
}) => {
  const page = await openApp(careTeam.coordinator.email);
  await openPatientInvoices(page, careTeam.patient.fullName);
  await page.getByRole('button', { name: /INV-/ }).click();
  await page.getByRole('button', { name: 'Cancel invoice' }).click();
  await page.getByLabel('Reason').fill('Paid by bank transfer');
  const releaseEvents = await holdPaymentEvents(patientApi, invoiceId);
  await submitCard(await openPaymentSheet(patientPage), CARDS.success);
  await expect(patientPage.getByText('Confirming payment')).toBeVisible();

  await page.getByRole('dialog').getByRole('button', { name: 'Cancel invoice' }).click();
  await releaseEvents();
  await expect(patientPage.getByText('The clinic is checking a payment')).toBeVisible();
  await page.getByRole('button', { name: 'Mark as resolved' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as resolved' }).click();

  await expect(page.getByText('Paid after it was cancelled')).toBeHidden();
  await expect(patientPage.getByText('The clinic is checking a payment')).toBeHidden();
});

test('a listed invoice opens offline', async ({ careTeam, coordinatorApi, openApp }) => {
  await issueInvoice(coordinatorApi, careTeam.patient.id);
  const page = await openApp(careTeam.patient.email);
  await page.getByRole('tab', { name: 'Billing' }).click();
  const listItem = page.getByRole('button', { name: /INV-/ });
  await expect(listItem).toBeVisible();
  await page.context().setOffline(true);

  await listItem.click();

  await expect(page.getByText('Pelvic ultrasound')).toBeVisible();
});
