import { focusManager, onlineManager } from '@tanstack/react-query';
import { getAdapters } from '../adapterRegistry';
import { sendRequest } from '../api/client';
import { selectIsAppActive, useActivityStore } from '../stores/activity';
import { selectIsOnline, setConnected, useConnectivityStore } from '../stores/connectivity';

const HEALTH_CHECK_INTERVAL_MS = 4_000;

function updateQueryManagers(): void {
  const isAppActive = selectIsAppActive(useActivityStore.getState());
  focusManager.setFocused(isAppActive);
  // Reporting an inactive app as offline pauses every fetch, including those of mounting screens.
  onlineManager.setOnline(isAppActive && selectIsOnline(useConnectivityStore.getState()));
}

/** Queries pause while the server is unresponsive, so only this request notices its recovery. */
function checkServerHealth(): void {
  const { isConnected, isServerResponsive } = useConnectivityStore.getState();
  if (isConnected && !isServerResponsive && !useActivityStore.getState().isInBackground) {
    // The client records the outcome in the connectivity store.
    sendRequest('get', '/health', { timeoutMs: HEALTH_CHECK_INTERVAL_MS }).catch(() => {});
  }
}

/** Feeds the device's connectivity and app state to the stores and to TanStack Query. */
export function startNetworkSync(): () => void {
  const { appState, connectivity } = getAdapters();
  const updateAppState = (state: string) =>
    useActivityStore.setState({ isInBackground: state === 'background' });

  const healthCheckTimer = setInterval(checkServerHealth, HEALTH_CHECK_INTERVAL_MS);
  const subscriptions = [
    useActivityStore.subscribe(updateQueryManagers),
    useConnectivityStore.subscribe(updateQueryManagers),
    appState.subscribe(updateAppState),
    connectivity.subscribe(setConnected),
  ];
  updateAppState(appState.getState());

  return () => {
    clearInterval(healthCheckTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
