import { createElement } from 'react';
import { View } from 'react-native';
import type { AppState, NativeAdapters, NotificationData } from '../../src/shared/adapters';

/** A value that a test changes with `emit`, to which the app subscribes through an adapter. */
function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

function createStorage(values: Map<string, string>) {
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createDevice() {
  const connectivity = createEventSource<boolean>();
  const appState = createEventSource<AppState>();
  return {
    secureValues: new Map<string, string>(),
    encryptedValues: new Map<string, string>(),
    isConnected: true,
    appState: 'active' as AppState,
    events: {
      connectivity,
      appState,
      url: createEventSource<string>(),
      notificationResponse: createEventSource<NotificationData>(),
      deviceToken: createEventSource<{ platform: 'ios' | 'android'; token: string }>(),
    },
    setConnected(isConnected: boolean) {
      this.isConnected = isConnected;
      connectivity.emit(isConnected);
    },
    setAppState(state: AppState) {
      this.appState = state;
      appState.emit(state);
    },
  };
}

function createAdapters({ secureValues, encryptedValues, events }: typeof device): NativeAdapters {
  const createAction = () => jest.fn(async () => {});
  const createPermission = () => ({
    getPermission: jest.fn(async () => 'granted' as const),
    requestPermission: jest.fn(async () => 'granted' as const),
  });

  return {
    secureStorage: createStorage(secureValues),
    encryptedStorage: {
      ...createStorage(encryptedValues),
      listKeys: async (prefix) =>
        [...encryptedValues.keys()].filter((key) => key.startsWith(prefix)).sort(),
      wipe: async () => encryptedValues.clear(),
      consumeFirstLaunch: jest.fn(async () => false),
    },
    files: {
      pickDocument: jest.fn(async () => ({ status: 'cancelled' as const })),
      pickPhoto: jest.fn(async () => ({ status: 'cancelled' as const })),
      consumePendingPhoto: jest.fn(async () => ({ status: 'cancelled' as const })),
      deletePickedFile: createAction(),
      enqueueFile: jest.fn(async ({ uri, ...metadata }) => ({ ...metadata, id: `queued-${uri}` })),
      deleteQueuedFile: createAction(),
      uploadFile: jest.fn(async () => ({ status: 201, body: '{}' })),
      downloadAndShareFile: createAction(),
      shareHtmlAsPdf: createAction(),
    },
    camera: { ...createPermission(), CameraView: () => null },
    calendar: { addEvent: createAction() },
    biometrics: {
      getAvailability: jest.fn(async () => 'available' as const),
      getKind: jest.fn(async () => 'face' as const),
      authenticate: jest.fn(async () => 'success' as const),
    },
    screenPrivacy: {
      preventCapture: createAction(),
      allowCapture: createAction(),
      setAppSwitcherProtection: createAction(),
    },
    notifications: {
      ...createPermission(),
      getDeviceToken: jest.fn(async () => null),
      subscribeToDeviceToken: events.deviceToken.subscribe,
      consumeInitialResponse: jest.fn(async () => null),
      subscribeToResponses: events.notificationResponse.subscribe,
      dismissAll: createAction(),
    },
    links: {
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: events.url.subscribe,
    },
    browser: {
      openUrl: createAction(),
      openAuthSession: jest.fn(async () => 'completed' as const),
    },
    system: {
      openSettings: createAction(),
      callPhoneNumber: createAction(),
      openExternalUrl: createAction(),
    },
    connectivity: {
      subscribe(listener) {
        listener(device.isConnected);
        return events.connectivity.subscribe(listener);
      },
    },
    appState: { getState: () => device.appState, subscribe: events.appState.subscribe },
    device: {
      name: 'Test phone',
      appVersion: '1.0.0',
      getTimeZone: jest.fn(() => 'Europe/London'),
    },
    // Choose a value with fireEvent(screen.getByTestId('date-time-picker'), 'change', value).
    DateTimePicker: (props) => createElement(View, { ...props, testID: 'date-time-picker' }),
  };
}

/** The simulated phone's storage, network and events. It is new for each test. */
export let device = createDevice();

/** In-memory adapters, new for each test. Their actions are `jest.fn`s. */
export let adapters = createAdapters(device);

export function resetAdapters() {
  device = createDevice();
  adapters = createAdapters(device);
}
