import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // On iOS the default is to poll Google. `configure` drops listeners, so it precedes them.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    // Android reports `isInternetReachable: false` wherever its own probe is blocked or slow, so
    // the app's requests decide whether the server is reachable. Null means not yet known.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
