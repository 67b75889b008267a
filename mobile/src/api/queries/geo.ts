import { decode } from '@googlemaps/polyline-codec';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  formatCoordinates,
  type Coordinates,
  type Page,
  type Place,
  type Route,
} from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { queryKeys } from '../queryKeys';

const SEARCH_RESULT_LIMIT = 10;

export function usePlaceSearchQuery(
  searchText: string,
  near: Coordinates,
): UseQueryResult<Place[]> {
  const api = useApi();
  const params = { q: searchText, near: formatCoordinates(near), limit: SEARCH_RESULT_LIMIT };
  return useQuery({
    queryKey: queryKeys.places.search(params),
    queryFn: async ({ signal }) =>
      (await api.get<Page<Place>>('/places', { params, signal })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useNearestPlaceQuery(position: Coordinates | null): UseQueryResult<Place> {
  const api = useApi();
  const params = position && { location: formatCoordinates(position) };
  return useQuery({
    queryKey: queryKeys.places.reverse(params),
    queryFn: params
      ? ({ signal }) => api.get<Place>('/places/reverse', { params, signal })
      : skipToken,
    staleTime: Infinity,
  });
}

export type DecodedRoute = Route & { path: Coordinates[] };

function decodeRoute(route: Route): DecodedRoute {
  return { ...route, path: decode(route.polyline).map(([lat, lng]) => ({ lat, lng })) };
}

export function useRouteQuery(
  from: Coordinates | null,
  to: Coordinates | null,
): UseQueryResult<DecodedRoute> {
  const api = useApi();
  const params = { from: from && formatCoordinates(from), to: to && formatCoordinates(to) };
  return useQuery({
    queryKey: queryKeys.route(params),
    queryFn: from && to ? ({ signal }) => api.get<Route>('/route', { params, signal }) : skipToken,
    select: decodeRoute,
    staleTime: Infinity,
  });
}
