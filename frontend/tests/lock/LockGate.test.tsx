import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { biometrics as nativeBiometrics } from '../../adapters/biometrics';
import { AppProviders } from '../../src/app/AppProviders';
import { BottomSheet } from '../../src/components/BottomSheet';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { Text } from '../../src/components/Text';
import { LockGate } from '../../src/screens/lock/LockGate';
import { LockToggle } from '../../src/screens/lock/LockToggle';
import type { AppState } from '../../src/shared/adapters';
import { expireSession, signIn, signOut } from '../../src/shared/session/lifecycle';
import { useSessionStore } from '../../src/shared/stores/session';
import { EMAIL, stubCurrentPatient } from '../settings/support';
import { adapters, device } from '../support/adapters';
import { stubRoute } from '../support/api';
import { createSession, launchServices } from '../support/app';

jest.mock('expo-local-authentication');

const native = jest.mocked(LocalAuthentication);
const LOCK_TITLE = 'Anara is locked';
const LOCK_OWNER_KEY = 'biometricLockOwner';
const MINUTE_MS = 60_000;

function setPromptResult(error?: LocalAuthentication.LocalAuthenticationError) {
  native.authenticateAsync.mockResolvedValue(error ? { success: false, error } : { success: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  native.hasHardwareAsync.mockResolvedValue(true);
  native.isEnrolledAsync.mockResolvedValue(true);
  native.supportedAuthenticationTypesAsync.mockResolvedValue([
    LocalAuthentication.AuthenticationType.FINGERPRINT,
  ]);
  setPromptResult();
  adapters.biometrics = nativeBiometrics;
});

async function launchApp(content: ReactElement = <Text>Record</Text>, lockOwnerId?: string) {
  if (lockOwnerId) device.secureValues.set(LOCK_OWNER_KEY, lockOwnerId);
  await launchServices('patient');
  render(
    <AppProviders adapters={adapters}>
      <LockGate>
        <OverlayProvider>{content}</OverlayProvider>
      </LockGate>
    </AppProviders>,
  );
  await act(async () => {});
}

async function launchLockedApp(content?: ReactElement) {
  setPromptResult('user_cancel');
  await launchApp(content, 'patient-1');
  await screen.findByText(LOCK_TITLE);
}

/** Passes the prompt of the cold start. Later prompts are cancelled, so a lock stays visible. */
async function launchUnlockedApp(content?: ReactElement) {
  await launchApp(content, 'patient-1');
  await waitFor(() => expect(native.authenticateAsync).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
  setPromptResult('user_cancel');
}

async function leaveApp(state: AppState, wallMinutes: number, monotonicMinutes = wallMinutes) {
  await act(async () => device.setAppState(state));
  jest.setSystemTime(Date.now() + wallMinutes * MINUTE_MS);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + monotonicMinutes * MINUTE_MS);
  await act(async () => device.setAppState('active'));
}

async function enterEmailedCode(userId: string) {
  const session = createSession('patient', { token: 'renewed-token', userId });
  stubCurrentPatient();
  const requestCode = stubRoute('post', '/auth/code', undefined);
  stubRoute('post', '/auth/verify', { ...session, invitedName: null });
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '012345');
  return requestCode;
}

