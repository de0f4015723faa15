import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dateOfBirthSchema, formatDateOfBirthInput } from '../../src/screens/auth/schemas';
import { useSessionStore } from '../../src/shared/stores/session';
import { createApiError, stubRoute } from '../support/api';
import { fillField, openCodeEntry, PATIENT_TOKEN_RESPONSE, pressButton } from './steps';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London' }],
  getLocales: () => [{ regionCode: 'GB' }],
}));

async function openRegistration(invitedName: string | null = null) {
  stubRoute('post', '/auth/verify', {
    ...PATIENT_TOKEN_RESPONSE,
    token: 'registration-token',
    role: null,
    userId: null,
    invitedName,
  });
  await openCodeEntry();
  fillField('Sign-in code', '123456');
  await screen.findByLabelText('Full name');
}

async function submitRegistration(dateOfBirth = '24031990') {
  fillField('Full name', 'प्रिया');
  fillField('Date of birth', dateOfBirth);
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  await act(async () => pressButton('Create my account'));
}

test.each([
  ['24', '24'],
  ['240', '24 / 0'],
  ['24 / ', '24'],
  ['4/3/1990', '04 / 03 / 1990'],
  ['240319901', '24 / 03 / 1990'],
])('the date of birth input "%s" becomes "%s"', (text, expected) => {
  expect(formatDateOfBirthInput(text)).toBe(expected);
});

test.each([
  '',
  '24 / 03 / 90',
  '29 / 02 / 1991',
  '03 / 24 / 1990',
  '01 / 01 / 1890',
  '01 / 01 / 2999',
])('the date of birth "%s" is refused', (text) => {
  expect(dateOfBirthSchema.safeParse(text).success).toBe(false);
});

test('an adult registers with the device’s country and time zone', async () => {
  const register = stubRoute('post', '/auth/register', PATIENT_TOKEN_RESPONSE);
  await openRegistration();

  await submitRegistration();

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  expect(register.mock.calls[0]?.[0].body).toMatchObject({
    registrationToken: 'registration-token',
    fullName: 'प्रिया',
    dateOfBirth: '1990-03-24',
    country: 'GB',
    timeZone: 'Europe/London',
  });
});

test('a double tap registers once', async () => {
  const register = stubRoute('post', '/auth/register', () => new Promise(() => {}));
  await openRegistration();

  await submitRegistration();
  await act(async () => pressButton('Create my account'));

  expect(register).toHaveBeenCalledTimes(1);
});

test('a minor sees the explanation and nothing is sent', async () => {
  const register = stubRoute('post', '/auth/register', PATIENT_TOKEN_RESPONSE);
  await openRegistration();

  await submitRegistration(`0101${new Date().getFullYear() - 17}`);

  expect(await screen.findByText('Anara is for adults')).toBeVisible();
  expect(register).not.toHaveBeenCalled();
});

test('the server’s age refusal shows the same explanation', async () => {
  stubRoute('post', '/auth/register', createApiError(422, 'under_age'));
  await openRegistration();

  await submitRegistration();

  expect(await screen.findByText('Anara is for adults')).toBeVisible();
});

test('both ticks are required', async () => {
  await openRegistration();

  pressButton('Create my account');

  expect(await screen.findAllByText(/^Tick this/)).toHaveLength(2);
});

test('an invitation fills in the name', async () => {
  await openRegistration('Mei Lin');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mei Lin');
});

test('an expired registration leads back to Welcome', async () => {
  stubRoute('post', '/auth/register', createApiError(410, 'registration_expired'));
  await openRegistration();
  await submitRegistration();

  fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(await screen.findByLabelText('Email address')).toBeVisible();
});

test('going back asks before typed details are lost', async () => {
  await openRegistration();
  fillField('Full name', 'Mei');

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
