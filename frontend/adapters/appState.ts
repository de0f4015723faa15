import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState, AppStateAdapter } from '../src/shared/adapters';

/** iOS also reports `unknown` during launch, and `extension`. */
function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppStateAdapter = {
  getState: () => toAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(toAppState(status)),
    );
    return () => subscription.remove();
  },
};
