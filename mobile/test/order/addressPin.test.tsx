import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PORT_VILA } from '@wantaem/domain';
import { BackHandler, Platform } from 'react-native';
import { queryKeys } from '../../src/api/queryKeys';
import { AddressPinScreen } from '../../src/screens/Addresses/AddressPinScreen';
import { createFakePlatform } from '../support/fakePlatform';
import { renderScreen } from '../support/renderScreen';

const SYDNEY = { lat: -33.87, lng: 151.21 };
const MELE = { lat: -17.69, lng: 168.27 };
const MARKET = { ...PORT_VILA, id: 'market', name: 'Central Market', locality: 'Town' };

const MapView = jest.fn(() => null);
const getMapProps = () => MapView.mock.lastCall[0];
const getConfirmButton = () => screen.getByRole('button', { name: 'Use this place' });

function renderPinScreen(getCurrentPosition, routes = { 'GET /places/reverse': MARKET }) {
  return renderScreen(AddressPinScreen, {
    params: { purpose: 'pickup', address: null },
    platform: createFakePlatform({ MapView, location: { getCurrentPosition } }),
    routes: { 'GET /places': { items: [{ ...MELE, id: 'mele', name: 'Mele' }] }, ...routes },
  });
}

test.each([
  ['is denied', async () => ({ status: 'denied' }), 1],
  ['never resolves', () => new Promise(() => {}), 0],
  ['is outside Vanuatu', async () => ({ status: 'located', position: SYDNEY }), 0],
])(
  'offers pin and search from Port Vila when location %s',
  async (_name, getPosition, bannerCount) => {
    await renderPinScreen(getPosition);

    await screen.findByText('Central Market, Town');
    expect(getMapProps().camera.center).toEqual(PORT_VILA);
    expect(getConfirmButton()).toBeEnabled();
    expect(screen.queryAllByText(/Location is off/)).toHaveLength(bannerCount);

    await fireEvent.changeText(screen.getByLabelText('Search for a place'), 'mele');
    await fireEvent.press(await screen.findByRole('button', { name: 'Mele' }));
    expect(getMapProps().camera.center).toMatchObject(MELE);
  },
);

test('keeps a placed pin when the location resolves late', async () => {
  let resolvePosition;
  const { queryClient } = await renderPinScreen(
    () => new Promise((resolve) => (resolvePosition = resolve)),
  );
  const { camera, onCenterChange } = getMapProps();
  await act(async () => onCenterChange({ lat: -17.75, lng: 168.32 }));

  await act(async () => resolvePosition({ status: 'located', position: MELE }));
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.deviceLocation)).toBeDefined());

  expect(getMapProps().camera).toBe(camera);
});

test('accepts a pin without a landmark, but none outside Vanuatu', async () => {
  await renderPinScreen(async () => ({ status: 'unavailable' }), {});
  await screen.findByText('Pin on the map');
  expect(getConfirmButton()).toBeEnabled();

  await act(async () => getMapProps().onCenterChange(SYDNEY));
  expect(screen.getByText('Outside Vanuatu')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test("closes the search results on Android's back action", async () => {
  await renderPinScreen(async () => ({ status: 'unavailable' }));
  await screen.findByText('Central Market, Town');
  const platformOs = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await fireEvent.changeText(screen.getByLabelText('Search for a place'), 'mele');
  platformOs.restore();
  await screen.findByRole('button', { name: 'Mele' });

  await act(async () => addListener.mock.lastCall[1]());
  expect(screen.queryByRole('button', { name: 'Mele' })).toBeNull();
  expect(getConfirmButton()).toBeEnabled();
});
