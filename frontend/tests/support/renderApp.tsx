import { render, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { navigationRef } from '../../src/shared/navigation';
import { adapters } from './adapters';
import { API_URL, createSession, storeSession, type Role } from './app';

/** Launches the whole app. It imports every screen, so prefer `renderWithProviders`. */
export async function renderApp(role?: Role) {
  if (role) storeSession(createSession(role));
  render(<App adapters={adapters} apiUrl={API_URL} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}
