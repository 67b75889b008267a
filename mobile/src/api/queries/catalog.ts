import {
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  formatCoordinates,
  type CatalogQuery,
  type Coordinates,
  type Menu,
  type Product,
  type Restaurant,
  type RestaurantQuery,
} from '@wantaem/domain';
import { useCallback } from 'react';
import type { ApiClient } from '../apiClient';
import { useApi } from '../ApiContext';
import {
  fetchListedItem,
  findListedItem,
  useNameListQuery,
  usePreviousResults,
} from '../listQueries';
import { POLL_INTERVAL_MS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { getServerTime } from '../serverClock';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

function createNearParams(position: Coordinates | null): { near?: string } {
  return position ? { near: formatCoordinates(position) } : {};
}

export function useCuisinesQuery(): UseQueryResult<string[]> {
  return useNameListQuery(queryKeys.restaurants.cuisines, '/restaurants/cuisines');
}

export function useProductCategoriesQuery(): UseQueryResult<string[]> {
  return useNameListQuery(queryKeys.products.categories, '/products/categories');
}

export function useRestaurantsQuery(
  filter: Pick<RestaurantQuery, 'q' | 'cuisine'>,
  dropoff: Coordinates | null,
): PagedQueryResult<Restaurant> {
  const params = { ...filter, ...createNearParams(dropoff) };
  return usePagedQuery<Restaurant>({
    queryKey: queryKeys.restaurants.list(params),
    path: '/restaurants',
    params,
    placeholderData: usePreviousResults(),
  });
}

export function useMenuQuery(
  restaurantId: string | null,
  dropoff: Coordinates | null,
): UseQueryResult<Menu> {
  const api = useApi();
  const params = createNearParams(dropoff);
  return useQuery({
    queryKey: queryKeys.restaurants.menu(restaurantId, params),
    queryFn: restaurantId
      ? ({ signal }) => api.get<Menu>(`/restaurants/${restaurantId}/menu`, { params, signal })
      : skipToken,
    // Ordering becomes possible at the opening time without a manual refresh.
    refetchInterval: ({ state }) => {
      const nextOpenAt = state.data?.restaurant.nextOpenAt;
      return nextOpenAt
        ? Math.max(POLL_INTERVAL_MS, Date.parse(nextOpenAt) - getServerTime().getTime())
        : false;
    },
  });
}

export function useProductsQuery(
  params: Pick<CatalogQuery, 'q' | 'category'>,
): PagedQueryResult<Product> {
  return usePagedQuery<Product>({
    queryKey: queryKeys.products.list(params),
    path: '/products',
    params,
    placeholderData: usePreviousResults(),
  });
}

function createProductOptions(api: ApiClient, productId: string) {
  return queryOptions({
    queryKey: queryKeys.products.detail(productId),
    queryFn: (context) =>
      fetchListedItem<Product>(api, `/products/${productId}`, queryKeys.products.list({}), context),
  });
}

export function useProductQuery(productId: string): UseQueryResult<Product | null> {
  const queryClient = useQueryClient();
  return useQuery({
    ...createProductOptions(useApi(), productId),
    initialData: () => findListedItem<Product>(queryClient, queryKeys.products.list({}), productId),
    initialDataUpdatedAt: 0,
  });
}

export function useProductQueries(productIds: readonly string[]): UseQueryResult<Product | null>[] {
  const api = useApi();
  return useQueries({ queries: productIds.map((id) => createProductOptions(api, id)) });
}

/** Refetches the given menu or products, to learn their current prices and availability. */
export function useCatalogRefresh(): (
  providerId: string,
  itemIds: readonly string[],
) => Promise<unknown> {
  const queryClient = useQueryClient();
  return useCallback(
    (providerId, itemIds) => {
      const keys = [
        queryKeys.restaurants.menu(providerId, {}),
        ...[...new Set(itemIds)].map(queryKeys.products.detail),
      ];
      return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    },
    [queryClient],
  );
}
