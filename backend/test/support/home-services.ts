import { addMilliseconds, DAY_MS, getVanuatuDate } from '@wantaem/domain';
import type { Customer, Provider } from './actors.ts';
import { NEARBY_HOME } from './catalog.ts';

export const FIXED_PRICE_OFFER = {
  name: 'Tap repair',
  category: 'plumbing',
  priceType: 'fixed',
  price: 2000,
  slotMinutes: 60,
};

export const BOOKING_DATE = getVanuatuDate(addMilliseconds(new Date(), 2 * DAY_MS));

/** Returns the input that books the first slot of a new offer. */
export async function createServiceInput(customer: Customer, professional: Provider) {
  const offer = await professional.post('/provider/offers', FIXED_PRICE_OFFER);
  const { items } = await customer.get(`/services/${offer.id}/slots?date=${BOOKING_DATE}`);
  return { service: 'service', offerId: offer.id, slotStart: items[0].start, dropoff: NEARBY_HOME };
}
