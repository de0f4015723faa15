import { createConnectivity } from '../../adapters/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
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
