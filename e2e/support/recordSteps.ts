/** The steps and sample files of the records screens. */
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { pickFile } from './device';
import { openPatientView } from './intakeSteps';

/** A PDF of one line a page. PDF readers rebuild the cross-reference table that it omits. */
export function createPdf(pageCount = 1, { width, height } = { width: 595, height: 842 }): Buffer {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  const font = '<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pageCount}/Kids[${pageNumbers.map((n) => `${n * 2 + 1} 0 R`).join(' ')}]>>`,
    ...pageNumbers.flatMap((n) => {
      const content = `BT /F 32 Tf 60 740 Td (Blood test, page ${n}) Tj ET`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Resources${font}/Contents ${n * 2 + 2} 0 R>>`,
        `<</Length ${content.length}>>stream\n${content}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer<</Root 1 0 R>>\n%%EOF`);
}

export function createPdfFile(name = 'Day 3 blood test.pdf', buffer = createPdf()) {
  return { name, mimeType: 'application/pdf', buffer };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openRecords(page: Page, segment = 'Documents'): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('tab', { name: segment }).click();
}

export async function openPatientRecords(page: Page, patientName: string, segment: string) {
  await openPatientView(page, patientName);
  await getButton(page, /^Documents/).click();
  await page.getByRole('tab', { name: segment }).click();
}

/** Picks `file` in the open source sheet. */
export function chooseFile(page: Page, file = createPdfFile()): Promise<void> {
  return pickFile(getButton(page, 'Choose a file'), file);
}

export async function uploadThroughUi(page: Page, file = createPdfFile()): Promise<void> {
  await getButton(page, 'Add a document').first().click();
  await chooseFile(page, file);
  await page.getByRole('radio', { name: 'Lab result', exact: true }).click();
  await getButton(page, 'Upload').click();
}

export async function attachFile(page: Page, file = createPdfFile()): Promise<void> {
  await getButton(page, 'Attach a file').click();
  await chooseFile(page, file);
  await page.getByRole('radio', { name: 'Lab result' }).click();
  await getButton(page, 'Attach').click();
}

export async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
}

export async function postDocument(api: APIRequestContext, title: string, buffer = createPdf()) {
  const file = createPdfFile('report.pdf', buffer);
  const multipart = { file, title, category: 'lab', clientId: randomUUID() };
  const response = await api.post('/documents', { multipart });
  await expect(response).toBeOK();
  return (await response.json()) as { id: string };
}

export async function postResult(api: APIRequestContext, patientId: string, fields: object = {}) {
  const defaults = { marker: 'AMH', value: '15.7', unit: 'pmol/L', takenOn: '2026-07-03' };
  const data = { id: randomUUID(), ...defaults, ...fields };
  await expect(await api.post(`/patients/${patientId}/hormone-results`, { data })).toBeOK();
  return data;
}
