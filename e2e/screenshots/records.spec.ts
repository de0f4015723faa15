import { randomUUID } from 'node:crypto';
import { openLink } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openInboxThread, openMessagesTab } from '../support/messageSteps';
import {
  attachFile,
  chooseFile,
  createPdf,
  createPdfFile,
  getButton,
  openPatientRecords,
  openRecords,
  postDocument,
  postResult,
  uploadThroughUi,
} from '../support/recordSteps';
import { captureScreen } from '../support/screenshots';

const PATIENT = 'patient@anara.example';

test('documents and the viewer', async ({ openApp }) => {
  const page = await openApp(PATIENT);
  await openRecords(page);
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(3);
  await captureScreen(page, 'documents');

  await getButton(page, /^Treatment plan/).click();
  await expect(page.getByRole('img', { name: 'page 1 of 3' })).toBeVisible();
  await captureScreen(page, 'document-viewer');
  await getButton(page, 'Back').click();

  await getButton(page, /^Thyroid profile/).click();
  await page.getByLabel('PDF password').fill('wrong');
  await getButton(page, 'Open').click();
  await expect(page.getByText('That password didn’t open')).toBeVisible();
  await captureScreen(page, 'document-password');
  await getButton(page, 'Edit document').click();
  await captureScreen(page, 'document-edit');
});

test('adding a document', async ({ openApp, careTeam }) => {
  const page = await openApp(careTeam.patient.email, { device: { photoPermission: 'blocked' } });
  await openRecords(page);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'documents-empty');

  await getButton(page, 'Add a document').first().click();
  await getButton(page, 'Choose from photos').click();
  await captureScreen(page, 'document-source-denied');
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureScreen(page, 'document-camera');
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'document-details');
});

test('uploads that wait or fail', async ({ openApp, careTeam, patientApi }) => {
  const longTitle = 'Hysterosalpingogram report from the imaging centre, with the addendum';
  await postDocument(patientApi, longTitle, createPdf().subarray(0, 40));
  const page = await openApp(careTeam.patient.email);
  await openRecords(page);
  await getButton(page, /^Hysterosalpingogram/).click();
  await expect(page.getByText('The file is damaged')).toBeVisible();
  await captureScreen(page, 'document-damaged');
  await getButton(page, 'Back').click();

  await uploadThroughUi(page, createPdfFile('Notes.pdf', Buffer.from('text')));
  await expect(page.getByText('Not uploaded')).toBeVisible();
  await page.context().setOffline(true);
  await uploadThroughUi(page);
  await captureScreen(page, 'documents-queue');
});

test('attachments', async ({ openApp, careTeam }) => {
  const page = await openApp(careTeam.patient.email);
  await openMessagesTab(page);
  await attachFile(page);
  await getButton(page, 'Send').click();
  await expect(getButton(page, /^Sent at/)).toBeVisible();
  await attachFile(page, createPdfFile('Semen analysis.pdf'));
  await captureScreen(page, 'attachment-draft');

  await getButton(page, 'Remove attachment').click();
  await getButton(page, 'Attach a file').click();
  await chooseFile(page, createPdfFile('Scan.pdf', Buffer.alloc(26 * 1024 * 1024)));
  await captureScreen(page, 'attachment-too-large');

  const doctorPage = await openApp(careTeam.doctor.email);
  await openInboxThread(doctorPage, careTeam.patient.fullName);
  await expect(doctorPage.getByText(/^PDF · /)).toBeVisible();
  await captureScreen(doctorPage, 'attachment-received');
});

test('hormones and cycles', async ({ openApp }) => {
  const page = await openApp(PATIENT);
  await openRecords(page, 'Cycles');
  await expect(page.getByText('Before this clinic')).toBeVisible();
  await captureScreen(page, 'cycles');

  await page.getByRole('tab', { name: 'Hormones' }).click();
  await expect(page.getByText('Patient-entered')).toBeVisible();
  await captureScreen(page, 'hormones');
  await getButton(page, /^15.7 pmol/).click();
  await expect(page.getByText('Equal to')).toBeVisible();
  await captureScreen(page, 'hormone-result');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add a result').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'hormone-form');
});

test('records for the doctor', async ({ openApp, careTeam, patientApi, doctorApi }) => {
  const { patient, doctor } = careTeam;
  const { id: documentId } = await postDocument(patientApi, 'Day 3 blood test');
  await postResult(patientApi, patient.id, { documentId });
  const data = { type: 'FET', status: 'in_progress', startDate: '2027-01-04', notes: 'On track.' };
  await doctorApi.put(`/patients/${patient.id}/cycles/${randomUUID()}`, { data });
  const page = await openApp(doctor.email);
  await openPatientRecords(page, patient.fullName, 'Cycles');
  await captureScreen(page, 'staff-cycles');
  await getButton(page, /^Frozen embryo transfer/).click();
  await captureScreen(page, 'staff-cycle-form');
  await getButton(page, 'Close').click();

  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureScreen(page, 'staff-documents');
  await page.getByRole('tab', { name: 'Hormones' }).click();
  await getButton(page, /^15.7 pmol/).click();
  await captureScreen(page, 'staff-result');
  await getButton(page, 'Remove result').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('This is the LH value.');
  await captureScreen(page, 'staff-result-removal');
});

test('a record of another doctor’s patient', async ({ openApp, careTeam, patientApi }) => {
  const result = await postResult(patientApi, careTeam.patient.id);
  const page = await openApp('other-doctor@anara.example');
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
  await openLink(page, `anara://hormone_result/${result.id}`);
  await expect(page.getByText('No access')).toBeVisible();
  await captureScreen(page, 'staff-result-no-access');
});

test('charts of 0, 1 and 100 values', async ({ openApp, careTeam, doctorApi }) => {
  const { patient } = careTeam;
  await postResult(doctorApi, patient.id, { comparator: '<', value: '0.01', unit: 'ng/mL' });
  for (let index = 0; index < 100; index += 1) {
    const takenOn = new Date(Date.UTC(2022, 0, index * 16)).toISOString().slice(0, 10);
    const value = (7 + 2 * Math.sin(index / 3)).toFixed(1);
    await postResult(doctorApi, patient.id, { marker: 'FSH', unit: 'IU/L', value, takenOn });
  }
  const page = await openApp(patient.email);
  await openRecords(page, 'Hormones');
  await page.getByRole('tab', { name: 'pmol/L' }).click();
  await captureScreen(page, 'hormones-one');
  await page.getByRole('radio', { name: 'FSH' }).click();
  await captureScreen(page, 'hormones-hundred');
  await page.getByRole('radio', { name: 'AFC' }).click();
  await captureScreen(page, 'hormones-empty');
});
