import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useOrderQuery, useOrdersQuery } from '../../src/api/queries/orders';
import { useWalletQuery } from '../../src/api/queries/wallet';
import {
  useNotificationEvents,
  useOrderPosition,
  useOrderRoom,
} from '../../src/api/realtime/hooks';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { startSignedInApi } from '../support/apiHarness';
import { createErrorResponse } from '../support/fakeServer';
import { getSocket } from '../support/fakeSocket';

const orderId = 'order-1';
const ORDER_ROUTE = `GET /orders/${orderId}`;
const STATUSES = ['placed', 'accepted', 'driver_arriving', 'on_trip'];

function createOrder(status, lastPing = null) {
  const version = STATUSES.indexOf(status) + 1;
  const statusHistory = STATUSES.slice(0, version).map((status) => ({ status }));
  return { id: orderId, service: 'taxi', status, version, statusHistory, etaMinutes: 9, lastPing };
}

function createPing(second: number) {
  return { lat: -17.7, lng: 168.3, heading: second, at: `2027-01-01T00:00:0${second}.000Z` };
}

const runAndSettle = (action = () => {}, durationMs = 100) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
const sendEvent = (name, payload) => runAndSettle(() => getSocket().receiveEvent(name, payload));
const sendStatus = (status) =>
  sendEvent('status', { orderId, status, version: createOrder(status).version, etaMinutes: 9 });
const sendPing = (second, etaMinutes) =>
  sendEvent('ping', { orderId, etaMinutes, ...createPing(second) });

