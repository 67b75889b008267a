import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { STORAGE_KEYS, type DeviceSettings } from '../protocol';

export const useDeviceSettings = create<DeviceSettings>()(
  persist((): DeviceSettings => ({ isOffline: false, isPushDenied: false, location: 'portVila' }), {
    name: STORAGE_KEYS.deviceSettings,
  }),
);

// The dev panel changes the settings from the page around the app's iframe.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEYS.deviceSettings) void useDeviceSettings.persist.rehydrate();
});
