import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getVanuatuDate,
  type CatalogQuery,
  type Page,
  type ServiceOffer,
  type Slot,
  type SlotDay,
} from '@wantaem/domain';
import { useCallback } from 'react';
import { useApi } from '../ApiContext';
import {
  fetchListedItem,
  findListedItem,
  useNameListQuery,
  usePreviousResults,
} from '../listQueries';
import { POLL_INTERVAL_MS, refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

/** Slots pass and get booked, so they are polled and never reused once off screen. */
const AVAILABILITY_OPTIONS = { gcTime: 0, refetchInterval: POLL_INTERVAL_MS };

export function useServiceCategoriesQuery(): UseQueryResult<string[]> {
  return useNameListQuery(queryKeys.services.categories, '/services/categories');
}

export function useOffersQuery(
  params: Pick<CatalogQuery, 'q' | 'category'>,
): PagedQueryResult<ServiceOffer> {
  return usePagedQuery<ServiceOffer>({
    queryKey: queryKeys.services.list(params),
    path: '/services',
    params,
    placeholderData: usePreviousResults(),
  });
}

export function useOfferQuery(offerId: string): UseQueryResult<ServiceOffer | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const listKey = queryKeys.services.list({});
  return useQuery({
    queryKey: queryKeys.services.detail(offerId),
    queryFn: (context) =>
      fetchListedItem<ServiceOffer>(api, `/services/${offerId}`, listKey, context),
    // Each step of a booking shows the price, and so starts by checking it.
    staleTime: 0,
    initialData: () => findListedItem<ServiceOffer>(queryClient, listKey, offerId),
    initialDataUpdatedAt: 0,
  });
}

export function useSlotDaysQuery(offerId: string, hours: number): UseQueryResult<SlotDay[]> {
  const api = useApi();
  const params = { hours };
  return useQuery({
    ...AVAILABILITY_OPTIONS,
    queryKey: queryKeys.slots.days(offerId, params),
    queryFn: async ({ signal }) =>
      (await api.get<Page<SlotDay>>(`/services/${offerId}/days`, { params, signal })).items,
    placeholderData: keepPreviousData,
  });
}

export function useSlotsQuery(
  offerId: string,
  date: string | undefined,
  hours: number,
): UseQueryResult<Slot[]> {
  const api = useApi();
  const params = { date, hours };
  return useQuery<Slot[]>({
    ...AVAILABILITY_OPTIONS,
    queryKey: queryKeys.slots.list(offerId, params),
    queryFn: date
      ? async ({ signal }) =>
          (await api.get<Page<Slot>>(`/services/${offerId}/slots`, { params, signal })).items
      : skipToken,
    // The grid stays while `hours` changes, but never shows another day's slots.
    placeholderData: (slots) =>
      slots?.[0] && getVanuatuDate(slots[0].start) === date ? slots : undefined,
  });
}

/** Refetches the offer, and discards and refetches its availability. */
export function useOfferReset(offerId: string): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    refreshQueries(queryClient, queryKeys.services.detail(offerId));
    void queryClient.resetQueries({ queryKey: queryKeys.slots.all });
  }, [queryClient, offerId]);
}
