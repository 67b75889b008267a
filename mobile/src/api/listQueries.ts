import {
  keepPreviousData,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@wantaem/domain';
import { useIsOffline } from '../stores/connectionStore';
import { useApi } from './ApiContext';
import { hasErrorCode } from './apiError';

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

/** Null replaces a cached item that was withdrawn, which an error would leave on screen. */
export function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'NOT_FOUND')) return null;
  throw error;
}
