import type { Coordinates, Route } from '@wantaem/domain';
import { ApiError } from '../../common/api-error.ts';
import { RoutingService } from '../../geo/routing.service.ts';

export function requireRoute(
  routing: RoutingService,
  from: Coordinates | null,
  to: Coordinates,
): Pick<Route, 'distanceKm' | 'minutes'> {
  const route = from && routing.measureRoute(from, to);
  if (!route) throw new ApiError('NO_ROUTE');
  return route;
}
