import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './adapters';
import { App } from './src/app/App';

// app.config.ts fails a release build unless this is an https URL.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; set it to the API's address");
}

const adapters = createNativeAdapters(apiUrl);

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
