import { create } from 'zustand';

interface ConnectionState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
  isSocketConnected: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
  isSocketConnected: false,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceOnline || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}

export function useIsSocketConnected(): boolean {
  return useConnectionStore((state) => state.isSocketConnected);
}
