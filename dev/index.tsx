import { App } from '@anara/frontend/src/app/App';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './adapters';
import { previewDevice } from './adapters/previewDevice';
import './preview.css';
import { STORAGE_KEYS } from './protocol';

// Playwright sets the address at run time, so that one export serves any port.
const apiUrl = localStorage.getItem(STORAGE_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with `npm run dev`');
}

const adapters = createPreviewAdapters(apiUrl);
window.previewDevice = previewDevice;

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