async function trackOrder(orderResponse = createOrder('accepted')) {
  const harness = await startSignedInApi({ routes: { [ORDER_ROUTE]: orderResponse } });
  getSocket().acceptHandshake();
  const useTrackedOrder = jest.fn(() => {
    useOrderRoom(orderId);
    return useOrderQuery(orderId).data;
  });
  const order = await renderHook(useTrackedOrder, { wrapper: harness.wrapper });
  const position = await renderHook(() => useOrderPosition(orderId), { wrapper: harness.wrapper });
  await runAndSettle();
  return { ...harness, order, position, useTrackedOrder };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('event order', () => {
  it('never moves the timeline back for a repeated or late status event, or a stale response', async () => {
    const { order } = await trackOrder();
    for (const status of ['driver_arriving', 'on_trip', 'on_trip', 'driver_arriving']) {
      await sendStatus(status);
    }
    expect(order.result.current.status).toBe('on_trip');
    expect(order.result.current.statusHistory.map(({ status }) => status)).toEqual(STATUSES);
  });

  it('repeats a first load that a status event has overtaken', async () => {
    const { order, server } = await trackOrder(() => new Promise(() => {}));
    server.routes[ORDER_ROUTE] = { ...createOrder('accepted'), providerId: 'driver-1' };
    await sendStatus('accepted');
    expect(order.result.current).toMatchObject({ status: 'accepted', providerId: 'driver-1' });
  });

  it('applies a status event to order lists', async () => {
    const { server, wrapper } = await trackOrder();
    server.routes['GET /orders'] = { items: [createOrder('accepted')], nextCursor: null };
    const { result } = await renderHook(() => useOrdersQuery({ state: 'active' }).data, {
      wrapper,
    });
    await sendStatus('driver_arriving');
    expect(result.current).toMatchObject([{ status: 'driver_arriving' }]);
  });

  it('never moves the marker back for a late ping or a stale response', async () => {
    const { position } = await trackOrder(createOrder('on_trip', createPing(1)));
    await sendPing(5, 4);
    await sendPing(3, 6);
    await sendEvent('order', { orderId });
    expect(position.result.current).toEqual({ lastPing: createPing(5), etaMinutes: 4 });
  });

  it('does not re-render the order for a ping', async () => {
    const { position, useTrackedOrder } = await trackOrder();
    useTrackedOrder.mockClear();
    await sendPing(1, 4);
    expect(position.result.current.etaMinutes).toBe(4);
    expect(useTrackedOrder).not.toHaveBeenCalled();
  });

  it('reads the balance from the server after a late wallet event', async () => {
    const { server, wrapper } = await startSignedInApi({
      routes: { 'GET /wallet': { balance: 0 } },
    });
    const { result } = await renderHook(() => useWalletQuery().data, { wrapper });
    server.routes['GET /wallet'] = { balance: 1200 };
    await sendEvent('wallet', { balance: 2000, amountDue: 0, transaction: null });
    expect(result.current).toEqual({ balance: 1200 });
  });
});

describe('recovery', () => {
  it('refreshes once, rejoins and shows the current status after reconnecting with an expired token', async () => {
    const { order, server } = await trackOrder();
    const socket = getSocket();
    await runAndSettle(() => socket.close());
    socket.emit.mockClear();
    expect(useConnectionStore.getState().isSocketConnected).toBe(false);
    server.routes[ORDER_ROUTE] = createOrder('on_trip');
    server.routes['POST /auth/refresh'] = { accessToken: 'access-2', refreshToken: 'refresh-2' };

    await runAndSettle(() => socket.refuseHandshake());
    await runAndSettle(() => expect(socket.acceptHandshake()).toBe('access-2'));

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(socket.emit.mock.calls).toEqual([['join', { orderId }]]);
    expect(order.result.current.status).toBe('on_trip');
    expect(useConnectionStore.getState().isSocketConnected).toBe(true);
  });

  it('keeps reconnecting, without a refresh, while the server cannot check the token', async () => {
    const { server } = await startSignedInApi();
    for (let attempt = 0; attempt < 3; attempt++) {
      await runAndSettle(() => getSocket().refuseHandshake('SERVICE_UNAVAILABLE'), 10_000);
    }
    expect(getSocket().acceptHandshake()).toBe('access-1');
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(0);
  });

  it('signs out when the server closes the socket of a revoked sign-in', async () => {
    await startSignedInApi({
      routes: { 'POST /auth/refresh': createErrorResponse('INVALID_REFRESH_TOKEN') },
    });
    getSocket().acceptHandshake();
    getSocket().close('io server disconnect');
    await runAndSettle(() => getSocket().refuseHandshake());
    expect(useSessionStore.getState().status).toBe('signedOut');
    expect(getSocket().active).toBe(false);
  });

  it('closes the socket while offline and reopens it afterwards', async () => {
    await startSignedInApi();
    useConnectionStore.setState({ isDeviceOnline: false });
    expect(getSocket().active).toBe(false);
    useConnectionStore.setState({ isDeviceOnline: true });
    expect(getSocket().active).toBe(true);
  });

  it('refetches on returning to the foreground', async () => {
    const { order, server } = await trackOrder();
    focusManager.setFocused(false);
    server.routes[ORDER_ROUTE] = createOrder('on_trip');
    await runAndSettle(() => focusManager.setFocused(true));
    expect(order.result.current.status).toBe('on_trip');
  });

  it('polls an active order whose event was lost', async () => {
    const { order, server } = await trackOrder();
    server.routes[ORDER_ROUTE] = createOrder('on_trip');
    await runAndSettle(undefined, 30_100);
    expect(order.result.current.status).toBe('on_trip');
  });
});

it('leaves a room when its last subscriber unmounts', async () => {
  const { order, wrapper } = await trackOrder();
  const secondSubscriber = await renderHook(() => useOrderRoom(orderId), { wrapper });
  await order.unmount();
  expect(getSocket().emit.mock.calls).toEqual([['join', { orderId }]]);
  await secondSubscriber.unmount();
  expect(getSocket().emit).toHaveBeenLastCalledWith('leave', { orderId });
});

it('passes notification events to mounted listeners', async () => {
  const { wrapper } = await startSignedInApi();
  const listener = jest.fn();
  const { unmount } = await renderHook(() => useNotificationEvents(listener), { wrapper });
  await sendEvent('notification', { id: 'first' });
  await unmount();
  await sendEvent('notification', { id: 'second' });
  expect(listener.mock.calls).toEqual([[{ id: 'first' }]]);
});
