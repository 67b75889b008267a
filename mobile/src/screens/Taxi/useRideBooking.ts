import type { UseQueryResult } from '@tanstack/react-query';
import type { AddressSnapshot, Quote, RideClass } from '@wantaem/domain';
import { useState } from 'react';
import { useQuoteQuery } from '../../api/queries/checkout';
import { useRouteQuery, type DecodedRoute } from '../../api/queries/geo';
import { areStopsIdentical } from '../../components/address';
import { useCheckout, type Checkout } from '../../components/checkout';

export interface RideBooking {
  hasIdenticalStops: boolean;
  routeQuery: UseQueryResult<DecodedRoute>;
  quoteQueries: Record<RideClass, UseQueryResult<Quote>>;
  rideClass: RideClass;
  setRideClass: (rideClass: RideClass) => void;
  checkout: Checkout;
}

/** Loads the route and both fares in parallel. The checkout shares the selected class's quote. */
export function useRideBooking(
  pickup: AddressSnapshot | null,
  dropoff: AddressSnapshot | null,
): RideBooking {
  const [rideClass, setRideClass] = useState<RideClass>('standard');
  const hasIdenticalStops = areStopsIdentical(pickup, dropoff);
  const routeQuery = useRouteQuery(pickup, hasIdenticalStops ? null : dropoff);
  const trip =
    pickup && dropoff && !hasIdenticalStops && !routeQuery.isError
      ? ({ service: 'taxi', pickup, dropoff } as const)
      : null;

  const checkout = useCheckout(trip && { ...trip, rideClass });
  const { couponCode } = checkout;
  const quoteQueries = {
    standard: useQuoteQuery(trip && { ...trip, couponCode, rideClass: 'standard' }),
    premium: useQuoteQuery(trip && { ...trip, couponCode, rideClass: 'premium' }),
  };
  return { hasIdenticalStops, routeQuery, quoteQueries, rideClass, setRideClass, checkout };
}
