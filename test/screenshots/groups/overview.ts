import { placeOrder } from '../../support/journey.ts';
import { AIRPORT_RIDE } from '../../support/payment-steps.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import {
  connectProviders,
  createCatalogInputs,
  signInMainCustomer,
} from '../support/server-data.ts';

const DRIVER_POSITION = { lat: -17.7282, lng: 168.3116 };

/** The five screens of the README. */
export async function captureOverview(session: CaptureSession, server) {
  const customer = await signInMainCustomer(server);
  const providers = await connectProviders(server, customer);
  const meal = await placeOrder(customer, (await createCatalogInputs(server, customer)).food);
  await providers.advanceTo(meal, 'on_the_way');
  await session.launch({ customer });
  await session.capture('active-order');
  await providers.advanceTo(meal, 'completed');

  const { pickup, dropoff } = AIRPORT_RIDE;
  await session.captureRoute('TaxiBooking', 'default', { pickup, dropoff });

  const ride = await placeOrder(customer, AIRPORT_RIDE, 'wallet');
  await providers.advanceTo(ride, 'driver_arriving');
  await providers.sendPing(ride, DRIVER_POSITION);
  await session.captureRoute('OrderTracking', 'driver-arriving', { orderId: ride.id });
  await session.captureRoute('Restaurants');
  await providers.advanceTo(ride, 'completed');
  await session.captureRoute('Wallet');
}
