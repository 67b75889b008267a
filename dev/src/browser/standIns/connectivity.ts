import type { Connectivity } from '@wantaem/mobile/platform';
import { useDeviceSettings } from '../deviceSettings';

export const connectivity: Connectivity = {
  subscribe: (listener) => {
    const reportState = () => listener(navigator.onLine && !useDeviceSettings.getState().isOffline);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    const unsubscribeSettings = useDeviceSettings.subscribe(reportState);
    reportState();
    return () => {
      controller.abort();
      unsubscribeSettings();
    };
  },
};
