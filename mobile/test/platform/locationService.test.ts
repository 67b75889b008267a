import * as Location from 'expo-location';
import { createExpoLocationService } from '../../src/platform/native/createExpoLocationService';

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
  expect(await createExpoLocationService().getCurrentPosition()).toEqual(located);
});

it('returns denied without requesting a position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createExpoLocationService().getCurrentPosition()).toEqual({ status: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('returns unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await createExpoLocationService().getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it.each([
  [fix, located],
  [null, { status: 'unavailable' }],
])('uses the last known position %j after the timeout', async (lastKnown, expected) => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  const result = createExpoLocationService().getCurrentPosition();
  await jest.runAllTimersAsync();
  expect(await result).toEqual(expected);
});

it('shows each system dialog once, and notices a permission granted in the settings', async () => {
  const service = createExpoLocationService();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await service.getCurrentPosition();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
  await service.getCurrentPosition();

  expect(await service.getCurrentPosition()).toEqual(located);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: true }],
    [{ mayShowUserSettingsDialog: false }],
  ]);
});
