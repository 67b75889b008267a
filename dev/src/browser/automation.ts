import { navigationRef } from '@wantaem/mobile/navigation';
import { Dimensions } from 'react-native';
import { useDeviceSettings } from './deviceSettings';

/** Simulates a phone's text size setting. Chromium applies it only under mobile emulation. */
function setFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

// For `npm run screenshots` and the browser's console.
Object.assign(window, {
  automation: { navigation: navigationRef, deviceSettings: useDeviceSettings, setFontScale },
});
