import type { Route } from 'playwright-core';
import type { CaptureSession } from '../support/capture-session.ts';
import { isApiRequest } from '../support/device.ts';
import { SAVED_ADDRESSES, signInMainCustomer } from '../support/server-data.ts';

/** No request reaches the server, so the entity need not exist. */
const ID = '00000000-0000-4000-8000-000000000000';

const PARAMS_BY_ROUTE = {
  Home: undefined,
  TaxiBooking: { pickup: SAVED_ADDRESSES.home, dropoff: SAVED_ADDRESSES.airport },
  Addresses: undefined,
  AddressPicker: { purpose: 'dropoff', address: null },
  Orders: undefined,
  OrderTracking: { orderId: ID },
  Restaurants: undefined,
  Menu: { restaurantId: ID },
  Shop: undefined,
  Product: { productId: ID },
  ReturnRequest: { orderId: ID },
  Services: undefined,
  ServiceDetail: { offerId: ID },
  SlotPicker: { offerId: ID },
  Wallet: undefined,
  WalletTransaction: { transactionId: ID },
  BankTransfer: { transferId: ID },
  Promotions: undefined,
  PointsHistory: undefined,
  Notifications: undefined,
  Help: undefined,
  NewTicket: {},
  Ticket: { ticketId: ID },
  EditProfile: undefined,
};

/** The loading, error and offline state of each screen that reads data, with an empty cache. */
export async function captureUnavailableStates(session: CaptureSession, server) {
  const customer = await signInMainCustomer(server);
  let isFailing = false;
  const pendingRoutes: Route[] = [];
  const failRequest = (route: Route) => route.fulfill({ status: 500 });
  function interceptRequest(route: Route) {
    if (!isApiRequest(route.request())) return route.continue();
    return isFailing ? failRequest(route) : pendingRoutes.push(route);
  }
  await session.launch({
    customer,
    device: { isOffline: true },
    onPageCreated: (page) => page.route('**', interceptRequest),
  });

  for (const [name, params] of Object.entries(PARAMS_BY_ROUTE)) {
    await session.updateSettings({ isOffline: true });
    await session.captureRoute(name, 'offline', params);

    isFailing = false;
    await session.updateSettings({ isOffline: false });
    await session.capture('loading');

    isFailing = true;
    await Promise.all([
      // The app retries once before it shows an error.
      session.runStep(({ page }) => page.waitForRequest(isApiRequest)),
      ...pendingRoutes.splice(0).map(failRequest),
    ]);
    await session.capture('error');
  }
}
