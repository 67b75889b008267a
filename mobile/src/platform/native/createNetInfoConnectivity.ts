import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

const RECHECK_INTERVAL_MS = 180_000;

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // On iOS the default is to poll Google. `configure` drops listeners, so it precedes them.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityLongTimeout: RECHECK_INTERVAL_MS,
    // Android's own probe reports whether Google responds, which says nothing about the backend.
    useNativeReachability: false,
  });

  return {
    // A phone without data credit is connected but reaches nothing. Null means not yet known.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
