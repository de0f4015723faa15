import { useSyncExternalStore } from 'react';
import { useAdapters, type AppState } from '../../shared/adapters';

export function useAppState(): AppState {
  const { appState } = useAdapters();
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
