/** The state of the simulated phone, which the stand-in adapters read and Playwright controls. */
import type {
  AppState,
  AppStateAdapter,
  NotificationData,
  PermissionAdapter,
} from '@anara/frontend/src/shared/adapters';
import { STORAGE_KEYS, type DeviceLog, type DeviceSettings, type PreviewDevice } from '../protocol';
import { setFontScale } from './fontScale';

const DEFAULT_SETTINGS: DeviceSettings = {
  biometricAvailability: 'available',
  biometricResult: 'success',
  cameraPermission: 'undetermined',
  photoPermission: 'granted',
  notificationPermission: 'undetermined',
  permissionResponse: 'granted',
  deviceToken: { platform: 'android', token: crypto.randomUUID() },
  initialUrl: null,
  initialNotification: null,
};

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const linkEvents = createEmitter<string>();
export const notificationEvents = createEmitter<NotificationData>();
export const settingsEvents = createEmitter<Partial<DeviceSettings>>();
const appStateEvents = createEmitter<AppState>();

export const deviceLog: DeviceLog = {
  sharedFiles: [],
  openedUrls: [],
  calendarEvents: [],
  biometricPromptCount: 0,
  screenCaptureKeys: [],
  isAppSwitcherProtected: false,
};

let currentAppState: AppState = 'active';

export const appState: AppStateAdapter = {
  getState: () => currentAppState,
  subscribe: appStateEvents.subscribe,
};

export const previewDevice: PreviewDevice = {
  getSettings: () => ({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEYS.deviceSettings) ?? '{}'),
  }),
  configure(changes) {
    const settings = { ...previewDevice.getSettings(), ...changes };
    localStorage.setItem(STORAGE_KEYS.deviceSettings, JSON.stringify(settings));
    settingsEvents.emit(changes);
  },
  getLog: () => deviceLog,
  setAppState(state) {
    currentAppState = state;
    appStateEvents.emit(state);
  },
  setFontScale,
  tapNotification: notificationEvents.emit,
  openLink: linkEvents.emit,
};

// A user who closes a phone app sends it to the background first.
window.addEventListener('pagehide', () => previewDevice.setAppState('background'));

export function createPermissionAdapter(
  setting: 'cameraPermission' | 'notificationPermission',
): PermissionAdapter {
  return {
    getPermission: async () => previewDevice.getSettings()[setting],
    async requestPermission() {
      const { [setting]: permission, permissionResponse } = previewDevice.getSettings();
      if (permission === 'granted' || permission === 'blocked') return permission;
      previewDevice.configure({ [setting]: permissionResponse });
      return permissionResponse;
    },
  };
}

/** Returns a launch setting and clears it, so that it applies to one page load. */
export function consumeLaunchSetting<Key extends 'initialUrl' | 'initialNotification'>(key: Key) {
  const value = previewDevice.getSettings()[key];
  previewDevice.configure({ [key]: null });
  return value;
}
