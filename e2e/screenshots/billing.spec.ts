import { readFile } from 'node:fs/promises';
import {
  CARDS,
  holdPaymentEvents,
  issueInvoice,
  openInvoice,
  openPatientInvoices,
  openPaymentSheet,
  submitCard,
} from '../support/billing';
import { SCREENSHOT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const A4_VIEWPORT = { width: 595, height: 842 };

test('invoice list', async ({ openApp }) => {
  const page = await openApp('patient@anara.example');
  await page.getByRole('tab', { name: 'Billing' }).click();
  await expect(page.getByText('Left to pay')).toBeVisible();
  await captureScreen(page, 'billing-list');

  await page.getByRole('button', { name: /Embryo storage/ }).click();
  await expect(page.getByText(/Paid by bank transfer/)).toBeVisible();
  await captureScreen(page, 'billing-void');
});

test('empty invoice list', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await page.getByRole('tab', { name: 'Billing' }).click();
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await captureScreen(page, 'billing-empty');
});

test('payment sheet', async ({ careTeam, coordinatorApi, openApp }) => {
  await issueInvoice(coordinatorApi, careTeam.patient.id);
  const page = await openApp(careTeam.patient.email);
  await openInvoice(page);
  await expect(page.getByText('Issued on')).toBeVisible();
  await captureScreen(page, 'billing-invoice');

  const sheet = await openPaymentSheet(page);
  await sheet.getByRole('button', { name: /^Pay / }).click();
  await expect(sheet.getByText('Check the expiry date.')).toBeVisible();
  await captureScreen(page, 'billing-card-errors');

  await submitCard(sheet, CARDS.declined);
  await expect(sheet.getByText(/Your card was declined/)).toBeVisible();
  await captureScreen(page, 'billing-declined');

  await submitCard(sheet, CARDS.challenge);
  await page.getByRole('button', { name: 'Close browser' }).click();
  await expect(page.getByText('Your bank needs to check this payment')).toBeVisible();
  await captureScreen(page, 'billing-authenticating');
});

test('confirmation and receipt', async ({ careTeam, coordinatorApi, openApp, patientApi }) => {
  const invoiceId = await issueInvoice(coordinatorApi, careTeam.patient.id);
  const page = await openApp(careTeam.patient.email);
  await openInvoice(page);
  const releaseEvents = await holdPaymentEvents(patientApi, invoiceId);
  await submitCard(await openPaymentSheet(page), CARDS.success);
  await expect(page.getByText('Confirming payment')).toBeVisible();
  await captureScreen(page, 'billing-confirming');

  await releaseEvents();
  await expect(page.getByText('Payment received')).toBeVisible();
  await captureScreen(page, 'billing-receipt');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  const pdfPage = await page.context().newPage();
  await pdfPage.setViewportSize(A4_VIEWPORT);
  await pdfPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await pdfPage.screenshot({ path: `${SCREENSHOT_DIRECTORY}/billing-receipt-pdf.png` });
});

test('long invoice, offline', async ({ careTeam, coordinatorApi, openApp }) => {
  const description = 'IVF cycle with ICSI, time-lapse embryo monitoring and blastocyst culture';
  const items = [
    { description, amountMinor: 125_956_700 },
    { description: 'Package discount', amountMinor: -2_500_000 },
  ];
  await issueInvoice(coordinatorApi, careTeam.patient.id, { items, currency: 'INR' });
  const page = await openApp(careTeam.patient.email);
  await page.getByRole('tab', { name: 'Billing' }).click();
  await expect(page.getByText('Left to pay')).toBeVisible();
  await captureScreen(page, 'billing-long-list');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /INV-/ }).click();
  await expect(page.getByText('You need a connection for this.').last()).toBeVisible();
  await captureScreen(page, 'billing-long-offline');
});

test('invoice without a payment service', async ({ openApp }) => {
  const page = await openApp('sophie@anara.example', {
    beforeLoad: (page) =>
      page.route('**/clinic', async (route) => {
        const response = await route.fetch();
        const json = { ...(await response.json()), acceptsCardPayments: false };
        await route.fulfill({ response, json });
      }),
  });
  await openInvoice(page);
  await expect(page.getByText('How to pay')).toBeVisible();
  await captureScreen(page, 'billing-contact');
});

test('editor', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.coordinator.email);
  await openPatientInvoices(page, careTeam.patient.fullName);
  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByLabel('Description, line 1').fill('Frozen embryo transfer');
  await page.getByLabel('Amount, line 1').fill('2100');
  await captureScreen(page, 'billing-editor');

  await page.getByRole('button', { name: 'Add discount' }).click();
  await page.getByLabel('Amount off, line 2').fill('2500');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('The total must be more than zero.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing-editor-errors');

  await page.getByLabel('Description, line 2').fill('Package discount');
  await page.getByLabel('Amount off, line 2').fill('250');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('This is a draft')).toBeVisible();
  await captureScreen(page, 'billing-preview');

  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await captureScreen(page, 'billing-issue');
});

test('staff invoices', async ({ openApp }) => {
  const page = await openApp('coordinator@anara.example');
  await openPatientInvoices(page, 'Priya Nair');
  await expect(page.getByText('Drafts')).toBeVisible();
  await captureScreen(page, 'billing-staff-list');

  await page.getByRole('button', { name: /Follow-up consultation.*INV-/ }).click();
  await page.getByRole('button', { name: 'Cancel invoice' }).click();
  await captureScreen(page, 'billing-void-sheet');
});

test('payment exception', async ({ openApp }) => {
  const page = await openApp('coordinator@anara.example');
  await openPatientInvoices(page, 'Joanna Adeyemi');
  await page.getByRole('button', { name: /INV-/ }).click();
  await expect(page.getByText('Paid after it was cancelled')).toBeVisible();
  await captureScreen(page, 'billing-exception');
});
