import type { UseQueryResult } from '@tanstack/react-query';
import type { Parcel, Route } from '@wantaem/domain';
import { useState } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useRouteQuery } from '../../api/queries/geo';
import {
  areStopsIdentical,
  useDefaultPickup,
  type SelectedAddress,
} from '../../components/address';
import type { ParcelTemplate } from '../../navigation/params/booking';

export interface ParcelTrip {
  pickup: SelectedAddress | null;
  dropoff: SelectedAddress | null;
  scope: Parcel['scope'];
  hasIdenticalStops: boolean;
  /** Forces the regional scope. */
  hasNoRoute: boolean;
  routeQuery: UseQueryResult<Route>;
  setPickup: (address: SelectedAddress) => void;
  setDropoff: (address: SelectedAddress) => void;
  setScope: (scope: Parcel['scope']) => void;
}

/** Holds its value during a refetch, which clears the error on each return to the foreground. */
function useHasNoRoute({ error, isPending, isFetched }: UseQueryResult<Route>): boolean {
  const [lastValue, setLastValue] = useState(false);
  const hasNoRoute = isPending && isFetched ? lastValue : hasErrorCode(error, 'NO_ROUTE');
  if (hasNoRoute !== lastValue) setLastValue(hasNoRoute);
  return hasNoRoute;
}

export function useParcelTrip(template?: ParcelTemplate): ParcelTrip {
  const defaultPickup = useDefaultPickup();
  const [selectedPickup, setPickup] = useState<SelectedAddress | null>(template?.pickup ?? null);
  const [dropoff, setDropoff] = useState<SelectedAddress | null>(template?.dropoff ?? null);
  const [selectedScope, setScope] = useState<Parcel['scope']>(template?.parcel?.scope ?? 'local');
  const pickup = selectedPickup ?? defaultPickup;
  const hasIdenticalStops = areStopsIdentical(pickup, dropoff);
  const routeQuery = useRouteQuery(pickup, hasIdenticalStops ? null : dropoff);
  const hasNoRoute = useHasNoRoute(routeQuery);

  return {
    pickup,
    dropoff,
    scope: hasNoRoute ? 'regional' : selectedScope,
    hasIdenticalStops,
    hasNoRoute,
    routeQuery,
    setPickup,
    setDropoff,
    setScope,
  };
}
