import type { ConfigContext } from 'expo/config';

/** Adds the settings that differ between builds to app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // The Expo CLI sets NODE_ENV to production when it bundles a release.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl ?? ''} must be an https URL in a release build`);
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
