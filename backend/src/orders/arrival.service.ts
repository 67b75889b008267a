import { Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  hasFulfilmentStarted,
  isAwaitingAcceptance,
  isDriverService,
  MINUTE_MS,
  type Coordinates,
} from '@wantaem/domain';
import { RoutingService } from '../geo/routing.service.ts';
import type { OrderRow } from './orders.tables.ts';

type Arrival = Pick<OrderRow, 'arrivalAt' | 'isArrivalStated'>;
type OrderProgress = Arrival &
  Pick<OrderRow, 'service' | 'status' | 'pickup' | 'dropoff' | 'parcel' | 'minutes' | 'endedAt'>;

/** Where the provider is heading, or null while nobody is travelling by road for the order. */
export function getDestination(order: OrderProgress): 'pickup' | 'dropoff' | null {
  if (order.endedAt || isAwaitingAcceptance(order.status) || order.service === 'service') {
    return null;
  }
  if (hasFulfilmentStarted(order)) return order.parcel?.scope === 'regional' ? null : 'dropoff';
  return isDriverService(order.service) ? 'pickup' : null;
}

export function calculateEtaMinutes(
  { arrivalAt }: Pick<OrderRow, 'arrivalAt'>,
  now: Date,
): number | null {
  return arrivalAt === null
    ? null
    : Math.max(1, Math.round((Date.parse(arrivalAt) - now.getTime()) / MINUTE_MS));
}

function createArrival(minutes: number | null, now: Date, isArrivalStated = false): Arrival {
  return {
    arrivalAt: minutes === null ? null : addMilliseconds(now, minutes * MINUTE_MS).toISOString(),
    isArrivalStated,
  };
}

@Injectable()
export class ArrivalService {
  constructor(private readonly routing: RoutingService) {}

  /** An ETA that the provider stated holds until it has passed. Otherwise the route decides. */
  estimateArrival(
    order: OrderProgress,
    position: Coordinates | null,
    now: Date,
    statedMinutes?: number,
  ): Arrival {
    if (order.endedAt || isAwaitingAcceptance(order.status)) return createArrival(null, now);
    if (statedMinutes !== undefined) return createArrival(statedMinutes, now, true);
    const { arrivalAt, isArrivalStated } = order;
    if (isArrivalStated && arrivalAt && new Date(arrivalAt) > now) {
      return { arrivalAt, isArrivalStated };
    }
    if (order.service === 'food' && !hasFulfilmentStarted(order)) {
      return arrivalAt ? { arrivalAt, isArrivalStated } : createArrival(order.minutes, now);
    }
    const destination = getDestination(order);
    const target = destination && order[destination];
    const route = position && target && this.routing.measureRoute(position, target);
    return createArrival(route?.minutes ?? null, now);
  }
}
