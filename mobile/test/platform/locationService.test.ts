import * as Location from 'expo-location';
import { expoLocationService } from '../../src/platform/native/expoLocationService';

jest.mock('expo-location');

const fix = { coords: { latitude: -17.74, longitude: 168.31 } };
const located = { status: 'located', position: { lat: -17.74, lng: 168.31 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('returns the current position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
  expect(await expoLocationService.getCurrentPosition()).toEqual(located);
});

it('returns denied without requesting a position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoLocationService.getCurrentPosition()).toEqual({ status: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('returns unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await expoLocationService.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it.each([
  [fix, located],
  [null, { status: 'unavailable' }],
])('uses the last known position %j after the timeout', async (lastKnown, expected) => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  const result = expoLocationService.getCurrentPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual(expected);
});
