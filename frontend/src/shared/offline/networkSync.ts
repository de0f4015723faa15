import { focusManager, onlineManager } from '@tanstack/react-query';
import { getAdapters } from '../adapterRegistry';
import { sendRequest } from '../api/client';
import { denyUnassignedPatients, getCachedPatientIds } from '../api/patientAccess';
import { selectIsAppActive, useActivityStore } from '../stores/activity';
import { selectIsOnline, setConnected, useConnectivityStore } from '../stores/connectivity';

const HEALTH_CHECK_INTERVAL_MS = 4_000;

function isAppActive(): boolean {
  return selectIsAppActive(useActivityStore.getState());
}

/** Reporting an inactive app as offline pauses every fetch, including those of mounting screens. */
function canFetch(): boolean {
  return isAppActive() && selectIsOnline(useConnectivityStore.getState());
}

async function updateQueryManagers(): Promise<void> {
  // Resuming refetches the open screens, whose patient may have been handed over meanwhile.
  const isResuming = canFetch() && !onlineManager.isOnline();
  if (isResuming) await denyUnassignedPatients(getCachedPatientIds());
  focusManager.setFocused(isAppActive());
  onlineManager.setOnline(canFetch());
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
