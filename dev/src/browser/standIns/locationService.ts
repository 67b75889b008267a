import { PORT_VILA } from '@wantaem/domain';
import type { LocationResult, LocationService } from '@wantaem/mobile/platform';
import type { DeviceSettings } from '../../protocol';
import { useDeviceSettings } from '../deviceSettings';

const SYDNEY = { lat: -33.8688, lng: 151.2093 };

const RESULTS: Record<DeviceSettings['location'], Promise<LocationResult>> = {
  portVila: Promise.resolve({ status: 'located', position: PORT_VILA }),
  abroad: Promise.resolve({ status: 'located', position: SYDNEY }),
  pending: new Promise(() => undefined),
  denied: Promise.resolve({ status: 'denied' }),
};

export const locationService: LocationService = {
  getCurrentPosition: () => RESULTS[useDeviceSettings.getState().location],
};
