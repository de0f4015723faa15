import { create } from 'zustand';

interface ActivityState {
  isLocked: boolean;
  isInBackground: boolean;
}

export const useActivityStore = create<ActivityState>(() => ({
  isLocked: false,
  isInBackground: false,
}));

/** While this is false, queries pause, the socket is closed and nothing is marked read. */
export function selectIsAppActive(state: ActivityState): boolean {
  return !state.isLocked && !state.isInBackground;
}

export function useIsAppActive(): boolean {
  return useActivityStore(selectIsAppActive);
}

export function setLocked(isLocked: boolean): void {
  useActivityStore.setState({ isLocked });
}
