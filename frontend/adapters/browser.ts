import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { BrowserAdapter } from '../src/shared/adapters';

export const browser: BrowserAdapter = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },

  async openAuthSession(url, returnUrl) {
    // An ephemeral session shares no cookies with Safari, so iOS shows no sign-in consent alert.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? 'completed' : 'cancelled';
  },
};
