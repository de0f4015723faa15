import { create } from 'zustand';

/** The Date header has a resolution of one second and includes the network latency. */
const OFFSET_TOLERANCE_MS = 2_000;

/** `offsetMs` is the server's clock minus the device's clock. */
export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function recordServerDate(dateHeader: unknown): void {
  const offsetMs = Date.parse(String(dateHeader)) - Date.now();
  // A missing header gives NaN, which fails this comparison.
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** `Date.now()`, corrected by the last known offset to the server's clock. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
