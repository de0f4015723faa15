import { useCallback, useEffect, useRef } from 'react';
import { create } from 'zustand';
import { useIsAppActive } from '../../shared/stores/activity';

const AUTOSAVE_DELAY_MS = 1_000;

const useAutosaveStore = create(() => ({ isSaveScheduled: false }));

/** True while typed text has not yet reached the outbox. */
export function useIsSaveScheduled(): boolean {
  return useAutosaveStore((state) => state.isSaveScheduled);
}

/** Debounces a save. It runs early on `flushSave`, on unmount and when the app becomes inactive. */
export function useAutosave() {
  const scheduled = useRef<{ save: () => void; timer: ReturnType<typeof setTimeout> }>(undefined);
  const isAppActive = useIsAppActive();

  const flushSave = useCallback(() => {
    if (!scheduled.current) return;
    const { save, timer } = scheduled.current;
    scheduled.current = undefined;
    clearTimeout(timer);
    save();
    useAutosaveStore.setState({ isSaveScheduled: false });
  }, []);

  useEffect(() => flushSave, [flushSave, isAppActive]);

  function scheduleSave(save: () => void) {
    clearTimeout(scheduled.current?.timer);
    scheduled.current = { save, timer: setTimeout(flushSave, AUTOSAVE_DELAY_MS) };
    useAutosaveStore.setState({ isSaveScheduled: true });
  }

  return { scheduleSave, flushSave };
}
