import { seedInputs } from '@wantaem/dev';
import type { CaptureSession } from '../support/capture-session.ts';
import { createCustomerWithAddresses, findItem, SAVED_ADDRESSES } from '../support/server-data.ts';

export async function captureTaxi(session: CaptureSession, server) {
  const customer = await createCustomerWithAddresses(server, 500);
  await session.launch({ customer });
  await session.capture('default');
  await session.captureOffline();
  await session.click('common.menu.open');
  await session.capture('drawer');

  await session.captureRoute('AddressPicker', 'default', { purpose: 'dropoff', address: null });
  await session.fill('addresses.search.label', 'market');
  await session.waitForText('Luganville Market');
  await session.capture('results');
  await session.fill('addresses.search.label', 'qqqq');
  await session.waitForText('addresses.search.emptyTitle');
  await session.capture('no-results');
  await session.captureRoute('AddressPin', 'default', { purpose: 'pickup', address: null });

  await session.captureRoute('TaxiBooking', 'default', { dropoff: SAVED_ADDRESSES.airport });
  await session.captureSheet('taxi.fareDetails', 'fare-details');
  await session.captureSheet('checkout.coupon.add', 'coupons');
  await session.click('checkout.paymentMethod');
  await session.capture('payment-methods');
  await session.click('common.paymentMethods.wallet', 'radio');
  await session.capture('insufficient-balance');
  await session.captureOffline();
  await session.captureRoute('TaxiBooking', 'no-route', {
    dropoff: seedInputs.REGIONAL_PARCEL.dropoff,
  });

  await session.captureRoute('Addresses');
  await session.captureRoute('AddressForm', 'edit', {
    address: await findItem(customer, '/addresses', { label: 'Home' }),
  });
  await session.captureSheet('addresses.delete.open', 'delete');
}
