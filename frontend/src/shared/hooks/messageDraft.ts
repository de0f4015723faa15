import { useEffect, useRef, useState } from 'react';
import { userStorage } from '../offline/userStorage';

const SAVE_DELAY_MS = 300;

function saveDraft(key: string, text: string): void {
  const write = text === '' ? userStorage.removeItem(key) : userStorage.setItem(key, text);
  // After a failed write the text is still in the composer, and the next edit writes it again.
  write.catch(() => {});
}

/** The composer's text, which survives leaving the screen and restarting the app. */
export function useMessageDraft(patientId: string): [string, (text: string) => void] {
  const key = `draft.${patientId}`;
  const [text, setText] = useState<string | null>(null);
  const pendingSave = useRef<{ text: string; timer: ReturnType<typeof setTimeout> }>(null);

  useEffect(() => {
    // Text typed before the read resolves is kept.
    void userStorage.getItem(key).then((storedText) => setText((typed) => typed ?? storedText));
    return () => {
      if (!pendingSave.current) return;
      clearTimeout(pendingSave.current.timer);
      saveDraft(key, pendingSave.current.text);
    };
  }, [key]);

  function updateText(nextText: string): void {
    setText(nextText);
    clearTimeout(pendingSave.current?.timer);
    // A sent message leaves the draft at once, so that a restart does not offer it again.
    const timer = setTimeout(() => saveDraft(key, nextText), nextText === '' ? 0 : SAVE_DELAY_MS);
    pendingSave.current = { text: nextText, timer };
  }

  return [text ?? '', updateText];
}
