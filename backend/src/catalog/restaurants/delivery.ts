import { calculateFoodDeliveryFee, TARIFFS, type Restaurant } from '@wantaem/domain';
import type { RouteMeter } from '../../geo/routing/router.ts';
import { getProviderPosition } from '../../providers/provider.mapper.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';

/** The figures of both the restaurant list and the order. Null when no road leads to the drop-off. */
export function estimateDelivery(
  restaurant: ProviderRow,
  measureRoute: RouteMeter,
): Restaurant['delivery'] {
  const position = getProviderPosition(restaurant);
  const route = position && measureRoute(position);
  if (!route) return null;
  return {
    fee: calculateFoodDeliveryFee(route.distanceKm, TARIFFS),
    minutes: restaurant.preparationMinutes + route.minutes,
    distanceKm: route.distanceKm,
  };
}
