import { openSettings, openURL } from 'expo-linking';
import type { SystemAdapter } from '../src/shared/adapters';

export const system: SystemAdapter = {
  openSettings,

  async callPhoneNumber(phoneNumber) {
    // iOS rejects a tel: URL with spaces. "(0)" is a trunk prefix, omitted after a country code.
    await openURL(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`);
  },

  async openExternalUrl(url) {
    await openURL(url);
  },
};
