/** Storage in the browser. Nothing is encrypted: the preview holds sample data only. */
import type {
  EncryptedStorageAdapter,
  SecureStorageAdapter,
} from '@anara/frontend/src/shared/adapters';
import { STORAGE_KEYS } from '../protocol';
import { deleteQueuedFiles } from './files';

function createPrefixedStorage(prefix: string): SecureStorageAdapter {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

function listStorageKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

export const secureStorage = createPrefixedStorage(STORAGE_KEYS.securePrefix);

export const encryptedStorage: EncryptedStorageAdapter = {
  ...createPrefixedStorage(STORAGE_KEYS.encryptedPrefix),
  listKeys: async (prefix) =>
    listStorageKeys(STORAGE_KEYS.encryptedPrefix + prefix)
      .map((key) => key.slice(STORAGE_KEYS.encryptedPrefix.length))
      .sort(),
  async wipe() {
    listStorageKeys(STORAGE_KEYS.encryptedPrefix).forEach((key) => localStorage.removeItem(key));
    await deleteQueuedFiles();
  },
  async consumeFirstLaunch() {
    const isFirstLaunch = localStorage.getItem(STORAGE_KEYS.installationMarker) === null;
    localStorage.setItem(STORAGE_KEYS.installationMarker, 'true');
    return isFirstLaunch;
  },
};
