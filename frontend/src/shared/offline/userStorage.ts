import { getAdapters } from '../adapterRegistry';

const OWNER_KEY = 'owner';

let ownerId: string | null = null;

/**
 * Encrypted storage for what the user typed, such as drafts and outbox items. It outlives an
 * expired session. After a wipe it ignores writes until it has a new owner, so a screen that saves
 * while it unmounts leaves nothing behind.
 */
export const userStorage = {
  getItem: (key: string) => getAdapters().encryptedStorage.getItem(key),
  listKeys: (prefix: string) => getAdapters().encryptedStorage.listKeys(prefix),
  removeItem: (key: string) => getAdapters().encryptedStorage.removeItem(key),
  async setItem(key: string, value: string): Promise<void> {
    if (isUserStorageOpen()) await getAdapters().encryptedStorage.setItem(key, value);
  },
};

export function isUserStorageOpen(): boolean {
  return ownerId !== null;
}

/** The id of the user whose data is on disk. */
export function readStorageOwner(): Promise<string | null> {
  return userStorage.getItem(OWNER_KEY);
}

export async function openUserStorage(userId: string): Promise<void> {
  ownerId = userId;
  if ((await readStorageOwner()) !== userId) await userStorage.setItem(OWNER_KEY, userId);
}

export function wipeUserStorage(): Promise<void> {
  ownerId = null;
  return getAdapters().encryptedStorage.wipe();
}
