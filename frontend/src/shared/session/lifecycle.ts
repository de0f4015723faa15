import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getAdapters } from '../adapterRegistry';
import { removeUserQueries } from '../api/queryClient';
import { getServerTime } from '../api/serverClock';
import type { ResponseBody } from '../api/types';
import { parseStoredJson } from '../offline/json';
import { flushOutboxes, loadOutboxes, unloadOutboxes } from '../offline/outboxes';
import { clearQueryCache } from '../offline/queryPersistence';
import { openUserStorage, readStorageOwner, wipeUserStorage } from '../offline/userStorage';
import { setLocked } from '../stores/activity';
import { sessionSchema, useSessionStore, type Session } from '../stores/session';
import { enqueueRevocation, isRevocationPending } from './revocation';

const SESSION_KEY = 'session';
const DEVICE_ID_KEY = 'deviceId';

function isExpired(session: Session): boolean {
  return Date.parse(session.expiresAt) <= getServerTime();
}

async function activateSession(session: Session): Promise<void> {
  const ownerId = await readStorageOwner();
  if (ownerId !== session.userId) {
    unloadOutboxes();
    await clearQueryCache();
    if (ownerId !== null) await wipeUserStorage();
  }
  await openUserStorage(session.userId);
  await loadOutboxes();
  useSessionStore.setState({ session, hasExpired: false });
  flushOutboxes();
}

/** Shows the signed-out screens and removes the token and everything fetched with it. */
async function deactivateSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  setLocked(false);
  await Promise.all([
    getAdapters().secureStorage.removeItem(SESSION_KEY),
    clearQueryCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Starts the session of a verify or register response, which must not be a registration token. */
export async function signIn(response: ResponseBody<'post', '/auth/verify'>): Promise<void> {
  const session = sessionSchema.parse(response);
  const previousSession = useSessionStore.getState().session;
  await activateSession(session);
  // Until the activation, a 401 for the previous token would delete this keychain item.
  await getAdapters().secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  if (previousSession) await enqueueRevocation(previousSession.token);
}

/** Wipes everything of the user's, unsent items included: warn with `useUnsentCount` first. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  unloadOutboxes();
  await Promise.all([
    deactivateSession({ hasExpired: false }),
    wipeUserStorage(),
    session && enqueueRevocation(session.token),
  ]);
}

/** Ends a session that the server no longer accepts. Unsent items wait for the same user. */
export function expireSession(): Promise<void> {
  return deactivateSession({ hasExpired: true });
}

/** Applies the expiry without the server, so that cached data cannot outlive it offline. */
export async function enforceSessionExpiry(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session && isExpired(session)) await expireSession();
}

async function loadDeviceId(): Promise<string> {
  const { secureStorage } = getAdapters();
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = randomUUID();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** The keychain's session, unless it is left over from a previous installation or a sign-out. */
async function loadStoredSession(): Promise<Session | null> {
  const { secureStorage, encryptedStorage } = getAdapters();
  const session = parseStoredJson(await secureStorage.getItem(SESSION_KEY), sessionSchema);

  // The iOS keychain survives a reinstall, which must not sign the previous user back in.
  if (await encryptedStorage.consumeFirstLaunch()) {
    if (session) await enqueueRevocation(session.token);
    await secureStorage.removeItem(SESSION_KEY);
    await secureStorage.removeItem(DEVICE_ID_KEY);
    return null;
  }
  if (session && (await isRevocationPending(session.token))) {
    await secureStorage.removeItem(SESSION_KEY);
    return null;
  }
  return session;
}

/** Resumes the stored session at launch. Call it after the query cache has been restored. */
export async function restoreSession(): Promise<void> {
  const session = await loadStoredSession();
  useSessionStore.setState({ deviceId: await loadDeviceId() });
  if (session === null) {
    removeUserQueries();
  } else if (isExpired(session)) {
    await expireSession();
  } else {
    await activateSession(session);
  }
}
