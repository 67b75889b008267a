import { act, renderHook, waitFor } from '@testing-library/react-native';
import { MINUTE_MS, PORT_VILA } from '@wantaem/domain';
import { useDefaultPickup, useDeviceLocation } from '../../src/components/address';
import '../../src/i18n';
import { startSignedInApi } from '../support/apiHarness';
import { createFakePlatform } from '../support/fakePlatform';

const createFix = (latOffset = 0) => ({
  status: 'located',
  position: { ...PORT_VILA, lat: PORT_VILA.lat + latOffset },
});

/** `openNextScreen` mounts another consumer a minute later, when the device reports `nextResult`. */
async function renderPickup(firstResult) {
  const getCurrentPosition = jest.fn(async () => firstResult);
  const { wrapper } = await startSignedInApi({
    platform: createFakePlatform({ location: { getCurrentPosition } }),
    routes: { 'GET /places/reverse': { ...PORT_VILA, name: 'Central Market' } },
  });
  const { result } = await renderHook(useDefaultPickup, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  async function openNextScreen(nextResult) {
    getCurrentPosition.mockResolvedValue(nextResult);
    await renderHook(useDeviceLocation, { wrapper });
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  return { result, getCurrentPosition, openNextScreen };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['keeps the pickup when the next fix is 11 m away', createFix(0.0001), createFix()],
  ['keeps the pickup when the next fix fails', { status: 'unavailable' }, createFix()],
  ['moves the pickup when the next fix is 550 m away', createFix(0.005), createFix(0.005)],
])('%s', async (_name, nextResult, expectedFix) => {
  const { result, getCurrentPosition, openNextScreen } = await renderPickup(createFix());
  await waitFor(() => expect(result.current).not.toBeNull());
  await openNextScreen(nextResult);

  expect(getCurrentPosition).toHaveBeenCalledTimes(2);
  await waitFor(() => expect(result.current).toMatchObject(expectedFix.position));
});

test('does not request permission again on the next screen after a denial', async () => {
  const { getCurrentPosition, openNextScreen } = await renderPickup({ status: 'denied' });
  await openNextScreen({ status: 'denied' });
  expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});
