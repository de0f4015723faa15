import { waitFor } from '@testing-library/react-native';
import { sendRequest } from '../../src/shared/api/client';
import { queryClient } from '../../src/shared/api/queryClient';
import { queryKeys } from '../../src/shared/api/queryKeys';
import { messageOutbox } from '../../src/shared/offline/messageOutbox';
import { userStorage } from '../../src/shared/offline/userStorage';
import { expireSession, signIn, signOut } from '../../src/shared/session/lifecycle';
import { getDeviceId, useSessionStore } from '../../src/shared/stores/session';
import { adapters, device } from '../support/adapters';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { createSession, launchServices, storeSession, terminateApp } from '../support/app';

const RECORD_KEY = queryKeys.patient('patient-1', 'profile');

const getSession = () => useSessionStore.getState().session;
const getStoredText = () => [...device.encryptedValues.values()].join();

function signInAs(userId: string) {
  return signIn({ ...createSession('patient', { userId, token: 'new-token' }), invitedName: null });
}

function enqueueUnsentMessage() {
  const message = { clientId: 'client-1', patientId: 'patient-1', body: 'unsent text' };
  return messageOutbox.enqueue(message.clientId, message);
}

/** Leaves a cached record and an unsent message on the device, which stays offline. */
async function launchWithUserData() {
  await launchServices('patient');
  device.setConnected(false);
  queryClient.setQueryData(RECORD_KEY, 'cached record');
  await enqueueUnsentMessage();
  await waitFor(() => expect(getStoredText()).toContain('cached record'));
}

async function receiveUnauthorized() {
  stubRoute('post', '/patients/{patientId}/messages', createApiError(401, 'unauthenticated'));
  device.setConnected(true);
  await waitFor(() => expect(getSession()).toBeNull());
  device.setConnected(false);
}

test('the session, the device id and the cache survive a restart', async () => {
  await launchWithUserData();
  const deviceId = getDeviceId();

  terminateApp();
  await launchServices();

  expect(getSession()?.userId).toBe('patient-1');
  expect(getDeviceId()).toBe(deviceId);
  expect(queryClient.getQueryData(RECORD_KEY)).toBe('cached record');
});

test('sign-out leaves nothing in memory or on disk', async () => {
  await launchWithUserData();

  await signOut();

  expect([...device.encryptedValues.keys()]).toEqual([]);
  expect(device.secureValues.has('session')).toBe(false);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(messageOutbox.getItems()).toEqual([]);
});

test('a write that arrives after sign-out is ignored', async () => {
  await launchServices('patient');
  await signOut();

  await userStorage.setItem('draft', 'late text');

  expect(getStoredText()).toBe('');
});

test('a sign-out while offline revokes the session after a restart and a reconnect', async () => {
  const revoke = stubRoute('post', '/auth/sign-out', undefined);
  await launchWithUserData();
  await signOut();
  terminateApp();
  await launchServices();

  device.setConnected(true);

  await waitFor(() => expect(device.secureValues.has('pendingRevocations')).toBe(false));
  expect(revoke).toHaveBeenCalledWith(expect.objectContaining({ token: 'patient-1-token' }));
});

test('a 401 wipes the cache', async () => {
  await launchWithUserData();

  await receiveUnauthorized();

  expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
  expect(getStoredText()).not.toContain('cached record');
});

test('after a 401 the same user gets the outbox back', async () => {
  await launchWithUserData();
  await receiveUnauthorized();

  await signInAs('patient-1');

  expect(messageOutbox.getItems()).toMatchObject([{ id: 'client-1', status: 'pending' }]);
});

test('after a 401 another user signing in wipes the outbox', async () => {
  await launchWithUserData();
  await receiveUnauthorized();

  await signInAs('patient-2');

  expect(messageOutbox.getItems()).toEqual([]);
  expect(getStoredText()).not.toContain('unsent text');
});

test('a 401 for an earlier token does not end the current session', async () => {
  stubRoute('get', '/me', createApiError(401, 'unauthenticated'));
  await launchServices('patient');

  await expect(sendRequest('get', '/me', { token: 'earlier-token' })).rejects.toThrow('401');

  expect(getSession()).not.toBeNull();
});

test('a session that expired offline wipes the cache at launch and keeps the outbox', async () => {
  await launchWithUserData();
  terminateApp();
  storeSession(createSession('patient', { expiresAt: '2020-01-01T00:00:00Z' }));

  await launchServices();

  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
  expect(getStoredText()).not.toContain('cached record');
  expect(getStoredText()).toContain('unsent text');
});

test('a session that expired in the background ends on return to the foreground', async () => {
  await launchServices('patient');
  useSessionStore.setState({
    session: createSession('patient', { expiresAt: '2020-01-01T00:00:00Z' }),
  });

  device.setAppState('active');

  expect(getSession()).toBeNull();
});

test('a keychain token that survived a reinstall is discarded', async () => {
  jest.mocked(adapters.encryptedStorage.consumeFirstLaunch).mockResolvedValue(true);

  await launchServices('patient');

  expect(getSession()).toBeNull();
  expect(device.secureValues.has('session')).toBe(false);
});

test('an item whose storage write failed survives a 401 for the same user', async () => {
  await launchServices('patient');
  device.setConnected(false);
  jest.spyOn(adapters.encryptedStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await expect(enqueueUnsentMessage()).rejects.toThrow('disk is full');
  await receiveUnauthorized();

  await signInAs('patient-1');

  expect(messageOutbox.getItems()).toMatchObject([{ id: 'client-1' }]);
});

test("the next user's token never carries the previous user's item", async () => {
  await launchWithUserData();
  await receiveUnauthorized();
  const send = stubRoute('post', '/patients/{patientId}/messages', createNetworkError());
  device.setConnected(true);

  await signInAs('patient-2');
  await messageOutbox.flush();

  expect(send).not.toHaveBeenCalled();
});

test('a sign-in that was interrupted before its wipe is completed at launch', async () => {
  await launchWithUserData();
  terminateApp();
  storeSession(createSession('patient', { userId: 'patient-2' }));

  await launchServices();

  expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
  expect(getStoredText()).not.toMatch(/cached record|unsent text/);
});

test('a sign-out that could not delete the token does not resume at the next launch', async () => {
  await launchWithUserData();
  jest.spyOn(adapters.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('keychain'));
  await expect(signOut()).rejects.toThrow('keychain');
  await waitFor(() => expect(device.secureValues.has('pendingRevocations')).toBe(true));
  terminateApp();

  await launchServices();

  expect(getSession()).toBeNull();
});

test('a 401 for the old token during a renewal keeps the new token in the keychain', async () => {
  await launchServices('patient');

  await Promise.all([signInAs('patient-1'), expireSession()]);

  expect(getSession()?.token).toBe('new-token');
  expect(device.secureValues.get('session')).toContain('new-token');
});
