import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecordsScreen } from '../../src/screens/records/RecordsScreen';
import { uploadOutbox } from '../../src/shared/offline/uploadOutbox';
import { adapters, device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';
import { createDocument, createPickedFile } from './factories';
import { chooseFile, pressButton, stubUpload, submitFile } from './steps';

const MAX_UPLOAD_BYTES = 26_214_400;
const DAY_MS = 24 * 60 * 60 * 1_000;

function stubDocuments(items = [createDocument()]) {
  return stubRoute('get', '/patients/{patientId}/documents', { items, nextCursor: null });
}

async function openSourceSheet() {
  stubDocuments();
  await renderWithProviders(<RecordsScreen />);
  await pressButton('Add a document');
}

test('uploads the file with its title and category, then deletes the queued copy', async () => {
  const upload = stubUpload(201, createDocument());
  await openSourceSheet();

  await submitFile('Upload');

  await waitFor(() => expect(adapters.files.deleteQueuedFile).toHaveBeenCalled());
  expect(upload.mock.calls[0]?.[0]).toMatchObject({
    headers: { Authorization: 'Bearer patient-1-token' },
    fields: { title: 'day 3 bloods', category: 'lab', patientId: 'patient-1' },
  });
});

test('shows the progress of an upload', async () => {
  jest.mocked(adapters.files.uploadFile).mockImplementation(({ onProgress }) => {
    onProgress?.(0.4);
    return new Promise(() => {});
  });
  await openSourceSheet();

  await submitFile('Upload');

  expect(await screen.findByText('Uploading · 40%')).toBeOnTheScreen();
});

test.each([
  [MAX_UPLOAD_BYTES + 1, /larger than 25 MB/],
  [0, /file is empty/],
])('refuses a file of %d bytes and deletes its copy', async (sizeBytes, expectedMessage) => {
  await openSourceSheet();

  await chooseFile(createPickedFile({ sizeBytes }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(adapters.files.deletePickedFile).toHaveBeenCalledTimes(1);
});

test('accepts a file of exactly 25 MB', async () => {
  await openSourceSheet();

  await chooseFile(createPickedFile({ sizeBytes: MAX_UPLOAD_BYTES }));

  expect(await screen.findByText('About this document')).toBeOnTheScreen();
});

test('deletes the plaintext copy when the details are discarded', async () => {
  await openSourceSheet();
  await chooseFile();
  await screen.findByText('About this document');

  await pressButton('Close');
  await pressButton('Discard');

  expect(adapters.files.deletePickedFile).toHaveBeenCalledWith(createPickedFile());
});

test('keeps the form when the file cannot be encrypted', async () => {
  jest.mocked(adapters.files.enqueueFile).mockRejectedValue(new Error('disk is full'));
  await openSourceSheet();

  await submitFile('Upload');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('day 3 bloods')).toBeOnTheScreen();
});

test.each(['Take a photo', 'Choose from photos'])(
  'links to the settings when "%s" is denied',
  async (source) => {
    jest.mocked(adapters.camera.requestPermission).mockResolvedValue('blocked');
    jest.mocked(adapters.files.pickPhoto).mockResolvedValue({ status: 'denied' });
    await openSourceSheet();

    await pressButton(source);
    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalled();
  },
);

test('names the cause when the server refuses the file', async () => {
  stubUpload(415, { code: 'unsupported_file_type' });
  await openSourceSheet();

  await submitFile('Upload');

  expect(await screen.findByText(/isn’t a PDF, JPEG, PNG or HEIC/)).toBeOnTheScreen();
});

test('sends an offline upload after a restart', async () => {
  const upload = stubUpload(201, createDocument());
  await openSourceSheet();
  act(() => device.setConnected(false));
  await submitFile('Upload');
  await screen.findByText('Will upload when you’re back online');
  terminateApp();
  await renderWithProviders(<RecordsScreen />);

  act(() => device.setConnected(true));

  await waitFor(() => expect(upload).toHaveBeenCalledTimes(1));
});

test('fails an upload after 24 hours and retries it with the same clientId', async () => {
  const upload = jest.mocked(adapters.files.uploadFile).mockRejectedValue(new Error('no network'));
  await openSourceSheet();
  await submitFile('Upload');
  await screen.findByText(/We’ll keep trying/);
  jest.setSystemTime(Date.now() + DAY_MS);
  await act(() => uploadOutbox.flush());
  expect(screen.getByText(/Not uploaded/)).toBeOnTheScreen();
  stubUpload(201, createDocument());

  await pressButton('Retry day 3 bloods');

  await waitFor(() => expect(uploadOutbox.getItems()).toEqual([]));
  expect(new Set(upload.mock.calls.map(([{ fields }]) => fields.clientId)).size).toBe(1);
});

test('filters the list by category', async () => {
  const list = stubDocuments();
  await renderWithProviders(<RecordsScreen />);

  fireEvent.press(await screen.findByRole('radio', { name: 'Scans' }));

  await waitFor(() => expect(list.mock.lastCall?.[0].query.category).toBe('scan'));
});

test('requests no thumbnail for a scan', async () => {
  stubDocuments([createDocument({ id: 'scan-1', category: 'scan' }), createDocument()]);
  const thumbnail = stubRoute('get', '/documents/{documentId}/thumbnail', { dataUri: null });

  await renderWithProviders(<RecordsScreen />);

  await waitFor(() => expect(thumbnail).toHaveBeenCalled());
  expect(thumbnail.mock.calls.map(([request]) => request.path.documentId)).toEqual(['document-1']);
});

test('removes an upload that the server marked as failed', async () => {
  stubDocuments([createDocument({ status: 'failed' })]);
  stubRoute('delete', '/documents/{documentId}', () => void stubDocuments([]));
  await renderWithProviders(<RecordsScreen />);

  await pressButton('Remove Blood test');
  await pressButton('Remove');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
