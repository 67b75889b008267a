import { encode } from '@googlemaps/polyline-codec';
import { act, screen } from '@testing-library/react-native';
import { Text } from '../../src/components/Text';
import { createFakePlatform } from '../support/fakePlatform';
import { getSocket } from '../support/fakeSocket';
import { createOrder, DROPOFF, PICKUP } from './orderFixture';
import { renderOrder } from './renderOrder';

// Every part of the screen contains text, so the renders of Text show which parts re-rendered.
jest.mock('../../src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/Text').Text),
}));

const MapView = jest.fn(() => null);
const getMapProps = () => MapView.mock.lastCall[0];
const getVehicleMarker = () => getMapProps().markers.find(({ kind }) => kind === 'taxi');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function createStraightRoute({ params }) {
  const points = [params.from, params.to].map((text) => text.split(',').map(Number));
  return { distanceKm: 5, minutes: 12, polyline: encode(points) };
}

async function sendPing(lat, { lng = PICKUP.lng, etaMinutes = 9 } = {}) {
  const ping = {
    orderId: 'order-1',
    lat,
    lng,
    heading: 0,
    at: new Date().toISOString(),
    etaMinutes,
  };
  await act(async () => getSocket().receiveEvent('ping', ping));
  await advanceTime(10);
}

/** Returns a function that counts the route requests after the first ping's. */
async function startTracking(status) {
  const { server } = await renderOrder(
    { status },
    { platform: createFakePlatform({ MapView }), routes: { 'GET /route': createStraightRoute } },
  );
  await act(async () => getSocket().acceptHandshake());
  await sendPing(-17.73);
  await advanceTime(10);
  const initialCount = server.getRequests('GET /route').length;
  return () => server.getRequests('GET /route').length - initialCount;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T09:12:00+11:00') }));
afterEach(() => jest.useRealTimers());

test('re-renders only the map and the ETA on a ping, and leaves the camera alone', async () => {
  await startTracking('driver_arriving');
  const { camera } = getMapProps();
  Text.mockClear();
  MapView.mockClear();

  await sendPing(-17.735, { etaMinutes: 3 });

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['3 min']);
  expect(MapView).toHaveBeenCalledTimes(1);
  expect(getVehicleMarker().position.lat).toBe(-17.735);
  expect(getMapProps().camera).toBe(camera);
});

test.each([
  ['driver_arriving', -0.0001, PICKUP],
  ['on_trip', 0.0001, DROPOFF],
])(
  'shortens the route over 50 pings without a request while %s',
  async (status, latStep, destination) => {
    const countRouteRequests = await startTracking(status);
    for (let index = 1; index <= 50; index++) {
      await advanceTime(2000);
      await sendPing(-17.73 + index * latStep);
    }

    expect(countRouteRequests()).toBe(0);
    expect(getMapProps().route.map(({ lat }) => lat)).toEqual([
      expect.closeTo(-17.73 + 50 * latStep, 5),
      destination.lat,
    ]);
  },
);

test('requests a new route at most once a minute while the driver is off it', async () => {
  const countRouteRequests = await startTracking('driver_arriving');
  for (let index = 1; index <= 15; index++) {
    await advanceTime(10_000);
    await sendPing(-17.73, { lng: PICKUP.lng + index * 0.005 });
  }
  expect(countRouteRequests()).toBe(2);
});

test('polls the order every 90 seconds while live, and every 30 without the socket', async () => {
  const getOrder = jest.fn(() =>
    createOrder({ lastPing: { ...PICKUP, heading: 0, at: new Date().toISOString() } }),
  );
  await renderOrder({}, { routes: { 'GET /orders/order-1': getOrder } });
  await act(async () => getSocket().acceptHandshake());
  await advanceTime(10);

  getOrder.mockClear();
  await advanceTime(95_000);
  expect(getOrder).toHaveBeenCalledTimes(1);

  await act(async () => getSocket().close());
  getOrder.mockClear();
  await advanceTime(95_000);
  expect(getOrder).toHaveBeenCalledTimes(3);
});

test('shows "Position delayed" from 60 seconds after a ping until the next one', async () => {
  await startTracking('on_trip');
  await advanceTime(59_000);
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await advanceTime(4000);
  expect(screen.getByText('Position delayed')).toBeOnTheScreen();
  expect(getVehicleMarker().isStale).toBe(true);

  await sendPing(-17.72);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('shows the last known position and its time while the socket is down', async () => {
  await startTracking('on_trip');
  await act(async () => getSocket().close());

  expect(screen.getByText('Last known position at 09:12')).toBeOnTheScreen();
  expect(getVehicleMarker()).toMatchObject({ position: { lat: -17.73 }, isStale: true });
});

test('shows "Position delayed" when an accepted driver sends no ping for 60 seconds', async () => {
  await renderOrder({ acceptedAt: new Date().toISOString() });
  await act(async () => getSocket().acceptHandshake());
  await advanceTime(58_000);
  expect(screen.queryByText(/Live|Position delayed/)).toBeNull();

  await advanceTime(5000);
  expect(screen.getByText('Position delayed')).toBeOnTheScreen();
});

test.each([
  ['driver_arriving', 'Here'],
  ['on_trip', '9 min'],
])('describes a vehicle at the pickup while %s as "%s"', async (status, expectedText) => {
  await startTracking(status);
  await sendPing(PICKUP.lat + 0.0003);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('zooms in on the pickup once, when the driver is close to it', async () => {
  await startTracking('driver_arriving');
  await sendPing(PICKUP.lat + 0.003);
  const { camera } = getMapProps();
  expect(camera.points.map(({ lat }) => lat - PICKUP.lat)).toEqual([
    expect.closeTo(-0.0031, 4),
    expect.closeTo(0.0031, 4),
  ]);

  await advanceTime(2000);
  await sendPing(PICKUP.lat + 0.001);
  expect(getMapProps().camera).toBe(camera);
});
