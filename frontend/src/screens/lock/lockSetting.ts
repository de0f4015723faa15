import { create } from 'zustand';
import { getAdapters } from '../../shared/adapterRegistry';
import { useSessionStore } from '../../shared/stores/session';

/** Beside the token in the keychain, so that neither can be read without the other. */
const LOCK_OWNER_KEY = 'biometricLockOwner';

/** `ownerId` is the user who turned the lock on. The server never learns of it. */
const useLockSettingStore = create<{ ownerId: string | null }>(() => ({ ownerId: null }));

export function isLockEnabled(): boolean {
  return useLockSettingStore.getState().ownerId === useSessionStore.getState().session?.userId;
}

export function useIsLockEnabled(): boolean {
  const userId = useSessionStore((state) => state.session?.userId);
  return useLockSettingStore((state) => state.ownerId === userId);
}

export async function loadLockSetting(): Promise<void> {
  const userId = useSessionStore.getState().session?.userId ?? null;
  const ownerId = await getAdapters()
    .secureStorage.getItem(LOCK_OWNER_KEY)
    // An unreadable setting locks the app, which the emailed code can still open.
    .catch(() => userId);
  useLockSettingStore.setState({ ownerId });
}

/** Turns the lock on for the user `ownerId`, or off for null. */
export async function saveLockOwner(ownerId: string | null): Promise<void> {
  const { secureStorage } = getAdapters();
  if (ownerId === null) await secureStorage.removeItem(LOCK_OWNER_KEY);
  else await secureStorage.setItem(LOCK_OWNER_KEY, ownerId);
  useLockSettingStore.setState({ ownerId });
}

/** Turns the lock off at each sign-out. An expired session keeps it for the same user. */
export function startLockSettingCleanup(): () => void {
  return useSessionStore.subscribe(({ session, hasExpired }, previousState) => {
    if (session === null && previousState.session !== null && !hasExpired) void saveLockOwner(null);
  });
}
