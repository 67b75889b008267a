import type { Platform } from '@wantaem/mobile/platform';
import { createBrowserMapView } from '../map/browser/createBrowserMapView';
import { DEV_PATHS } from '../protocol';
import { useDeviceSettings } from './deviceSettings';
import { showBanner } from './standIns/bannerStore';
import { connectivity } from './standIns/connectivity';
import { imagePicker } from './standIns/imagePicker';
import { locationService } from './standIns/locationService';
import { pushService } from './standIns/pushService';
import { socialSignIn } from './standIns/socialSignIn';
import { tokenStore } from './standIns/tokenStore';

export const browserPlatform: Platform = {
  apiUrl: window.origin,
  MapView: createBrowserMapView(window.origin + DEV_PATHS.map),
  tokenStore,
  push: pushService,
  location: locationService,
  imagePicker,
  connectivity,
  socialSignIn,
  openSettings: () => {
    useDeviceSettings.setState({ location: 'portVila', isPushDenied: false });
    showBanner({ title: 'Phone settings', body: 'Location and notifications are now allowed.' });
    return Promise.resolve();
  },
  shareText: (text) => Promise.resolve(showBanner({ title: 'Shared', body: text })),
};
