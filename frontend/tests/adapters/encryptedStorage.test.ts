import { File } from 'expo-file-system';
import { EncryptedFileStore } from '../../adapters/encryptedFileStore';
import { createEncryptedStorage } from '../../adapters/encryptedStorage';
import { clearFileSystem, listFiles, readAllFiles, writeCacheFile } from './support/fileSystem';
import { installNativeCrypto } from './support/nativeCrypto';
import { getItemAsync, keychain, setItemAsync } from './support/nativeSecureStore';

jest.mock('expo-secure-store', () => jest.requireActual('./support/nativeSecureStore'));

/** A new instance holds no key in memory, like the app after a restart. */
function createStorage() {
  return createEncryptedStorage(new EncryptedFileStore());
}

beforeAll(installNativeCrypto);

beforeEach(() => {
  clearFileSystem();
  keychain.clear();
});

test('a value survives a restart', async () => {
  await createStorage().setItem('draft', 'नमस्ते, AMH 1.2');

  expect(await createStorage().getItem('draft')).toBe('नमस्ते, AMH 1.2');
});

test('the written file contains no plaintext', async () => {
  await createStorage().setItem('draft', 'My period started today');

  expect(listFiles()).toHaveLength(1);
  expect(readAllFiles()).not.toContain('period');
});

test('the data key is excluded from backups', async () => {
  await createStorage().setItem('draft', 'text');

  expect(setItemAsync).toHaveBeenLastCalledWith('dataKey', expect.any(String), {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

test('concurrent writes apply in call order', async () => {
  const storage = createStorage();

  await Promise.all(['1', '2', '3'].map((value) => storage.setItem('counter', value)));

  expect(await createStorage().getItem('counter')).toBe('3');
});

test('listKeys returns the matching keys sorted, with special characters intact', async () => {
  const storage = createStorage();
  for (const key of ['outbox:b/../+ 100%', 'cache', 'outbox:a@pending']) {
    await storage.setItem(key, 'value');
  }

  expect(await storage.listKeys('outbox:')).toEqual(['outbox:a@pending', 'outbox:b/../+ 100%']);
});

test('removeItem deletes the file', async () => {
  const storage = createStorage();
  await storage.setItem('draft', 'text');

  await storage.removeItem('draft');

  expect(listFiles()).toEqual([]);
});

test('a corrupted value reads as null', async () => {
  const storage = createStorage();
  await storage.setItem('draft', 'text');

  listFiles()[0]!.write('x'.repeat(40));

  expect(await storage.getItem('draft')).toBeNull();
});

test('a keychain error rejects instead of reporting a missing value', async () => {
  await createStorage().setItem('draft', 'text');
  getItemAsync.mockRejectedValueOnce(new Error('device is locked'));

  await expect(createStorage().getItem('draft')).rejects.toThrow('device is locked');
});

test('a value survives a crash between the delete and the rename of a move', async () => {
  await createStorage().setItem('draft', 'first');
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (target) => {
    target.delete();
    throw new Error('process killed');
  });

  await expect(createStorage().setItem('draft', 'second')).rejects.toThrow('process killed');

  expect(await createStorage().getItem('draft')).toBe('second');
});

test('wipe leaves no file and no key, even with a write in flight', async () => {
  const store = new EncryptedFileStore();
  const storage = createEncryptedStorage(store);
  await store.write('uploads', 'scan', new Uint8Array([1, 2, 3]));
  writeCacheFile('ImagePicker/photo.jpg', 'plaintext');

  await Promise.all([storage.setItem('draft', 'text'), storage.wipe()]);

  expect(listFiles()).toEqual([]);
  expect(keychain.size).toBe(0);
});

test('a write after a wipe is readable after a restart', async () => {
  const storage = createStorage();
  await storage.setItem('draft', 'first user');
  await storage.wipe();

  await storage.setItem('draft', 'second user');

  expect(await createStorage().getItem('draft')).toBe('second user');
});

test('the first launch is reported once, and not again after a wipe', async () => {
  const storage = createStorage();
  expect(await storage.consumeFirstLaunch()).toBe(true);

  await storage.wipe();

  expect(await storage.consumeFirstLaunch()).toBe(false);
});
