import type { NativeAdapters } from '../src/shared/adapters';
import { appState } from './appState';
import { biometrics } from './biometrics';
import { browser } from './browser';
import { calendar } from './calendar';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { EncryptedFileStore } from './encryptedFileStore';
import { createEncryptedStorage } from './encryptedStorage';
import { createFiles } from './files';
import { links } from './links';
import { createNotifications } from './notifications';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { system } from './system';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createNativeAdapters(apiUrl: string): NativeAdapters {
  // A process that was killed during a transfer did not run its `finally` blocks.
  deleteTemporaryFiles();

  const store = new EncryptedFileStore();
  return {
    secureStorage,
    encryptedStorage: createEncryptedStorage(store),
    files: createFiles(store),
    camera,
    calendar,
    biometrics,
    screenPrivacy,
    notifications: createNotifications(),
    links,
    browser,
    system,
    connectivity: createConnectivity(apiUrl),
    appState,
    device,
    DateTimePicker,
  };
}
