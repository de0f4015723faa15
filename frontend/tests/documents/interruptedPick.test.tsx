import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PatientRecordsScreen } from '../../src/screens/records/PatientRecordsScreen';
import type { PickResult } from '../../src/shared/adapters';
import { adapters } from '../support/adapters';
import { terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';
import { renderApp } from '../support/renderApp';
import { createDocument, createPickedFile } from './factories';
import { pressButton, stubUpload } from './steps';

const PHOTO = createPickedFile({ name: 'IMG_0412.jpg', mimeType: 'image/jpeg' });

/** A doctor opens the photo picker for `patient-2`, and the app restarts with `file` pending. */
async function restartAfterPick(pickResult: Promise<PickResult>, file = PHOTO) {
  jest.mocked(adapters.files.pickPhoto).mockReturnValue(pickResult);
  jest.mocked(adapters.files.consumePendingPhoto).mockResolvedValue({ status: 'picked', file });
  const params = { patientId: 'patient-2' };
  await renderWithProviders(<PatientRecordsScreen />, { role: 'doctor', params });
  await pressButton('Add a document');
  await pressButton('Choose from photos');
  await cleanupAsync();
  terminateApp();
  await renderApp('doctor');
}

test('a photo whose pick was interrupted is uploaded for the same patient', async () => {
  const upload = stubUpload(201, createDocument());
  await restartAfterPick(new Promise(() => {}));

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Scan');
  fireEvent.press(screen.getByRole('radio', { name: 'Scan' }));
  await pressButton('Upload to Records');

  await waitFor(() => expect(upload).toHaveBeenCalled());
  expect(upload.mock.calls[0]?.[0].fields).toMatchObject({ patientId: 'patient-2', title: 'Scan' });
});

test('a recovered photo that is too large is refused and deleted', async () => {
  const file = { ...PHOTO, sizeBytes: 30_000_000 };

  await restartAfterPick(new Promise(() => {}), file);

  expect(await screen.findByText(/larger than 25/)).toBeOnTheScreen();
  expect(adapters.files.deletePickedFile).toHaveBeenCalledWith(file);
});

test('a pick that finished is not recovered', async () => {
  await restartAfterPick(Promise.resolve({ status: 'cancelled' }));

  await screen.findByRole('tab', { name: /Inbox/ });

  expect(adapters.files.consumePendingPhoto).not.toHaveBeenCalled();
});
