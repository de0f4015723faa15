import { act, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '../../src/shared/stores/session';
import { adapters, device } from '../support/adapters';
import { createApiError, createNetworkError, stubRoute } from '../support/api';
import { API_URL } from '../support/app';
import {
  fillField,
  openCodeEntry,
  openWelcome,
  PATIENT_TOKEN_RESPONSE,
  pressButton,
} from './steps';

test('an invalid email address is explained and not sent', async () => {
  const requestCode = stubRoute('post', '/auth/code', undefined);
  await openWelcome();

  fillField('Email address', 'name@example');
  pressButton('Email me a code');

  expect(await screen.findByText(/^Enter an email address like/)).toBeVisible();
  expect(requestCode).not.toHaveBeenCalled();
});

test('the email address is trimmed and lowercased', async () => {
  const requestCode = await openCodeEntry(' Name@Example.com');

  expect(requestCode.mock.calls[0]?.[0].body).toEqual({ email: 'name@example.com' });
});

test('a mail failure is explained and keeps the address', async () => {
  stubRoute('post', '/auth/code', createApiError(503, 'mail_unavailable'));
  await openWelcome();

  fillField('Email address', 'name@example.com');
  pressButton('Email me a code');

  expect(await screen.findByText(/^We couldn’t send the email/)).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('name@example.com');
});

test('Welcome says when the phone is offline', async () => {
  await openWelcome();

  act(() => device.setConnected(false));

  expect(screen.getByText(/^You’re offline/)).toBeVisible();
});

test('the help link opens the server’s help page', async () => {
  await openWelcome();

  pressButton('Need help signing in?');

  expect(adapters.browser.openUrl).toHaveBeenCalledWith(`${API_URL}/help`);
});

test('a pasted code with a space and a leading zero signs in', async () => {
  const verifyCode = stubRoute('post', '/auth/verify', PATIENT_TOKEN_RESPONSE);
  await openCodeEntry();

  fillField('Sign-in code', '012 345');

  await waitFor(() => expect(useSessionStore.getState().session?.role).toBe('patient'));
  expect(verifyCode.mock.calls[0]?.[0].body.code).toBe('012345');
});

test('a wrong code is explained and cleared', async () => {
  stubRoute('post', '/auth/verify', createApiError(422, 'invalid_code'));
  await openCodeEntry();

  fillField('Sign-in code', '111111');

  expect(await screen.findByText(/^That code isn’t right/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code that could not be sent stays in the field', async () => {
  stubRoute('post', '/auth/verify', createNetworkError());
  await openCodeEntry();

  fillField('Sign-in code', '123456');

  expect(await screen.findByText(/we can’t reach the clinic/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
});

test.each([
  [422, 'code_expired', 'Code expired'],
  [429, 'too_many_attempts', 'Too many attempts'],
])('after %i %s, a new code can be requested at once', async (status, code, expectedTitle) => {
  stubRoute('post', '/auth/verify', createApiError(status, code));
  const requestCode = await openCodeEntry();
  fillField('Sign-in code', '123456');
  await screen.findByText(expectedTitle);

  pressButton('Send a new code');

  expect(await screen.findByLabelText('Sign-in code')).toHaveDisplayValue('');
  expect(requestCode).toHaveBeenCalledTimes(2);
});

test('resending is offered after 30 seconds', async () => {
  await openCodeEntry();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
