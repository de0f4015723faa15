import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { getAdapters } from '../adapterRegistry';
import { CACHE_MAX_AGE_MS, queryClient, removeUserQueries } from '../api/queryClient';
import { hasScope } from '../api/queryKeys';
import { useSessionStore } from '../stores/session';

/** Increase this when a cached response or a query key changes shape: older caches are dropped. */
const CACHE_FORMAT_VERSION = '1';
const STORAGE_KEY = 'query-cache';

/** An Error does not survive JSON, so data whose refetch failed is stored as a stale success. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The persister writes at most once a second. */
function createPersister(): Persister {
  const storage = getAdapters().encryptedStorage;
  return createAsyncStoragePersister({ key: STORAGE_KEY, serialize: serializeCache, storage });
}

let persister: Persister;

function shouldPersistQuery(query: Query): boolean {
  if (query.state.data === undefined || query.meta?.persist === false) return false;
  return hasScope(query, 'public') || useSessionStore.getState().session !== null;
}

const persistOptions = {
  queryClient,
  buster: CACHE_FORMAT_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

/** Saves without the throttle, whose timer does not run once the system suspends the app. */
function flushQueryCache(): Promise<void> {
  const persistClient = (client: PersistedClient) =>
    getAdapters().encryptedStorage.setItem(STORAGE_KEY, serializeCache(client));
  return persistQueryClientSave({ ...persistOptions, persister: { ...persister, persistClient } });
}

/** Restores the cache, then saves its changes until the returned function is called. */
export async function startQueryPersistence(): Promise<() => void> {
  persister = createPersister();
  const [stopPersistence, restoration] = persistQueryClient({ ...persistOptions, persister });
  // The library has already deleted an unreadable cache, and the server has the same data.
  await restoration.catch(() => {});
  const unsubscribeFromAppState = getAdapters().appState.subscribe((state) => {
    // iOS's app switcher can terminate an `inactive` app. A failed write keeps the previous cache.
    if (state !== 'active') flushQueryCache().catch(() => {});
  });
  return () => {
    stopPersistence();
    unsubscribeFromAppState();
  };
}

/** Removes the user's queries from memory and disk, and cancels a throttled save. */
export async function clearQueryCache(): Promise<void> {
  removeUserQueries();
  await persister.removeClient();
}
