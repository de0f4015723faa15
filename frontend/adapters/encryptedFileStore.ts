/** AES-256-GCM encrypted files in the app's document directory, with the key in the keychain. */
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { secureStorage } from './secureStorage';
import { deleteIfExists } from './temporaryFiles';

const DATA_KEY_NAME = 'dataKey';
const ROOT_DIRECTORY_NAME = 'encrypted';
// `encodeFileName` escapes `@`, so no key collides with a pending file.
const PENDING_SUFFIX = '@pending';

/** expo-file-system treats `%` as a URL escape, and `encodeURIComponent` never emits `+`. */
function encodeFileName(key: string): string {
  return encodeURIComponent(key).replaceAll('%', '+');
}

function decodeFileName(fileName: string): string {
  return decodeURIComponent(fileName.replace(PENDING_SUFFIX, '').replaceAll('+', '%'));
}

type Collection = 'values' | 'uploads';

/** Runs operations one at a time, in call order, so that a wipe never interleaves with a write. */
export class EncryptedFileStore {
  private dataKey: AESEncryptionKey | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Resolves to null when the file is missing or fails authentication. */
  read(collection: Collection, key: string): Promise<Uint8Array | null> {
    return this.serialize(async () => {
      const { file, pendingFile } = this.getFiles(collection, key);
      const source = file.exists ? file : pendingFile;
      if (!source.exists) return null;

      // Keychain and read errors propagate: they are transient, and null would mean data loss.
      const dataKey = await this.loadDataKey();
      const combined = await source.bytes();
      try {
        return await aesDecryptAsync(AESSealedData.fromCombined(combined), dataKey);
      } catch {
        return null;
      }
    });
  }

  write(collection: Collection, key: string, plaintext: Uint8Array): Promise<void> {
    return this.serialize(async () => {
      const sealedData = await aesEncryptAsync(plaintext, await this.loadDataKey());
      const { file, pendingFile } = this.getFiles(collection, key);
      this.getDirectory(collection).create({ intermediates: true, idempotent: true });
      // An overwriting move deletes the target first. After a crash between the two steps, `read`
      // falls back to the pending file.
      pendingFile.write(await sealedData.combined());
      await pendingFile.move(file, { overwrite: true });
    });
  }

  remove(collection: Collection, key: string): Promise<void> {
    return this.serialize(async () => {
      const { file, pendingFile } = this.getFiles(collection, key);
      deleteIfExists(pendingFile);
      deleteIfExists(file);
    });
  }

  listKeys(collection: Collection): Promise<string[]> {
    return this.serialize(async () => {
      const directory = this.getDirectory(collection);
      const entries = directory.exists ? directory.list() : [];
      return [...new Set(entries.map((entry) => decodeFileName(entry.name)))].sort();
    });
  }

  /** Deletes the key first, so that an interrupted wipe leaves nothing readable. */
  wipe(): Promise<void> {
    return this.serialize(async () => {
      this.dataKey = null;
      try {
        await secureStorage.removeItem(DATA_KEY_NAME);
      } finally {
        deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY_NAME));
      }
    });
  }

  private serialize<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async loadDataKey(): Promise<AESEncryptionKey> {
    if (this.dataKey) return this.dataKey;
    let encodedKey = await secureStorage.getItem(DATA_KEY_NAME);
    if (encodedKey === null) {
      encodedKey = await (await AESEncryptionKey.generate()).encoded('hex');
      await secureStorage.setItem(DATA_KEY_NAME, encodedKey);
    }
    this.dataKey = await AESEncryptionKey.import(encodedKey, 'hex');
    return this.dataKey;
  }

  private getDirectory(collection: Collection): Directory {
    return new Directory(Paths.document, ROOT_DIRECTORY_NAME, collection);
  }

  private getFiles(collection: Collection, key: string): { file: File; pendingFile: File } {
    const directory = this.getDirectory(collection);
    const fileName = encodeFileName(key);
    return {
      file: new File(directory, fileName),
      pendingFile: new File(directory, fileName + PENDING_SUFFIX),
    };
  }
}
