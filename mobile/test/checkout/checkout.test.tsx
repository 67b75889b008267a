import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation';
import { setCouponCode } from '../../src/stores/checkoutStore';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { createErrorResponse } from '../support/fakeServer';
import {
  createFakeBackend,
  createPendingResponse,
  getRouteNames,
  openScreen,
  pressButton,
} from './checkoutHarness';

const PLACE_ORDER = 'Place order, 800 VUV';

async function openCheckout(state = {}) {
  const backend = createFakeBackend(state);
  const harness = await openScreen(backend);
  await screen.findByRole('button', { name: PLACE_ORDER, busy: false });
  return { ...harness, ...backend };
}

const getPlaceOrderButton = () => screen.getByRole('button', { name: /^Place order/ });
const selectMethod = async (name: RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }));

describe('the total', () => {
  it('cannot be confirmed while the changed input is being priced', async () => {
    const { routes } = await openCheckout();
    routes['POST /quotes'] = createPendingResponse;
    await act(() => navigationRef.setParams({ qty: 2 }));
    expect(getPlaceOrderButton()).toBeDisabled();
    expect(getPlaceOrderButton()).toHaveAccessibleName('Place order');
  });

  it('is hidden when a refetch of the quote fails', async () => {
    const { routes, queryClient } = await openCheckout();
    routes['POST /quotes'] = createErrorResponse('ITEM_UNAVAILABLE');
    await act(() => queryClient.invalidateQueries());
    await screen.findByText('This item is no longer available.');
    expect(getPlaceOrderButton()).toBeDisabled();
    expect(getPlaceOrderButton()).toHaveAccessibleName('Place order');
  });

  it('is charged after PRICE_CHANGED only once the customer confirms it', async () => {
    const { state } = await openCheckout();
    state.unitPrice = 950;
    await pressButton(PLACE_ORDER);
    await screen.findByText('It was 800 VUV. Nothing has been charged.');
    expect(state.balance).toBe(2000);

    await pressButton('Order for 950 VUV');
    await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'OrderTracking']));
    expect(state.balance).toBe(1050);
  });
});

it.each([
  [800, /^Wallet/],
  [799, /^Cash/],
])('preselects a method that can pay 800 with a balance of %i', async (balance, name) => {
  await openCheckout({ balance });
  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(getPlaceOrderButton()).toBeEnabled();
});

describe('ordering is blocked', () => {
  afterEach(() => jest.useRealTimers());

  it('for the second press of the double tap that opened the checkout', async () => {
    jest.useFakeTimers();
    await openScreen(createFakeBackend());
    await act(() => jest.advanceTimersByTimeAsync(400));
    expect(screen.getByRole('button', { name: PLACE_ORDER })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(400));
    expect(getPlaceOrderButton()).toBeEnabled();
  });

  it('while offline', async () => {
    await openCheckout();
    await act(() => useConnectionStore.setState({ isDeviceOnline: false }));
    expect(getPlaceOrderButton()).toBeDisabled();
  });

  it.each([
    [/^Wallet/, { balance: 500 }, 'You need 300 VUV more', '300'],
    [/^Wallet/, { balance: 799 }, 'You need 1 VUV more', '100'],
    [
      /^Wallet/,
      { balance: 150, amountDue: 200 },
      'You need 850 VUV more, including 200 VUV that is due',
      '850',
    ],
    [/^Cash/, { balance: 100, amountDue: 1000 }, 'Cash is unavailable', '900'],
  ])(
    'for %s with %j, and a top-up is suggested',
    async (method, wallet, expectedMessage, expectedAmount) => {
      await openCheckout(wallet);
      await selectMethod(method);
      await screen.findByText(expectedMessage);
      expect(getPlaceOrderButton()).toBeDisabled();

      await pressButton('Top up');
      expect(getRouteNames()).toEqual(['Home', 'Checkout', 'TopUp']);
      expect(screen.getByLabelText('Amount in VUV')).toHaveDisplayValue(expectedAmount);
    },
  );
});

it('reports no shortfall when the debit arrives before the response', async () => {
  const { state, routes, queryClient } = await openCheckout({ balance: 900 });
  routes['POST /orders'] = createPendingResponse;
  await pressButton(PLACE_ORDER);
  state.balance = 100;
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('100 VUV');
  expect(screen.queryByText('Insufficient balance')).toBeNull();
});

it('shows why a coupon is rejected and orders without it', async () => {
  const { state, server } = await openCheckout();
  state.couponError = { code: 'COUPON_MIN_SUBTOTAL', minSubtotal: 1000 };
  await act(() => setCouponCode('food', 'WELKAM'));
  await screen.findByText('This coupon needs a subtotal of at least 1,000 VUV');

  await pressButton(PLACE_ORDER);
  await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'OrderTracking']));
  expect(server.getRequests('POST /orders')[0].body).toMatchObject({
    couponCode: null,
    expectedTotal: 800,
  });
});

it('opens the instructions of a bank order and preselects that method after a restart', async () => {
  const { restartApp } = await openCheckout();
  await selectMethod(/^Bank transfer/);
  await pressButton(PLACE_ORDER);
  await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'BankTransfer']));

  await restartApp();
  await act(() => navigationRef.navigate('Checkout', {}));
  await screen.findByRole('button', { name: PLACE_ORDER });
  expect(screen.getByRole('radio', { name: /^Bank transfer/ })).toBeChecked();
});
