import { create } from 'zustand';

interface ConnectivityState {
  /** What the connectivity adapter reports. */
  isConnected: boolean;
  /** False from a slow or unanswered request until the next response. */
  isServerResponsive: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerResponsive: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerResponsive;
}

export function setConnected(isConnected: boolean): void {
  // Failures on the previous network say nothing about the new one.
  useConnectivityStore.setState({ isConnected, isServerResponsive: true });
}

export function setServerResponsive(isServerResponsive: boolean): void {
  if (isServerResponsive !== useConnectivityStore.getState().isServerResponsive) {
    useConnectivityStore.setState({ isServerResponsive });
  }
}

/** Calls `listener` on each change from offline to online. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) listener();
  });
}
