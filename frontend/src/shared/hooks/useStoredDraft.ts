import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { userStorage } from '../offline/userStorage';
import { useSessionStore } from '../stores/session';

const SAVE_DELAY_MS = 300;

/** The drafts by storage key. They are shared, because a thread can be in the stack twice. */
const useDraftStore = create<Record<string, string>>(() => ({}));

useSessionStore.subscribe(({ session }) => {
  if (session === null) useDraftStore.setState({}, true);
});

function saveDraft(key: string, text: string): void {
  const write = text === '' ? userStorage.removeItem(key) : userStorage.setItem(key, text);
  // After a failed write the draft is still in memory, and the next edit writes it again.
  write.catch(() => {});
}

/** Text that survives leaving the screen and restarting the app. An empty string is no draft. */
export function useStoredDraft(key: string): [string, (text: string) => void] {
  const text = useDraftStore((drafts) => drafts[key] ?? '');
  const pendingSave = useRef<{ text: string; timer: ReturnType<typeof setTimeout> }>(null);

  useEffect(() => {
    let isMounted = true;
    void userStorage.getItem(key).then((storedText) => {
      // A draft in memory is at least as recent as the stored one.
      if (isMounted)
        useDraftStore.setState((drafts) => ({ [key]: drafts[key] ?? storedText ?? '' }));
    });
    return () => {
      isMounted = false;
      if (!pendingSave.current) return;
      clearTimeout(pendingSave.current.timer);
      saveDraft(key, pendingSave.current.text);
    };
  }, [key]);

  function updateText(nextText: string): void {
    useDraftStore.setState({ [key]: nextText });
    clearTimeout(pendingSave.current?.timer);
    // A sent message leaves the draft at once, so that a restart does not offer it again.
    const delayMs = nextText === '' ? 0 : SAVE_DELAY_MS;
    const timer = setTimeout(() => {
      pendingSave.current = null;
      saveDraft(key, nextText);
    }, delayMs);
    pendingSave.current = { text: nextText, timer };
  }

  return [text, updateText];
}
