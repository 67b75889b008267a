import { POLICY } from '@wantaem/domain';
import { createCustomer, placeOrder } from '../../support/journey.ts';
import { AIRPORT_RIDE } from '../../support/payment-steps.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import { connectProviders } from '../support/server-data.ts';

const ROUTE_NAMES = [
  'Addresses',
  'Orders',
  'Wallet',
  'Promotions',
  'PointsHistory',
  'Notifications',
  'Help',
  'NewTicket',
  'Restaurants',
  'FoodCheckout',
  'ShopCart',
  'TaxiBooking',
  'AddressForm',
];

/** The seed fills these lists for every account. */
const PUBLIC_LIST_PATTERN = /\/(coupons|restaurants)(\?|$)/;

/** A new account with no money, on a device that denies access to its location. */
export async function captureEmptyStates(session: CaptureSession, server) {
  const customer = await createCustomer(server);
  await session.launch({
    customer,
    device: { location: 'denied' },
    onPageCreated: (page) =>
      page.route(PUBLIC_LIST_PATTERN, (route) =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  });
  await session.capture('location-denied');
  for (const name of ROUTE_NAMES) await session.captureRoute(name, 'empty', {});

  const providers = await connectProviders(server, customer);
  const ride = await placeOrder(customer, AIRPORT_RIDE);
  await providers.advanceTo(ride, 'accepted');
  await session.openRoute('OrderTracking', { orderId: ride.id });
  await session.captureSheet('common.cancel', 'fee-due');
  await customer.post(`/orders/${ride.id}/cancel`, { expectedFee: POLICY.cancellation.flatFee });
  await session.waitForText('receipt.cancelled.rideTitle');
  await session.captureRoute('Wallet', 'amount-due');
}
