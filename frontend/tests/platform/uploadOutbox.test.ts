import { renderHook, waitFor } from '@testing-library/react-native';
import { MissingFileError } from '../../src/shared/adapters';
import { enqueueUpload } from '../../src/shared/hooks/documents';
import { enqueueMessage, useMessageDelivery } from '../../src/shared/hooks/messages';
import { messageOutbox } from '../../src/shared/offline/messageOutbox';
import { uploadOutbox, type DocumentDraft } from '../../src/shared/offline/uploadOutbox';
import { signIn, signOut } from '../../src/shared/session/lifecycle';
import { useSessionStore } from '../../src/shared/stores/session';
import { adapters, device } from '../support/adapters';
import { createNetworkError, stubRoute } from '../support/api';
import { createSession, launchServices, terminateApp } from '../support/app';

const DRAFT: DocumentDraft = {
  title: 'Blood test',
  category: 'lab',
  file: { id: 'file-1', name: 'bloods.pdf', mimeType: 'application/pdf', sizeBytes: 2_048 },
};

const getUploadMock = () => jest.mocked(adapters.files.uploadFile);

/** Starts an upload that stays in flight until the returned function gives its status. */
async function startUpload() {
  let resolveUpload: (response: { status: number; body: string }) => void;
  getUploadMock().mockReturnValueOnce(new Promise((resolve) => (resolveUpload = resolve)));
  await enqueueUpload('patient-1', DRAFT);
  const flush = uploadOutbox.flush();
  await waitFor(() => expect(getUploadMock()).toHaveBeenCalled());
  return (status: number) => {
    resolveUpload({ status, body: '{}' });
    return flush;
  };
}

beforeEach(() => launchServices('patient'));

test('an upload whose file is missing is refused and does not block the next one', async () => {
  getUploadMock().mockRejectedValueOnce(new MissingFileError('file-1'));
  device.setConnected(false);
  await enqueueUpload('patient-1', DRAFT, 'missing');
  await enqueueUpload('patient-1', DRAFT, 'intact');

  device.setConnected(true);
  await uploadOutbox.flush();

  expect(uploadOutbox.getItems()).toMatchObject([
    { id: 'missing', status: 'refused', errorCode: 'file_missing' },
  ]);
});

test('a 401 for an upload ends the session and keeps the upload', async () => {
  const finishUpload = await startUpload();

  await finishUpload(401);

  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
  expect(uploadOutbox.getItems()).toHaveLength(1);
});

test("a late 401 for the previous user's upload does not end the next user's session", async () => {
  const finishUpload = await startUpload();
  await signOut();
  await signIn({ ...createSession('doctor'), invitedName: null });

  await finishUpload(401);

  expect(useSessionStore.getState().session?.userId).toBe('doctor-1');
});

test('a refusal that arrives after sign-out stores nothing', async () => {
  const finishUpload = await startUpload();
  await signOut();

  await finishUpload(415);

  expect([...device.encryptedValues.values()].join()).not.toContain(DRAFT.title);
});

test('a message whose upload was never stored is shown as refused after a restart', async () => {
  device.setConnected(false);
  jest.spyOn(adapters.encryptedStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await expect(enqueueMessage({ patientId: 'patient-1', body: '' }, DRAFT)).rejects.toThrow();
  terminateApp();
  await launchServices();

  const { result } = renderHook(() => useMessageDelivery(messageOutbox.getItems()[0]!));

  expect(result.current).toMatchObject({ status: 'refused', errorCode: 'file_missing' });
});

describe('a repeated upload whose document was deleted', () => {
  beforeEach(() => {
    getUploadMock().mockResolvedValue({ status: 409, body: '{"code":"record_deleted"}' });
  });

  test('leaves the queue, and its file is deleted', async () => {
    await enqueueUpload('patient-1', DRAFT);

    await uploadOutbox.flush();

    expect(uploadOutbox.getItems()).toEqual([]);
    expect(adapters.files.deleteQueuedFile).toHaveBeenCalledWith(DRAFT.file);
  });

  test('lets the text of its message be sent without the attachment', async () => {
    const send = stubRoute('post', '/patients/{patientId}/messages', createNetworkError());
    await enqueueMessage({ patientId: 'patient-1', body: 'My results' }, DRAFT);

    await uploadOutbox.flush();
    await messageOutbox.flush();

    expect(send.mock.calls[0]?.[0].body).toEqual({
      clientId: expect.any(String),
      body: 'My results',
    });
  });

  test('removes its message if that has no text', async () => {
    await enqueueMessage({ patientId: 'patient-1', body: '' }, DRAFT);

    await uploadOutbox.flush();

    expect(messageOutbox.getItems()).toEqual([]);
  });
});
