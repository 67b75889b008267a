import {
  calculateFoodDeliveryFee,
  TARIFFS,
  type Coordinates,
  type Restaurant,
} from '@wantaem/domain';
import type { RoutingService } from '../../geo/routing.service.ts';
import { getProviderPosition } from '../../providers/provider.mapper.ts';
import type { ProviderRow } from '../../providers/providers.tables.ts';

/** The figures of both the restaurant list and the order. Null when no road leads to `dropoff`. */
export function estimateDelivery(
  routing: RoutingService,
  restaurant: ProviderRow,
  dropoff: Coordinates,
): Restaurant['delivery'] {
  const position = getProviderPosition(restaurant);
  const route = position && routing.measureRoute(position, dropoff);
  if (!route) return null;
  return {
    fee: calculateFoodDeliveryFee(route.distanceKm, TARIFFS),
    minutes: restaurant.preparationMinutes + route.minutes,
    distanceKm: route.distanceKm,
  };
}
