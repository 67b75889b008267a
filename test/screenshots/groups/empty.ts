import { createCustomer } from '../../support/journey.ts';
import type { CaptureSession } from '../support/capture-session.ts';

const ROUTE_NAMES = [
  'Addresses',
  'Orders',
  'Wallet',
  'Promotions',
  'PointsHistory',
  'Notifications',
  'Help',
  'NewTicket',
  'FoodCheckout',
  'ShopCart',
  'TaxiBooking',
  'AddressForm',
];

/** A new account on a device that denies access to its location. */
export async function captureEmptyStates(session: CaptureSession, server) {
  await session.launch({ customer: await createCustomer(server), device: { location: 'denied' } });
  await session.capture('location-denied');
  for (const name of ROUTE_NAMES) await session.captureRoute(name, 'empty', {});
}