test('acceptance 11: 6 minutes in the background lock the app, and a failed check offers the code', async () => {
  await launchUnlockedApp();
  setPromptResult('authentication_failed');

  await leaveApp('background', 6);

  expect(await screen.findByText(/We couldn’t confirm it was you/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled();
  expect(screen.queryByText('Record')).toBeNull();
});

test.each([
  ['4 minutes pass', 4, 4, false],
  ['the phone sleeps, which stops the monotonic clock', 6, 0, true],
  ['the wall clock is set back to hide 6 minutes', 1, 6, true],
  ['the wall clock is set into the past', -1, 0, true],
])('when %s in the background', async (_, wallMinutes, monotonicMinutes, isLocked) => {
  await launchUnlockedApp();

  await leaveApp('background', wallMinutes, monotonicMinutes);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

test('active, inactive, active does not lock', async () => {
  await launchUnlockedApp();

  await leaveApp('inactive', 6);

  expect(screen.getByText('Record')).toBeOnTheScreen();
});

test('active, inactive, active does not prompt again', async () => {
  await launchLockedApp();
  await waitFor(() => expect(native.authenticateAsync).toHaveBeenCalledTimes(1));

  await leaveApp('inactive', 0);

  expect(native.authenticateAsync).toHaveBeenCalledTimes(1);
});

test.each([undefined, 'another-user'])('a lock owner of %s never locks', async (lockOwnerId) => {
  await launchApp(undefined, lockOwnerId);

  await leaveApp('background', 6);

  expect(screen.getByText('Record')).toBeOnTheScreen();
});

test('an open sheet is hidden from sight and from screen readers', async () => {
  await launchLockedApp(
    <BottomSheet visible title="Result" onClose={() => {}}>
      <Text>AMH</Text>
    </BottomSheet>,
  );

  expect(screen.queryByText('AMH')).toBeNull();
  expect(screen.getByText('AMH', { includeHiddenElements: true })).not.toBeVisible();
});

test('unlocking keeps typed text', async () => {
  await launchUnlockedApp(<TextInput aria-label="Notes" />);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Half a sentence');
  await leaveApp('background', 6);
  setPromptResult();

  fireEvent.press(await screen.findByRole('button', { name: 'Unlock', busy: false }));

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a sentence');
});

test('losing enrolment leaves the lock on, with the code as the way in', async () => {
  native.isEnrolledAsync.mockResolvedValue(false);

  await launchLockedApp();

  expect(await screen.findByText(/aren’t available on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
});

test('a code sent to the session’s own address unlocks', async () => {
  await launchLockedApp();

  const requestCode = await enterEmailedCode('patient-1');

  expect(await screen.findByText('Record')).toBeOnTheScreen();
  expect(requestCode.mock.lastCall?.[0].body).toEqual({ email: EMAIL });
});

test('a code that verifies as another user ends the session', async () => {
  await launchLockedApp();

  await enterEmailedCode('another-user');

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

test('SOS opens while locked', async () => {
  await launchLockedApp();

  fireEvent.press(screen.getByRole('button', { name: /SOS/ }));

  expect(await screen.findByRole('button', { name: /Call 999/ })).toBeOnTheScreen();
});

test.each([
  ['signing out', signOut, false],
  ['an expired session', expireSession, true],
])('after %s the same user signs in again', async (_, endSession, isStillEnabled) => {
  await launchUnlockedApp();
  await act(endSession);
  await act(() => signIn({ ...createSession('patient'), invitedName: null }));

  await leaveApp('background', 6);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isStillEnabled);
});

test.each(['inactive', 'background'] as const)(
  'the cover hides an app that is %s',
  async (state) => {
    await launchApp();

    await act(async () => device.setAppState(state));

    expect(screen.getByTestId('privacy-cover', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test('screen capture is blocked until sign-out', async () => {
  const { preventCapture, allowCapture, setAppSwitcherProtection } = adapters.screenPrivacy;
  await launchApp();
  expect(preventCapture).toHaveBeenCalledTimes(1);
  expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(true);

  await act(signOut);

  expect(allowCapture).toHaveBeenCalledTimes(1);
  expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});

describe('the toggle', () => {
  test('turns the lock on after a successful prompt', async () => {
    await launchApp(<LockToggle />);

    fireEvent.press(screen.getByRole('switch', { name: 'Unlock with your fingerprint' }));

    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
    expect(device.secureValues.get(LOCK_OWNER_KEY)).toBe('patient-1');
  });

  test('stays off after a failed prompt', async () => {
    setPromptResult('lockout');
    await launchApp(<LockToggle />);

    fireEvent.press(screen.getByRole('switch'));

    expect(await screen.findByText(/the lock is still off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('turns the lock off', async () => {
    await launchUnlockedApp(<LockToggle />);

    fireEvent.press(screen.getByRole('switch'));

    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
    expect(device.secureValues.has(LOCK_OWNER_KEY)).toBe(false);
  });

  test.each([
    ['hasHardwareAsync', /no face or fingerprint sensor/],
    ['isEnrolledAsync', /Set up a face or fingerprint/],
  ] as const)('is disabled with the reason when %s is false', async (check, reason) => {
    native[check].mockResolvedValue(false);

    await launchApp(<LockToggle />);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
  });
});
