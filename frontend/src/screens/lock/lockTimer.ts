import type { AppStateAdapter } from '../../shared/adapters';
import { setLocked } from '../../shared/stores/activity';
import { isLockEnabled } from './lockSetting';

const LOCK_TIMEOUT_MS = 5 * 60 * 1_000;

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** The wall clock can be set back, and the monotonic clock stops while the phone sleeps. */
function hasTimedOut(start: ClockReading): boolean {
  const end = readClocks();
  const wallElapsedMs = end.wallMs - start.wallMs;
  const elapsedMs = Math.max(wallElapsedMs, end.monotonicMs - start.monotonicMs);
  return wallElapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}

/**
 * Locks when the app returns after LOCK_TIMEOUT_MS in the background. `inactive` starts no timer,
 * because iOS reports it for the biometric prompt itself.
 */
export function startLockTimer(appState: AppStateAdapter): () => void {
  let backgroundStart = appState.getState() === 'background' ? readClocks() : null;

  return appState.subscribe((state) => {
    if (backgroundStart && hasTimedOut(backgroundStart) && isLockEnabled()) setLocked(true);
    if (state === 'background') backgroundStart ??= readClocks();
    if (state === 'active') backgroundStart = null;
  });
}
