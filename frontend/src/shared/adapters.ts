/**
 * The device capabilities that the app uses. `frontend/adapters` implements them for iOS and
 * Android, and the entry point passes them to `App`.
 */
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

/** The keychain. Keys match `[\w.-]+` and values stay under 2 KB. iOS keeps it on uninstall. */
export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AES-GCM encrypted values of any size. Operations run in call order. Keys are not encrypted. */
export interface EncryptedStorageAdapter {
  /** Resolves to null when the value is missing or cannot be decrypted. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** The keys that start with `prefix`, sorted. */
  listKeys(prefix: string): Promise<string[]>;
  /** Deletes the encryption key, every value, every queued file and every temporary file. */
  wipe(): Promise<void>;
  /** True on the first call after an installation, when keychain items are stale. */
  consumeFirstLaunch(): Promise<boolean>;
}

interface FileMetadata {
  name: string;
  mimeType: string;
  /** Measured on disk. Compare it with the upload limit before `enqueueFile`. */
  sizeBytes: number;
}

/** A temporary plaintext copy, for `enqueueFile` or `deletePickedFile`. `uri` is displayable. */
export interface PickedFile extends FileMetadata {
  uri: string;
}

/** An encrypted file that survives a restart. The descriptor is JSON-serializable. */
export interface QueuedFile extends FileMetadata {
  id: string;
}

/** A queued file was deleted or cannot be decrypted, so repeating its upload cannot succeed. */
export class MissingFileError extends Error {
  constructor(fileId: string) {
    super(`queued file id=${fileId} is missing or unreadable`);
    this.name = 'MissingFileError';
  }
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface UploadRequest {
  /** Sent as the multipart part `file`. */
  file: QueuedFile;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FilesAdapter {
  pickDocument(mimeTypes: readonly string[]): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  /** The result of a `pickPhoto` during which Android destroyed the activity, once. */
  consumePendingPhoto(): Promise<PickResult>;
  deletePickedFile(file: PickedFile): Promise<void>;
  /** Encrypts `file` into the upload queue, then deletes the plaintext copy. */
  enqueueFile(file: PickedFile): Promise<QueuedFile>;
  deleteQueuedFile(file: QueuedFile): Promise<void>;
  /** Resolves for every HTTP status. Rejects on a network error, an abort or a missing file. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Opens the share sheet, then deletes the copy. Rejects unless the response status is 2xx. */
  downloadAndShareFile(request: DownloadRequest): Promise<void>;
  /** Renders `html` to a PDF, opens the share sheet, then deletes the PDF. */
  shareHtmlAsPdf(request: { html: string; fileName: string }): Promise<void>;
}

export interface CameraHandle {
  capturePhoto(): Promise<PickedFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** `capturePhoto` rejects before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** The back camera's preview, without controls. Mount it only with the permission granted. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location?: string;
}

export interface CalendarAdapter {
  /** Opens the system's event editor. Android does not report whether the event was saved. */
  addEvent(event: CalendarEvent): Promise<void>;
}

export type BiometricAvailability = 'available' | 'notEnrolled' | 'unavailable';
export type BiometricResult = 'success' | 'failed' | 'cancelled';

export interface BiometricsAdapter {
  getAvailability(): Promise<BiometricAvailability>;
  getKind(): Promise<'face' | 'fingerprint'>;
  /** Never falls back to the device passcode. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<BiometricResult>;
}

export interface ScreenPrivacyAdapter {
  /** Capture stays blocked until every `key` has been passed to `allowCapture`. */
  preventCapture(key: string): Promise<void>;
  allowCapture(key: string): Promise<void>;
  /** Hides the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface DeviceToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The custom data of a push payload. Untrusted: validate it before use. */
export type NotificationData = Record<string, unknown>;

export interface NotificationsAdapter extends PermissionAdapter {
  /** The APNs or FCM token. Null when the build has no push credentials or is offline. */
  getDeviceToken(): Promise<DeviceToken | null>;
  subscribeToDeviceToken: Subscribe<DeviceToken>;
  /** The notification whose tap launched the app. Later calls resolve to null. */
  consumeInitialResponse(): Promise<NotificationData | null>;
  /** Taps on notifications while the app is running. */
  subscribeToResponses: Subscribe<NotificationData>;
  dismissAll(): Promise<void>;
}

export interface LinksAdapter {
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls: Subscribe<string>;
}

export interface BrowserAdapter {
  /** Opens `url` in the in-app browser. */
  openUrl(url: string): Promise<void>;
  /** Opens `url` and resolves when it redirects to `returnUrl` or the user closes it. */
  openAuthSession(url: string, returnUrl: string): Promise<'completed' | 'cancelled'>;
}

/** Each method rejects when no app can handle the request. */
export interface SystemAdapter {
  openSettings(): Promise<void>;
  callPhoneNumber(phoneNumber: string): Promise<void>;
  /** Hands `url` to the app that owns it, such as a video call or mail app. */
  openExternalUrl(url: string): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Whether the API's `/health` is reachable: the current value soon, then each change. */
  subscribe: Subscribe<boolean>;
}

/** Only iOS reports `inactive`. Android reports `background` for pickers and dialogs too. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  getState(): AppState;
  subscribe: Subscribe<AppState>;
}

export interface DeviceAdapter {
  /** The model name, such as "iPhone 15". */
  name: string | null;
  appVersion: string;
  /** The current IANA time zone. */
  getTimeZone(): string;
}

/**
 * Mount the picker while it is open. iOS shows an inline wheel and calls `onChange` on each turn.
 * Android shows a dialog, calls `onChange` if it is confirmed, then calls `onClose`.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall time: `YYYY-MM-DD` in date mode and `HH:mm` in time mode, like the other values. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface NativeAdapters {
  secureStorage: SecureStorageAdapter;
  encryptedStorage: EncryptedStorageAdapter;
  files: FilesAdapter;
  camera: CameraAdapter;
  calendar: CalendarAdapter;
  biometrics: BiometricsAdapter;
  screenPrivacy: ScreenPrivacyAdapter;
  notifications: NotificationsAdapter;
  links: LinksAdapter;
  browser: BrowserAdapter;
  system: SystemAdapter;
  connectivity: ConnectivityAdapter;
  appState: AppStateAdapter;
  device: DeviceAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const AdaptersContext = createContext<NativeAdapters | null>(null);

export function useAdapters(): NativeAdapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}
