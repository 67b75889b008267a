import {
  calculateDistanceKm,
  hasFulfilmentStarted,
  MINUTE_MS,
  type Coordinates,
  type Order,
  type Ping,
} from '@wantaem/domain';
import { useMemo, useState } from 'react';
import { useRouteQuery } from '../../api/queries/geo';
import { calculateRouteProgress, createBounds } from './routeProgress';

const APPROACH_RADIUS_KM = 0.35;
const MAX_DEVIATION_KM = 0.12;
const MIN_REROUTE_INTERVAL_MS = MINUTE_MS;

interface TrackedRoute {
  nextStop: 'pickup' | 'dropoff';
  /** The whole leg, or the pickup's streets once the vehicle is in them. Pings keep its identity. */
  cameraPoints: Coordinates[];
  remainingPath: Coordinates[] | undefined;
}

/** Requests one route per leg and shortens it locally. Only leaving the route requests another. */
export function useTrackedRoute(order: Order, ping: Ping | null): TrackedRoute {
  const nextStop = ping && !hasFulfilmentStarted(order) ? 'pickup' : 'dropoff';
  const [origins, setOrigins] = useState<{ pickup?: Ping; dropoff?: Ping }>({});
  const origin = origins[nextStop];
  const from = origin ?? (nextStop === 'dropoff' ? order.pickup : null);
  const to = order[nextStop];
  const { data: route, isError } = useRouteQuery(from, to);
  const progress = useMemo(
    () => route && ping && calculateRouteProgress(route.path, ping),
    [route, ping],
  );

  if (ping) {
    const isRouteNeeded = progress ? progress.deviationKm > MAX_DEVIATION_KM : !from || isError;
    const elapsedMs = origin ? Date.parse(ping.at) - Date.parse(origin.at) : Infinity;
    if (isRouteNeeded && elapsedMs >= MIN_REROUTE_INTERVAL_MS) {
      setOrigins({ ...origins, [nextStop]: ping });
    }
  }

  const isApproaching =
    nextStop === 'pickup' && !!ping && !!to && calculateDistanceKm(ping, to) < APPROACH_RADIUS_KM;
  const cameraPoints = useMemo(
    () =>
      isApproaching
        ? createBounds(to, APPROACH_RADIUS_KM)
        : [from, to, ...(route?.path ?? [])].filter((point) => point !== null),
    [from, to, route, isApproaching],
  );
  return { nextStop, cameraPoints, remainingPath: progress?.remainingPath ?? route?.path };
}
