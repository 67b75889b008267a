import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendAttempt } from '../../src/api/attempts';
import { navigationRef } from '../../src/navigation';
import { useAttemptStore } from '../../src/stores/attemptStore';
import { onOrderPlaced } from '../../src/stores/orderPlacedEvents';
import { startSignedInApi } from '../support/apiHarness';
import { createErrorResponse, TIMEOUT_ERROR } from '../support/fakeServer';
import {
  createFakeBackend,
  createPendingResponse,
  getRouteNames,
  openScreen,
  pressButton,
} from './checkoutHarness';

const ORDER_ROUTE = 'POST /orders';
const RESOLVE_ROUTE = 'POST /idempotency-keys/:key/resolve';
const PLACE_ORDER = 'Place order, 800 VUV';

const orderPlacedListener = jest.fn();
onOrderPlaced(orderPlacedListener);

let backend;
beforeEach(() => {
  backend = createFakeBackend();
  orderPlacedListener.mockClear();
});

/** The server handles each request, but the app receives `createResponse()` instead. */
function replaceResponses(route: string, createResponse: () => unknown = () => TIMEOUT_ERROR) {
  backend.routes[route] = (request) => {
    backend.handlers[route](request);
    return createResponse();
  };
}

async function expectSingleOrderOpened() {
  await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'OrderTracking']));
  expect(backend.state.balance).toBe(1200);
  expect(orderPlacedListener).toHaveBeenCalledTimes(1);
  expect(orderPlacedListener.mock.calls[0][1].items).toEqual([{ refId: 'item-1', qty: 1 }]);
}

describe('after a lost response', () => {
  it('opens the existing order and charges once', async () => {
    replaceResponses(ORDER_ROUTE);
    await openScreen(backend);
    await pressButton(PLACE_ORDER);
    await expectSingleOrderOpened();
    expect(screen.getByText('Your order went through')).toBeOnTheScreen();
  });

  it('opens the existing order when the retry is rate limited', async () => {
    replaceResponses(
      ORDER_ROUTE,
      jest.fn(() => createErrorResponse('RATE_LIMITED')).mockReturnValueOnce(TIMEOUT_ERROR),
    );
    await openScreen(backend);
    await pressButton(PLACE_ORDER);
    await expectSingleOrderOpened();
  });

  it('blocks another order until the key is resolved', async () => {
    replaceResponses(ORDER_ROUTE);
    backend.routes[RESOLVE_ROUTE] = TIMEOUT_ERROR;
    await openScreen(backend);
    await pressButton(PLACE_ORDER);
    await screen.findByText('Checking whether your order went through');

    await act(() => navigationRef.goBack());
    await act(() => navigationRef.navigate('Checkout', { qty: 2 }));
    expect(await screen.findByRole('button', { name: 'Place order, 1,600 VUV' })).toBeDisabled();

    backend.routes[RESOLVE_ROUTE] = backend.handlers[RESOLVE_ROUTE];
    await expectSingleOrderOpened();
  });

  it('opens the one top-up that was created', async () => {
    replaceResponses('POST /wallet/topups');
    await openScreen(backend, 'TopUp');
    await screen.findByText('Balance now');
    await fireEvent.press(screen.getByRole('radio', { name: '5,000 VUV' }));
    await pressButton('Continue, 5,000 VUV');
    await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'BankTransfer']));
    expect(backend.state.topUpCount).toBe(1);
  });

  it('reports the coupon of the one redemption', async () => {
    replaceResponses('POST /loyalty/redemptions');
    await openScreen(backend, 'Promotions');
    await pressButton('Swap 100 points for 100 VUV');
    await screen.findByText('Points swapped. Your coupon is POEN-1.');
    expect(await screen.findByText('150')).toBeOnTheScreen();
  });
});

it('voids the key of a delayed request, so that ordering again charges once', async () => {
  backend.routes[ORDER_ROUTE] = TIMEOUT_ERROR;
  const { server } = await openScreen(backend);
  await pressButton(PLACE_ORDER);
  await screen.findByText(/did not go through and nothing was charged/);

  const [delayedRequest] = server.getRequests(ORDER_ROUTE);
  backend.handlers[ORDER_ROUTE](delayedRequest);
  backend.routes[ORDER_ROUTE] = backend.handlers[ORDER_ROUTE];
  await pressButton(PLACE_ORDER);
  await expectSingleOrderOpened();
});

describe('after a restart during placement', () => {
  it('opens the existing order, on that start only', async () => {
    replaceResponses(ORDER_ROUTE, createPendingResponse);
    const { restartApp } = await openScreen(backend);
    await pressButton(PLACE_ORDER);
    await waitFor(() => expect(backend.state.balance).toBe(1200));

    await restartApp();
    await expectSingleOrderOpened();

    backend.routes[RESOLVE_ROUTE] = createPendingResponse;
    await restartApp();
    expect(useAttemptStore.getState().attempt).toBeNull();
  });

  it('reports that no order exists and keeps the cart', async () => {
    backend.routes[ORDER_ROUTE] = createPendingResponse;
    const { restartApp, server } = await openScreen(backend);
    await pressButton(PLACE_ORDER);
    await waitFor(() => expect(server.getRequests(ORDER_ROUTE)).toHaveLength(1));

    await restartApp();
    await screen.findByText('Your last order did not go through. Nothing was charged.');
    backend.handlers[ORDER_ROUTE](server.getRequests(ORDER_ROUTE)[0]);
    expect(backend.state.balance).toBe(2000);
    expect(orderPlacedListener).not.toHaveBeenCalled();
  });
});

describe('sendAttempt', () => {
  it('sends one request for two concurrent calls', async () => {
    const services = await openScreen(backend);
    const sendTopUp = () => sendAttempt(services, 'topUp', { amount: 1000 });
    await act(() => Promise.all([sendTopUp(), sendTopUp()]));
    expect(backend.state.topUpCount).toBe(1);
  });

  it('does not resolve the key after its customer has signed out', async () => {
    const services = await startSignedInApi(backend);
    replaceResponses('POST /wallet/topups', () => services.session.signOut());
    expect(await sendAttempt(services, 'topUp', { amount: 1000 })).toBeNull();
  });

  it('sends nothing when the key cannot be persisted', async () => {
    const services = await openScreen(backend);
    await act(async () => {
      jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
      await expect(sendAttempt(services, 'topUp', { amount: 1000 })).rejects.toThrow('SQLITE_FULL');
    });
    expect(backend.state.topUpCount).toBe(0);
    expect(await screen.findByRole('button', { name: PLACE_ORDER, busy: false })).toBeEnabled();
  });
});
