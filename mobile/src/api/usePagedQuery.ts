import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@wantaem/domain';
import { useApi } from './ApiContext';
import type { ApiError } from './apiError';

export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> extends Pick<
  UseInfiniteQueryOptions<Page<Item>, ApiError, Item[], QueryKey, string | null>,
  'queryKey' | 'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
> {
  path: string;
  params?: object;
  /** Applied to each item before it is cached. */
  mapItem?: (item: Item) => Item;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a cursor-paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  path,
  params,
  mapItem = (item) => item,
  ...options
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const api = useApi();
  return useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await api.get<Page<Item>>(path, { params: { ...params, cursor }, signal });
      return { ...page, items: page.items.map(mapItem) };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
