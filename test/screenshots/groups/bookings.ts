import { seedInputs } from '@wantaem/dev';
import { placeOrder } from '../../support/journey.ts';
import type { CaptureSession } from '../support/capture-session.ts';
import {
  connectProviders,
  createCustomerWithAddresses,
  findByName,
  findFreeSlot,
  SAVED_ADDRESSES,
} from '../support/server-data.ts';

export async function captureBookings(session: CaptureSession, server) {
  const customer = await createCustomerWithAddresses(server, 10_000);
  const providers = await connectProviders(server, customer);
  const offer = await findByName(customer, '/services', 'House cleaning');
  const slotStart = await findFreeSlot(customer, offer.id);
  await session.launch({ customer });

  await session.captureRoute('Services');
  await session.captureRoute('ServiceDetail', 'default', { offerId: offer.id });
  await session.captureRoute('SlotPicker', 'default', { offerId: offer.id });
  await session.runStep(({ page }) => page.getByRole('radio', { disabled: false }).last().click());
  await session.captureScrolled();
  await session.captureRoute('ServiceCheckout', 'default', { offer, slotStart, hours: 2 });
  const booking = await placeOrder(customer, {
    service: 'service',
    offerId: offer.id,
    dropoff: SAVED_ADDRESSES.home,
    slotStart,
  });
  await providers.advanceTo(booking, 'scheduled');
  await session.captureRoute('OrderTracking', 'scheduled', { orderId: booking.id });

  const input = seedInputs.REGIONAL_PARCEL;
  await session.captureRoute('ParcelForm');
  await session.click('common.continue');
  await session.capture('invalid');
  await session.captureRoute('ParcelCheckout', 'default', { input });
  const parcel = await placeOrder(customer, input, 'wallet');
  await providers.advanceTo(parcel, 'on_the_way');
  await session.captureRoute('OrderTracking', 'regional-parcel', { orderId: parcel.id });
  await session.captureScrolled();
  await providers.advanceTo(parcel, 'completed');

  await session.captureRoute('ParcelForm', 'regional', { template: input });
  await session.fill('parcel.contents', 'Kava');
  await session.captureScrolled();
  await session.openRoute('Services');
  await session.waitForText('common.discard.title');
  await session.capture('discard');
}
