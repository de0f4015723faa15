import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MessagesScreen } from '../../src/screens/messages/MessagesScreen';
import { messageOutbox } from '../../src/shared/offline/messageOutbox';
import { uploadOutbox } from '../../src/shared/offline/uploadOutbox';
import { adapters } from '../support/adapters';
import { createNetworkError, stubRoute } from '../support/api';
import { terminateApp } from '../support/app';
import { renderWithProviders } from '../support/render';
import { createDocument } from './factories';
import { pressButton, stubUpload, submitFile } from './steps';

async function attachFile() {
  stubRoute('get', '/patients/{patientId}/messages', { items: [], nextCursor: null });
  const send = stubRoute('post', '/patients/{patientId}/messages', createNetworkError());
  await renderWithProviders(<MessagesScreen />);
  await pressButton('Attach a file');
  await submitFile('Attach');
  await screen.findByRole('button', { name: 'Remove attachment' });
  return send;
}

test('sends the message with the id of the uploaded document', async () => {
  stubUpload(201, createDocument());
  const send = await attachFile();

  await pressButton('Send');

  await waitFor(() => expect(send).toHaveBeenCalled());
  expect(send.mock.calls[0]?.[0].body).toMatchObject({ body: '', attachmentId: 'document-1' });
});

test('sends a later message while an attachment is still uploading', async () => {
  jest.mocked(adapters.files.uploadFile).mockReturnValue(new Promise(() => {}));
  const send = await attachFile();
  await pressButton('Send');

  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Thank you');
  await pressButton('Send');

  await waitFor(() => expect(send.mock.calls[0]?.[0].body.body).toBe('Thank you'));
});

test('shows why the attachment was refused', async () => {
  stubUpload(415, { code: 'unsupported_file_type' });
  await attachFile();

  await pressButton('Send');

  expect(await screen.findByText(/isn’t a PDF, JPEG, PNG or HEIC/)).toBeOnTheScreen();
});

test('retries the upload from the message', async () => {
  stubUpload(409, { code: 'document_not_stored' });
  const send = await attachFile();
  await pressButton('Send');
  await screen.findByText(/isn’t available/);
  stubUpload(201, createDocument());

  await pressButton('Failed – retry');

  await waitFor(() => expect(send).toHaveBeenCalled());
});

test('deletes the upload with its unsent message', async () => {
  stubUpload(415, { code: 'unsupported_file_type' });
  await attachFile();
  await pressButton('Send');

  await pressButton('Delete unsent message');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);

  await waitFor(() => expect(adapters.files.deleteQueuedFile).toHaveBeenCalled());
  expect([...uploadOutbox.getItems(), ...messageOutbox.getItems()]).toEqual([]);
});

test('keeps the attachment of a draft after a restart', async () => {
  await attachFile();
  terminateApp();

  await renderWithProviders(<MessagesScreen />);

  expect(await screen.findByText('day 3 bloods')).toBeOnTheScreen();
});

test('deletes the file of a removed attachment', async () => {
  await attachFile();

  await pressButton('Remove attachment');

  expect(adapters.files.deleteQueuedFile).toHaveBeenCalledTimes(1);
});
