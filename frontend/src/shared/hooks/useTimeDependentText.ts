import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 30_000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Keeps text that reads the clock, such as "2 minutes ago", current on a mounted screen. */
export function useTimeDependentText(getText: () => string): string {
  return useSyncExternalStore(subscribeToTicks, getText);
}
