import {
  calculateLocalParcelPrice,
  calculateRegionalParcelPrice,
  TARIFFS,
  type OrderPrice,
} from '@wantaem/domain';
import type { ParcelTrip } from './useParcelTrip';

/**
 * A quote needs the whole form, so the form previews the price with the server's own rules.
 * Null until the route (local) or the weight (regional) is known.
 */
export function calculatePricePreview(
  { scope, routeQuery: { data: route } }: ParcelTrip,
  weightKg: number | undefined,
): OrderPrice | null {
  const price =
    scope === 'local'
      ? route && calculateLocalParcelPrice(route.distanceKm, TARIFFS)
      : weightKg !== undefined && calculateRegionalParcelPrice(weightKg, TARIFFS);
  if (!price) return null;
  return {
    ...price,
    total: price.subtotal,
    deliveryFee: 0,
    discount: 0,
    couponCode: null,
    distanceKm: null,
    expectedDeliveryAt: null,
  };
}
