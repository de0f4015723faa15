import { sendBinaryRequest, sendRequest } from '../../src/shared/api/client';
import { ApiError, getErrorMessage } from '../../src/shared/api/errors';
import { getServerTime, recordServerDate } from '../../src/shared/api/serverClock';
import { en } from '../../src/shared/i18n/en';
import { selectIsOnline, useConnectivityStore } from '../../src/shared/stores/connectivity';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { launchServices } from '../support/app';

const isOnline = () => selectIsOnline(useConnectivityStore.getState());

beforeEach(async () => {
  await launchServices('patient');
});

test('a GET is retried after a 503', async () => {
  const route = stubRoute('get', '/me', createApiError(503, 'unavailable'));

  const result = sendRequest('get', '/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await result).toMatchObject({ status: 503 });
  expect(route).toHaveBeenCalledTimes(3);
});

test('a POST is not retried after a network error', async () => {
  const route = stubRoute('post', '/auth/sign-out', createNetworkError());

  await expect(sendRequest('post', '/auth/sign-out')).rejects.toMatchObject({ code: 'offline' });

  expect(route).toHaveBeenCalledTimes(1);
});

test('a path parameter cannot change the route', async () => {
  const route = stubRoute('get', '/patients/{patientId}', createApiError(403, 'no_access'));

  await expect(
    sendRequest('get', '/patients/{patientId}', { path: { patientId: '../me?$&' } }),
  ).rejects.toThrow('403');

  expect(route.mock.calls[0]?.[0].path).toEqual({ patientId: '..%2Fme%3F%24%26' });
});

test('the error of a binary request keeps its code', async () => {
  stubRoute('get', '/me', createApiError(403, 'no_access'));

  await expect(sendBinaryRequest('get', '/me')).rejects.toMatchObject({ code: 'no_access' });
});

test('a 413 from a proxy gets the code for an oversized request', () => {
  expect(ApiError.fromText(413, '<html>Too large</html>').code).toBe('request_too_large');
});

test('a code without wording gets the general message', () => {
  expect(getErrorMessage(createApiError(400, 'constructor'))).toBe(en.errors.unknown);
});

test('a slow GET reports offline until the health check answers', async () => {
  stubRoute('get', '/me', () => new Promise(() => {}));
  stubRoute('get', '/health', createNetworkError());

  void sendRequest('get', '/me');
  await jest.advanceTimersByTimeAsync(9_000);
  expect(isOnline()).toBe(false);

  stubRoute('get', '/health', undefined);
  await jest.advanceTimersByTimeAsync(4_000);
  expect(isOnline()).toBe(true);
});

test('the server time follows the Date header', () => {
  jest.setSystemTime(Date.parse('2027-01-10T09:00:00Z'));

  recordServerDate('Sun, 10 Jan 2027 10:00:00 GMT');
  recordServerDate(undefined);

  expect(getServerTime()).toBe(Date.parse('2027-01-10T10:00:00Z'));
});
