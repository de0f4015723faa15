import { version } from '@anara/frontend/package.json';
import type { NativeAdapters } from '@anara/frontend/src/shared/adapters';
import { browser } from './browser';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import {
  appState,
  consumeLaunchSetting,
  createPermissionAdapter,
  deviceLog,
  linkEvents,
  notificationEvents,
  previewDevice,
  settingsEvents,
} from './previewDevice';
import { encryptedStorage, secureStorage } from './storage';

async function logOpenedUrl(url: string): Promise<void> {
  deviceLog.openedUrls.push(url);
}

/**
 * Follows the browser's events, which Playwright's `setOffline` fires. `navigator.onLine` is also
 * false on a machine with only a loopback interface, so a request decides the first value.
 */
function subscribeToConnectivity(apiUrl: string, listener: (isOnline: boolean) => void) {
  const subscription = new AbortController();
  const { signal } = subscription;
  window.addEventListener('online', () => listener(true), { signal });
  window.addEventListener('offline', () => listener(false), { signal });
  const isReachable = navigator.onLine
    ? Promise.resolve(true)
    : fetch(`${apiUrl}/health`).then(
        (response) => response.ok,
        () => false,
      );
  void isReachable.then((isOnline) => signal.aborted || listener(isOnline));
  return () => subscription.abort();
}

export function createPreviewAdapters(apiUrl: string): NativeAdapters {
  const initialUrl = consumeLaunchSetting('initialUrl');
  return {
    secureStorage,
    encryptedStorage,
    files,
    browser,
    appState,
    DateTimePicker,
    camera: { ...createPermissionAdapter('cameraPermission'), CameraView },
    calendar: { addEvent: async (event) => void deviceLog.calendarEvents.push(event) },
    biometrics: {
      getAvailability: async () => previewDevice.getSettings().biometricAvailability,
      getKind: async () => 'face',
      async authenticate() {
        deviceLog.biometricPromptCount += 1;
        const { biometricAvailability, biometricResult } = previewDevice.getSettings();
        return biometricAvailability === 'available' ? biometricResult : 'failed';
      },
    },
    screenPrivacy: {
      async preventCapture(key) {
        deviceLog.screenCaptureKeys.push(key);
      },
      async allowCapture(key) {
        deviceLog.screenCaptureKeys = deviceLog.screenCaptureKeys.filter((item) => item !== key);
      },
      async setAppSwitcherProtection(isEnabled) {
        deviceLog.isAppSwitcherProtected = isEnabled;
      },
    },
    notifications: {
      ...createPermissionAdapter('notificationPermission'),
      getDeviceToken: async () => previewDevice.getSettings().deviceToken,
      subscribeToDeviceToken: (listener) =>
        settingsEvents.subscribe(({ deviceToken }) => deviceToken && listener(deviceToken)),
      consumeInitialResponse: async () => consumeLaunchSetting('initialNotification'),
      subscribeToResponses: notificationEvents.subscribe,
      // The preview has no notification tray.
      dismissAll: async () => {},
    },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribeToUrls: linkEvents.subscribe,
    },
    system: {
      openSettings: () => logOpenedUrl('app-settings:'),
      callPhoneNumber: (phoneNumber) => logOpenedUrl(`tel:${phoneNumber}`),
      openExternalUrl: logOpenedUrl,
    },
    connectivity: { subscribe: (listener) => subscribeToConnectivity(apiUrl, listener) },
    device: {
      name: 'Browser preview',
      appVersion: version,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
