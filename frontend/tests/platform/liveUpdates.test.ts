import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import { useLiveUpdates } from '../../src/shared/hooks/useLiveUpdates';
import { signIn } from '../../src/shared/session/lifecycle';
import { setLocked } from '../../src/shared/stores/activity';
import { createSession, launchServices } from '../support/app';
import { getOpenSockets } from '../support/socket';

const RETRY_DELAY_MS = 15_000;

/** Socket.IO clears `active` when the server, not the network, ended the connection. */
function loseConnection(event: string, { isRefusal }: { isRefusal: boolean }) {
  const socket = getOpenSockets()[0]!;
  socket.active = !isRefusal;
  act(() => void socket.emit(event));
  return socket;
}

beforeEach(async () => {
  await launchServices('patient');
  renderHook(useLiveUpdates);
});

test.each(['connect_error', 'disconnect'])('a %s by the server is retried', (event) => {
  const socket = loseConnection(event, { isRefusal: true });

  jest.advanceTimersByTime(RETRY_DELAY_MS - 1);
  expect(socket.connect).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a refused handshake refetches the account, which reveals a revoked session', () => {
  queryClient.setQueryData(queryKeys.account('me'), 'account');

  loseConnection('connect_error', { isRefusal: true });

  expect(queryClient.getQueryState(queryKeys.account('me'))?.isInvalidated).toBe(true);
});

test("a network failure is left to Socket.IO's own reconnection", () => {
  const socket = loseConnection('connect_error', { isRefusal: false });

  jest.advanceTimersByTime(RETRY_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});

test('locking the app cancels the retry', () => {
  const socket = loseConnection('connect_error', { isRefusal: true });

  act(() => setLocked(true));
  jest.advanceTimersByTime(RETRY_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});

test('a renewed session replaces the socket with one that has the new token', async () => {
  await act(() => signIn({ ...createSession('patient', { token: 'renewed' }), invitedName: null }));

  expect(getOpenSockets().map((socket) => socket.auth)).toEqual([{ token: 'renewed' }]);
});
