import * as Linking from 'expo-linking';
import type { LinksAdapter } from '../src/shared/adapters';

export const links: LinksAdapter = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
