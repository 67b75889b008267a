import * as Location from 'expo-location';
import type { LocationService } from '../types';

const POSITION_TIMEOUT_MS = 10_000;

/** An older or vaguer position would send the driver to the wrong street. */
const LAST_KNOWN_LIMITS = { maxAge: 120_000, requiredAccuracy: 200 };

/** expo-location has no timeout, and rejects when location services are off. */
function requestPosition(
  mayShowUserSettingsDialog: boolean,
): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** The position is read on each return to the foreground, so each dialog shows once per launch. */
export function createExpoLocationService(): LocationService {
  let hasRequestedPermission = false;
  let hasRequestedPosition = false;

  return {
    getCurrentPosition: async () => {
      const { granted } = hasRequestedPermission
        ? await Location.getForegroundPermissionsAsync()
        : await Location.requestForegroundPermissionsAsync();
      hasRequestedPermission = true;
      if (!granted) return { status: 'denied' };
      const result =
        (await requestPosition(!hasRequestedPosition)) ??
        (await Location.getLastKnownPositionAsync(LAST_KNOWN_LIMITS).catch(() => null));
      hasRequestedPosition = true;
      if (!result) return { status: 'unavailable' };
      const { latitude: lat, longitude: lng } = result.coords;
      return { status: 'located', position: { lat, lng } };
    },
  };
}
