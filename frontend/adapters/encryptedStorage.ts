import { File, Paths } from 'expo-file-system';
import type { EncryptedStorageAdapter } from '../src/shared/adapters';
import type { EncryptedFileStore } from './encryptedFileStore';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createEncryptedStorage(store: EncryptedFileStore): EncryptedStorageAdapter {
  return {
    async getItem(key) {
      const bytes = await store.read('values', key);
      return bytes && new TextDecoder().decode(bytes);
    },

    setItem: (key, value) => store.write('values', key, new TextEncoder().encode(value)),

    removeItem: (key) => store.remove('values', key),

    async listKeys(prefix) {
      return (await store.listKeys('values')).filter((key) => key.startsWith(prefix));
    },

    async wipe() {
      try {
        await store.wipe();
      } finally {
        deleteTemporaryFiles();
      }
    },

    // Uninstalling removes the document directory but, on iOS, not the keychain.
    async consumeFirstLaunch() {
      const marker = new File(Paths.document, 'installed');
      if (marker.exists) return false;
      marker.create();
      return true;
    },
  };
}
