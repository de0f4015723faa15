/** What the preview and Playwright share: the control handle and the localStorage layout. */
import type {
  AppState,
  BiometricAvailability,
  BiometricResult,
  CalendarEvent,
  DeviceToken,
  NotificationData,
  PermissionState,
} from '@anara/frontend/src/shared/adapters';

export const STORAGE_KEYS = {
  apiUrl: 'apiUrl',
  deviceSettings: 'deviceSettings',
  installationMarker: 'installed',
  securePrefix: 'secure:',
  encryptedPrefix: 'encrypted:',
} as const;

/** The simulated phone's settings. They survive a reload. */
export interface DeviceSettings {
  biometricAvailability: BiometricAvailability;
  biometricResult: BiometricResult;
  cameraPermission: PermissionState;
  photoPermission: PermissionState;
  notificationPermission: PermissionState;
  /** The user's answer to the next permission prompt. */
  permissionResponse: PermissionState;
  deviceToken: DeviceToken | null;
  /** The link that launches the app on the next load. */
  initialUrl: string | null;
  /** The notification that launches the app on the next load. */
  initialNotification: NotificationData | null;
}

/** What the app has asked of the simulated phone since the page loaded. */
export interface DeviceLog {
  sharedFiles: { fileName: string; mimeType: string; html?: string }[];
  /** Browser, external and `tel:` URLs, and `app-settings:` for the system settings. */
  openedUrls: string[];
  calendarEvents: CalendarEvent[];
  biometricPromptCount: number;
  screenCaptureKeys: string[];
  isAppSwitcherProtected: boolean;
}

export interface PreviewDevice {
  configure(settings: Partial<DeviceSettings>): void;
  getSettings(): DeviceSettings;
  getLog(): DeviceLog;
  setAppState(state: AppState): void;
  /** Sets the text size, where 2 is 200%. */
  setFontScale(scale: number): void;
  tapNotification(data: NotificationData): void;
  openLink(url: string): void;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}
