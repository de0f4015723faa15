import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { components } from '../frontend/src/shared/api/schema';
import { getDeviceLog, restartApp } from './support/device';
import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { openInboxThread, openMessagesTab, sendMessage } from './support/messageSteps';
import {
  attachFile,
  chooseDate,
  chooseFile,
  createPdf,
  createPdfFile,
  getButton,
  openPatientRecords,
  openRecords,
  postDocument,
  postResult,
  uploadThroughUi,
} from './support/recordSteps';

const DELIVERY_TIMEOUT_MS = 5_000;

async function getPageWidth(page: Page): Promise<number> {
  return Math.round((await page.getByTestId('document-page').boundingBox())?.width ?? 0);
}

test('acceptance 6: a message with a PDF reaches the doctor within 5 seconds and is audited', async ({
  careTeam: { patient, doctor },
  openApp,
  patientApi,
}) => {
  const doctorPage = await openApp(doctor.email);
  await openInboxThread(doctorPage, patient.fullName);
  const patientPage = await openApp(patient.email);
  await openMessagesTab(patientPage);
  await attachFile(patientPage);

  await sendMessage(patientPage, 'Here is my report.');

  const attachment = getButton(doctorPage, 'Open attachment Day 3 blood test');
  await expect(attachment).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect(getVisibleText(doctorPage, 'Here is my report.')).toBeVisible();
  await attachment.click();
  await expect(doctorPage.getByRole('img', { name: 'page 1 of 1' })).toBeVisible();
  const history = await (await patientApi.get('/me/access-history')).json();
  const audited = (history as components['schemas']['AccessGroupPage']).items.flatMap((group) =>
    group.activities.map(({ action, resource }) => `${group.actorKind} ${action} ${resource}`),
  );
  expect(audited).toEqual(
    expect.arrayContaining([
      'self create document',
      'self create message',
      'doctor read message',
      'doctor read document',
    ]),
  );
});

test('acceptance 8: a 30 MB upload is rejected with the size limit and nothing is stored', async ({
  careTeam: { patient },
  openApp,
  patientApi,
}) => {
  const file = createPdfFile('Scan.pdf', Buffer.concat([createPdf()], 30 * 1024 * 1024));
  const page = await openApp(patient.email);
  await openRecords(page);
  await getButton(page, 'Add a document').first().click();

  await chooseFile(page, file);

  await expect(page.getByText('This file is larger than 25 MB. Try a smaller one.')).toBeVisible();
  const multipart = { file, title: 'Scan', category: 'scan', clientId: 'oversized' };
  expect((await patientApi.post('/documents', { multipart })).status()).toBe(413);
  const response = await patientApi.get(`/patients/${patient.id}/documents`);
  expect((await response.json()).items).toEqual([]);
});

test('an offline upload survives a restart and is stored after reconnecting', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openRecords(page);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.context().setOffline(true);
  await uploadThroughUi(page);
  await expect(page.getByText(/^Will upload/)).toBeVisible();
  await restartApp(page);
  await openRecords(page);

  await page.context().setOffline(false);

  await expect(getButton(page, /^Day 3 blood test/)).toBeVisible();
});

test('a retaken photo is uploaded and shown', async ({ careTeam, openApp }) => {
  const page = await openApp(careTeam.patient.email);
  await openRecords(page);
  await getButton(page, 'Add a document').first().click();
  for (const name of ['Take a photo', 'Take photo', 'Retake', 'Take photo', 'Use photo']) {
    await getButton(page, name).click();
  }
  await page.getByRole('textbox', { name: 'Title' }).fill('Lab sheet');
  await page.getByRole('radio', { name: 'Report', exact: true }).click();
  await getButton(page, 'Upload').click();

  await getButton(page, /^Lab sheet/).click();

  await expect(page.getByRole('img', { name: 'Lab sheet, page 1 of 1' })).toBeVisible();
});

