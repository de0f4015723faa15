import { useEffect } from 'react';
import { useAdapters } from '../../shared/adapters';

const CAPTURE_KEY = 'signed-in';

/**
 * Blocks screenshots and the app switcher's preview while `isEnabled`. It covers the whole
 * session, because nearly every screen shows part of a record and a new one needs no code.
 */
export function useScreenProtection(isEnabled: boolean): void {
  const { screenPrivacy } = useAdapters();

  useEffect(() => {
    if (!isEnabled) return;
    // If the system refuses, `PrivacyCover` still hides the app switcher's preview.
    void Promise.allSettled([
      screenPrivacy.preventCapture(CAPTURE_KEY),
      screenPrivacy.setAppSwitcherProtection(true),
    ]);
    return () =>
      void Promise.allSettled([
        screenPrivacy.allowCapture(CAPTURE_KEY),
        screenPrivacy.setAppSwitcherProtection(false),
      ]);
  }, [isEnabled, screenPrivacy]);
}
