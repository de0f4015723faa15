import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import '../src/shared/i18n';
import { resetApiStubs } from './support/api';
import { resetAdapters } from './support/adapters';
import { terminateApp } from './support/app';
import { setWindow } from './support/window';

const installFakeClock = () => jest.useFakeTimers({ now: Date.parse('2027-01-11T09:00:00Z') });

setUpTests();
// Measured on the fake clock, which `findBy` and `waitFor` advance.
configure({ asyncUtilTimeout: 10_000 });
// React's scheduler keeps this object, and would otherwise split its work by real time.
performance.now = () => Date.now();
// For dates that a test file computes while it loads.
installFakeClock();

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
  // Each test gets a new clock, so no timer fires in a later test or keeps the process alive.
  installFakeClock();
  resetAdapters();
  resetApiStubs();
  setWindow();
});

afterEach(async () => {
  terminateApp();
  // A debounced function stays scheduled in its module until its timer has fired.
  await jest.runOnlyPendingTimersAsync();
});
