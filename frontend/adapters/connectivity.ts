import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityAdapter } from '../src/shared/adapters';

export function createConnectivity(apiUrl: string): ConnectivityAdapter {
  // By default NetInfo polls a Google address, which says nothing about the clinic's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // iOS sends no event for a change in the background, and NetInfo stops polling while offline.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is null or undefined while a check is in flight.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
  };
}
