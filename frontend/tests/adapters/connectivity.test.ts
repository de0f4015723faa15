import { AppState } from 'react-native';
import { createConnectivity } from '../../adapters/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const native = jest.requireMock('@react-native-community/netinfo');

test("reachability is tested against the API's health route", () => {
  createConnectivity('https://api.example');

  expect(native.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

test('a check in flight does not change the reported state', () => {
  const listener = jest.fn();
  createConnectivity('https://api.example').subscribe(listener);

  for (const isInternetReachable of [null, false, null, true]) {
    native.addEventListener.mock.lastCall[0]({ isInternetReachable });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the state is read again on return to the foreground', () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  createConnectivity('https://api.example');

  for (const status of ['background', 'active'] as const) {
    addAppStateListener.mock.lastCall![1](status);
  }

  expect(native.refresh).toHaveBeenCalledTimes(1);
});
