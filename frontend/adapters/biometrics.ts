import * as LocalAuthentication from 'expo-local-authentication';
import type { BiometricsAdapter } from '../src/shared/adapters';

const CANCELLATION_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  'app_cancel',
  'system_cancel',
  'user_cancel',
];

export const biometrics: BiometricsAdapter = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'unavailable';
    return (await LocalAuthentication.isEnrolledAsync()) ? 'available' : 'notEnrolled';
  },

  // Android phones with both sensors normally prompt for the fingerprint.
  async getKind() {
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
    const hasOnlyFace = types.includes(FACIAL_RECOGNITION) && !types.includes(FINGERPRINT);
    return hasOnlyFace ? 'face' : 'fingerprint';
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: '',
    });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
