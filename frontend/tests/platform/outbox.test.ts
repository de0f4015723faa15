import { waitFor } from '@testing-library/react-native';
import { createOutbox } from '../../src/shared/offline/outbox';
import { device } from '../support/adapters';
import { createApiError, createNetworkError } from '../support/api';
import { launchServices } from '../support/app';

interface Payload {
  text: string;
  isReady?: boolean;
}

const outboxes: { unload(): void }[] = [];

function createTestOutbox(options: { version?: number; maxAgeMs?: number } = {}) {
  const send = jest.fn(async (_payload: Payload, _context: { signal: AbortSignal }) => {});
  const cleanUp = jest.fn(async (_payload: Payload) => {});
  const isReady = (payload: Payload) => payload.isReady ?? true;
  const outbox = createOutbox({ name: 'test', version: 1, send, cleanUp, isReady, ...options });
  outboxes.push(outbox);
  const getSentTexts = () => send.mock.calls.map(([payload]) => payload.text);
  return { outbox, send, cleanUp, getSentTexts };
}

async function enqueueOffline(
  outbox: ReturnType<typeof createTestOutbox>['outbox'],
  ids: string[],
) {
  device.setConnected(false);
  for (const id of ids) await outbox.enqueue(id, { text: id });
  await outbox.flush();
  device.setConnected(true);
}

beforeEach(() => launchServices('patient'));

afterEach(() => {
  outboxes.forEach((outbox) => outbox.unload());
});

test('items queued offline survive a restart and are sent once, in order', async () => {
  await enqueueOffline(createTestOutbox().outbox, ['c', 'a', 'b']);

  const { outbox, getSentTexts } = createTestOutbox();
  await outbox.load();
  await Promise.all([outbox.flush(), outbox.flush()]);
  await outbox.load();

  expect(getSentTexts()).toEqual(['c', 'a', 'b']);
  expect(outbox.getItems()).toEqual([]);
});

test('a refused item blocks nothing and is still refused after a restart', async () => {
  const { outbox, send, getSentTexts } = createTestOutbox();
  send.mockRejectedValueOnce(createApiError(422, 'validation_failed'));
  await enqueueOffline(outbox, ['a', 'b']);

  await outbox.flush();
  await outbox.load();

  expect(getSentTexts()).toEqual(['a', 'b']);
  expect(outbox.getItems()).toMatchObject([
    { id: 'a', status: 'refused', errorCode: 'validation_failed' },
  ]);
});

test('retry sends a refused item again', async () => {
  const { outbox, send } = createTestOutbox();
  send.mockRejectedValueOnce(createApiError(409, 'conflict'));
  await enqueueOffline(outbox, ['a']);
  await outbox.flush();

  await outbox.retry('a');
  await outbox.flush();

  expect(outbox.getItems()).toEqual([]);
});

test.each([
  ['a network error', createNetworkError()],
  ['a 429', createApiError(429, 'rate_limited')],
  ['a 503', createApiError(503, 'unavailable')],
])('%s pauses the queue and is retried with backoff', async (_name, error) => {
  const { outbox, send, getSentTexts } = createTestOutbox();
  send.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await enqueueOffline(outbox, ['a', 'b']);

  await outbox.flush();
  await jest.advanceTimersByTimeAsync(2_999);
  expect(getSentTexts()).toEqual(['a', 'a']);

  await jest.advanceTimersByTimeAsync(1);
  expect(getSentTexts()).toEqual(['a', 'a', 'a', 'b']);
});

test('an item older than maxAgeMs is refused instead of retried', async () => {
  const { outbox, send } = createTestOutbox({ maxAgeMs: 0 });
  send.mockRejectedValue(createNetworkError());
  await enqueueOffline(outbox, ['a']);

  await outbox.flush();

  expect(outbox.getItems()).toMatchObject([{ status: 'refused', errorCode: 'offline' }]);
});

test('an item that is replaced while it is being sent is sent again with the new payload', async () => {
  const { outbox, send, getSentTexts } = createTestOutbox();
  send.mockImplementationOnce(() => outbox.enqueue('a', { text: 'new' }));

  await outbox.enqueue('a', { text: 'old' });
  await outbox.flush();

  expect(getSentTexts()).toEqual(['old', 'new']);
});

test('an item that is not ready delays only itself', async () => {
  const { outbox, getSentTexts } = createTestOutbox();
  await outbox.enqueue('a', { text: 'a', isReady: false });
  await outbox.enqueue('b', { text: 'b' });
  await outbox.flush();

  await outbox.enqueue('a', { text: 'a', isReady: true });
  await outbox.flush();

  expect(getSentTexts()).toEqual(['b', 'a']);
});

test('discard aborts the request, cleans up and deletes the entry', async () => {
  const { outbox, send, cleanUp } = createTestOutbox();
  send.mockImplementationOnce(
    (_payload, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await outbox.enqueue('a', { text: 'a' });
  await waitFor(() => expect(send).toHaveBeenCalled());

  await outbox.discard('a');
  await outbox.flush();
  await outbox.load();

  expect(cleanUp.mock.calls).toEqual([[{ text: 'a' }]]);
  expect(outbox.getItems()).toEqual([]);
});

test('a damaged entry does not affect the others', async () => {
  const { outbox } = createTestOutbox();
  await enqueueOffline(outbox, ['a', 'b']);
  device.encryptedValues.set('outbox.test.a', '{"version":');

  await outbox.load();

  expect(outbox.getItems()).toMatchObject([{ id: 'b' }]);
});

test('entries of another format version are not loaded', async () => {
  await enqueueOffline(createTestOutbox().outbox, ['a']);

  const { outbox } = createTestOutbox({ version: 2 });
  await outbox.load();

  expect(outbox.getItems()).toEqual([]);
});
