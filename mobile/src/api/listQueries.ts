import {
  keepPreviousData,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@wantaem/domain';
import { useIsOffline } from '../stores/connectionStore';
import type { ApiClient } from './apiClient';
import { useApi } from './ApiContext';
import { hasErrorCode } from './apiError';
import { refreshQueries } from './queryClient';

/** Keeps results on screen while the next load. Offline, they would pass for the new filter's. */
export function usePreviousResults(): typeof keepPreviousData | undefined {
  return useIsOffline() ? undefined : keepPreviousData;
}

export function useNameListQuery(queryKey: QueryKey, path: string): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.get<Page<string>>(path, { signal })).items,
  });
}

/** As `initialData`, opens any listed item at once, also offline. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listKey, type: 'active' })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === itemId);
}

/**
 * Returns null for a withdrawn item, because an error would leave the cached one on screen.
 * The lists under `listKey` may still show the item, so they are refetched.
 */
export async function fetchListedItem<Item>(
  api: ApiClient,
  path: string,
  listKey: QueryKey,
  { client, signal }: Pick<QueryFunctionContext, 'client' | 'signal'>,
): Promise<Item | null> {
  try {
    return await api.get<Item>(path, { signal });
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    refreshQueries(client, listKey);
    return null;
  }
}
