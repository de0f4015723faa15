import { registerAdapters } from '../shared/adapterRegistry';
import type { NativeAdapters } from '../shared/adapters';
import { configureApiClient } from '../shared/api/client';
import { useServerClockStore } from '../shared/api/serverClock';
import { startNetworkSync } from '../shared/offline/networkSync';
import { flushOutboxes } from '../shared/offline/outboxes';
import { startQueryPersistence } from '../shared/offline/queryPersistence';
import { enforceSessionExpiry, expireSession, restoreSession } from '../shared/session/lifecycle';
import { flushRevocations } from '../shared/session/revocation';
import { subscribeToReconnect } from '../shared/stores/connectivity';

const CLOCK_OFFSET_KEY = 'serverClockOffsetMs';
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export interface AppConfiguration {
  adapters: NativeAdapters;
  apiUrl: string;
}

/** Keeps the offset across launches, for answers that are edited before the first response. */
async function startClockPersistence({ secureStorage }: NativeAdapters): Promise<() => void> {
  const storedOffsetMs = Number(await secureStorage.getItem(CLOCK_OFFSET_KEY));
  useServerClockStore.setState({ offsetMs: storedOffsetMs || 0 });
  return useServerClockStore.subscribe(
    ({ offsetMs }) => void secureStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
  );
}

function resumePendingWork(): void {
  void enforceSessionExpiry();
  void flushRevocations();
  flushOutboxes();
}

/**
 * Starts everything that runs outside React, and resolves to a function that stops it. It awaits
 * storage only, so the launch never waits for the network.
 */
export async function startServices({ adapters, apiUrl }: AppConfiguration): Promise<() => void> {
  registerAdapters(adapters);
  configureApiClient({ apiUrl, onUnauthorized: () => void expireSession() });

  const stopFunctions: (() => void)[] = [];
  const stopServices = () => stopFunctions.forEach((stop) => stop());
  try {
    stopFunctions.push(startNetworkSync());
    stopFunctions.push(await startClockPersistence(adapters));
    stopFunctions.push(await startQueryPersistence());
    await restoreSession();
  } catch (error) {
    stopServices();
    throw error;
  }

  const expiryTimer = setInterval(enforceSessionExpiry, EXPIRY_CHECK_INTERVAL_MS);
  stopFunctions.push(
    () => clearInterval(expiryTimer),
    subscribeToReconnect(resumePendingWork),
    adapters.appState.subscribe((state) => {
      if (state === 'active') resumePendingWork();
    }),
  );
  void flushRevocations();
  return stopServices;
}
