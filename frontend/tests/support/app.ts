import { cleanup } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { startServices } from '../../src/app/startServices';
import { queryClient } from '../../src/shared/api/queryClient';
import { unloadOutboxes } from '../../src/shared/offline/outboxes';
import { useActivityStore } from '../../src/shared/stores/activity';
import { useConnectivityStore } from '../../src/shared/stores/connectivity';
import { useSessionStore, type Session } from '../../src/shared/stores/session';
import { adapters, device } from './adapters';

export const API_URL = 'https://api.anara.example';

export type Role = Session['role'];

/** The signed-in user's id is `patient-1`, `doctor-1` or `coordinator-1`. */
export function createSession(role: Role, overrides: Partial<Session> = {}): Session {
  const userId = `${role}-1`;
  return {
    token: `${userId}-token`,
    userId,
    role,
    expiresAt: '2999-01-01T00:00:00Z',
    ...overrides,
  };
}

export function storeSession(session: Session) {
  device.secureValues.set('session', JSON.stringify(session));
}

let stopServices: (() => void) | undefined;

// jest-expo has no mock of this native function.
Image.clearMemoryCache = async () => true;

/** Starts the session, the cache and the outboxes from the device's storage, with no screen. */
export async function launchServices(role?: Role | null) {
  if (role) storeSession(createSession(role));
  stopServices = await startServices({ adapters, apiUrl: API_URL });
}

/** Loses what a terminated process loses. The device's storage remains. */
export function terminateApp() {
  cleanup();
  stopServices?.();
  stopServices = undefined;
  unloadOutboxes();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useActivityStore.setState(useActivityStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
}
