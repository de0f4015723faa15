import * as LocalAuthentication from 'expo-local-authentication';
import { biometrics } from '../../adapters/biometrics';

jest.mock('expo-local-authentication');

const native = jest.mocked(LocalAuthentication);
const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const PROMPT = { message: 'Unlock Anara', cancelLabel: 'Cancel' };

test.each([
  [false, false, 'unavailable'],
  [true, false, 'notEnrolled'],
  [true, true, 'available'],
])('hasHardware=%s and isEnrolled=%s is %s', async (hasHardware, isEnrolled, expected) => {
  native.hasHardwareAsync.mockResolvedValue(hasHardware);
  native.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getAvailability()).toBe(expected);
});

test.each([
  [[FACIAL_RECOGNITION], 'face'],
  [[FACIAL_RECOGNITION, FINGERPRINT], 'fingerprint'],
])('the sensor types %j give the kind %s', async (types, expected) => {
  native.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getKind()).toBe(expected);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
] as const)('the error %s gives the result %s', async (error, expected) => {
  native.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

test('the prompt does not offer the device passcode', async () => {
  native.authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(PROMPT)).toBe('success');
  expect(native.authenticateAsync.mock.lastCall![0]).toMatchObject({ disableDeviceFallback: true });
});
