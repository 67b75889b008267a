import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { LocationService } from '../types';

const POSITION_TIMEOUT_MS = 10_000;

/** An older or vaguer position would send the driver to the wrong street. */
const LAST_KNOWN_LIMITS = { maxAge: 120_000, requiredAccuracy: 200 };

/** expo-location has no timeout, and rejects when location services are off. */
function requestPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocationService: LocationService = {
  getCurrentPosition: async () => {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const result =
      (await requestPosition()) ??
      (await Location.getLastKnownPositionAsync(LAST_KNOWN_LIMITS).catch(() => null));
    if (!result) return { status: 'unavailable' };
    const { latitude: lat, longitude: lng } = result.coords;
    return { status: 'located', position: { lat, lng } };
  },
  openSettings: () => Linking.openSettings(),
};
