import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../platform';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import type { SendRequest } from './transport';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/**
 * Tells TanStack Query when the app is online and in the foreground, and polls an unreachable
 * server until it responds. Returns a function that stops it.
 */
export function startConnectionMonitor(
  connectivity: Connectivity,
  sendRequest: SendRequest,
): () => void {
  let isCheckingHealth = false;

  async function checkHealth(): Promise<void> {
    const { isDeviceOnline, isServerReachable } = useConnectionStore.getState();
    if (isServerReachable || !isDeviceOnline || isCheckingHealth) return;
    isCheckingHealth = true;
    // The transport records the outcome.
    await sendRequest({ url: '/health' }).catch(() => undefined);
    isCheckingHealth = false;
  }

  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state) => setOnline(!selectIsOffline(state))),
  );
  const unsubscribeConnectivity = connectivity.subscribe((isDeviceOnline) => {
    useConnectionStore.setState({ isDeviceOnline });
    void checkHealth();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const timer = setInterval(() => void checkHealth(), HEALTH_CHECK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeConnectivity();
  };
}
