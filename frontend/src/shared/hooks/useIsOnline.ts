import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';

/** False without a network, and also while the server is slow or unreachable. */
export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}
