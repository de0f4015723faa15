import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacyAdapter } from '../src/shared/adapters';

const APP_SWITCHER_KEY = 'app-switcher';
const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyAdapter = {
  preventCapture: (key) => ScreenCapture.preventScreenCaptureAsync(key),
  allowCapture: (key) => ScreenCapture.allowScreenCaptureAsync(key),

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the recents preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync(APP_SWITCHER_KEY)
      : ScreenCapture.allowScreenCaptureAsync(APP_SWITCHER_KEY);
  },
};