test.describe('the viewer', () => {
  const pdf = createPdf(40);
  let page: Page;

  test.beforeEach(async ({ careTeam, openApp, patientApi }) => {
    await postDocument(patientApi, 'Full history', pdf);
    page = await openApp(careTeam.patient.email);
    await openRecords(page);
    await getButton(page, /^Full history/).click();
    await expect(page.getByRole('img', { name: 'page 1 of 40' })).toBeVisible();
  });

  test('turns the page on a swipe', async () => {
    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByRole('img', { name: 'page 2 of 40' })).toBeVisible();
  });

  test('zooms in and out on a double tap', async () => {
    const fittedWidth = await getPageWidth(page);

    await page.mouse.dblclick(120, 240);
    await expect.poll(() => getPageWidth(page)).toBeGreaterThan(fittedWidth * 2);
    await page.mouse.dblclick(120, 240);

    await expect.poll(() => getPageWidth(page)).toBe(fittedWidth);
  });

  test('shares the original bytes', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share the original').click(),
    ]);

    expect(await readFile(await download.path())).toEqual(pdf);
    expect((await getDeviceLog(page)).sharedFiles[0]?.fileName).toBe('report.pdf');
  });

  test('deletes the document', async () => {
    for (const name of ['Edit document', 'Delete document', 'Delete']) {
      await getButton(page, name).click();
    }

    await expect(page.getByText('No documents yet')).toBeVisible();
  });
});

test('AMH <0.01 ng/mL shows as <0.07 pmol/L in the table and the chart', async ({
  careTeam,
  openApp,
}) => {
  const page = await openApp(careTeam.patient.email);
  await openRecords(page, 'Hormones');
  await getButton(page, 'Add a result').first().click();
  await page.getByRole('textbox', { name: 'Value' }).fill('0,01');
  await page.getByRole('radio', { name: 'ng/mL' }).click();
  await page.getByRole('radio', { name: 'Less than' }).click();
  await chooseDate(page, 'Date of the test', '2026-07-03');
  await getButton(page, 'Save').click();

  await page.getByRole('tab', { name: 'pmol/L' }).click();

  await expect(getButton(page, /^<0\.07 pmol\/L.*Patient-entered/)).toBeVisible();
  await expect(page.getByTestId('hormone-chart').getByText('<0.07')).toBeVisible();
});

test('the patient sees the doctor verify a result', async ({ careTeam, openApp, patientApi }) => {
  await postResult(patientApi, careTeam.patient.id);
  const patientPage = await openApp(careTeam.patient.email);
  await openRecords(patientPage, 'Hormones');
  await expect(patientPage.getByText('Patient-entered')).toBeVisible();
  const doctorPage = await openApp(careTeam.doctor.email);
  await openPatientRecords(doctorPage, careTeam.patient.fullName, 'Hormones');

  await getButton(doctorPage, /^15\.7 pmol/).click();
  await getButton(doctorPage, 'Verify').click();

  await expect(getButton(patientPage, /^15\.7 pmol\/L.*Verified/)).toBeVisible();
});

test('the patient sees a cycle that the doctor adds', async ({ careTeam, openApp }) => {
  const doctorPage = await openApp(careTeam.doctor.email);
  await openPatientRecords(doctorPage, careTeam.patient.fullName, 'Cycles');
  await getButton(doctorPage, 'Add a cycle').first().click();
  await getButton(doctorPage, /^Treatment/).click();
  await doctorPage.getByRole('radio', { name: 'Egg freezing' }).click();
  await chooseDate(doctorPage, 'Start date', '2030-03-04');
  await getButton(doctorPage, 'Save').click();

  const patientPage = await openApp(careTeam.patient.email);
  await openRecords(patientPage, 'Cycles');

  await expect(patientPage.getByText('Planned for 4 Mar 2030')).toBeVisible();
});

test('a double tap widens a very tall page to the screen', async ({
  careTeam,
  openApp,
  patientApi,
}) => {
  await postDocument(patientApi, 'Lab portal', createPdf(1, { width: 1080, height: 12_000 }));
  const page = await openApp(careTeam.patient.email);
  await openRecords(page);
  await getButton(page, /^Lab portal/).click();

  await page.getByTestId('document-page').dblclick({ force: true });

  await expect.poll(() => getPageWidth(page)).toBe(page.viewportSize()?.width);
});
