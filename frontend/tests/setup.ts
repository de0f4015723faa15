import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import '../src/shared/i18n';
import { resetApiStubs } from './support/api';
import { resetAdapters } from './support/adapters';
import { terminateApp } from './support/app';

setUpTests();
// A cold screen renders slowly on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });
// A fetch that settles after its test starts a cache timer, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
// Query results and FlashList's first frame arrive on timers. Inside `act` they render at once,
// and otherwise possibly after the `findBy` that awaited them.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => act(() => void callback(time)));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders every row unless it can measure, and its own jestSetup.js is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./support/socket').createSocket }));

beforeEach(() => {
  resetAdapters();
  resetApiStubs();
});

afterEach(terminateApp);
