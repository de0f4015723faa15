import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { ApiError, isForbiddenError } from './errors';
import { getQueryPatientId, hasScope, mayHoldPatientData } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query in memory only. Use it for images and search results. */
    queryMeta: { persist?: boolean };
  }
}

/** How long unused data stays available offline. */
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1_000;

/** The server audits every 403, so only the user's own action repeats a refused query. */
export function canRefetchAutomatically(query: Query): boolean {
  return !isForbiddenError(query.state.error);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (!isForbiddenError(error)) return;
      const patientId = getQueryPatientId(query);
      query.setState({ data: undefined });
      if (patientId !== undefined) evictPatientQueries(patientId);
    },
  }),
  defaultOptions: {
    // axios-retry repeats GETs and the outbox repeats its writes.
    queries: {
      retry: false,
      staleTime: 30_000,
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnReconnect: canRefetchAutomatically,
      refetchOnWindowFocus: canRefetchAutomatically,
    },
    // An offline mutation fails at once instead of running later without the user.
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the patient's queries and the cross-patient lists. */
export function invalidatePatientQueries(patientId: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => mayHoldPatientData(query, patientId) && canRefetchAutomatically(query),
  });
}

export function invalidateListQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => hasScope(query, 'list') });
}

/** The queries that a screen observed during an eviction, with their `dataUpdateCount` then. */
const pendingEvictions = new WeakMap<Query, number>();

// The first 403 usually unmounts the other observers, which cancels their refetches.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  if (pendingEvictions.get(query) === query.state.dataUpdateCount) {
    queryClient.getQueryCache().remove(query);
  }
});

/**
 * Removes the patient's data that no screen observes, and refetches the rest. Each refetch that
 * gets a 403 drops its own data and shows "No access", so the eviction terminates. Data that no
 * refetch has confirmed is removed with its last observer.
 */
function evictPatientQueries(patientId: string): void {
  const queryCache = queryClient.getQueryCache();
  const predicate = (query: Query) =>
    query.state.data !== undefined && mayHoldPatientData(query, patientId);
  for (const query of queryCache.findAll({ predicate })) {
    if (query.getObserversCount() === 0) queryCache.remove(query);
    else pendingEvictions.set(query, query.state.dataUpdateCount);
  }
  void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

/** Gives the patient's queries the result of a 403 without a request, then evicts the lists. */
export function denyPatientQueries(patientId: string): void {
  const error = new ApiError(403, { code: 'no_access' });
  const queryCache = queryClient.getQueryCache();
  const predicate = (query: Query) => getQueryPatientId(query) === patientId;
  for (const query of queryCache.findAll({ predicate })) {
    void query.cancel({ silent: true });
    if (query.getObserversCount() === 0) queryCache.remove(query);
    else query.setState({ data: undefined, error, status: 'error', fetchStatus: 'idle' });
  }
  evictPatientQueries(patientId);
}

export function removeUserQueries(): void {
  queryClient.removeQueries({ predicate: (query) => !hasScope(query, 'public') });
  queryClient.getMutationCache().clear();
}
