import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  isTerminalStatus,
  type CancelOrderInput,
  type Order,
  type OrderListQuery,
  type Page,
  type RatingInput,
} from '@wantaem/domain';
import { useIsSocketConnected } from '../../stores/connectionStore';
import { useApi } from '../ApiContext';
import { isTransientError, type ApiError } from '../apiError';
import { cacheOrder, findListedOrder, reconcileOrder } from '../orderCache';
import { POLL_INTERVAL_MS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { getServerTime } from '../serverClock';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

/** A connected socket with current positions makes polling a rare fallback, which saves mobile data. */
const LIVE_POLL_INTERVAL_MS = 3 * POLL_INTERVAL_MS;

function getPollInterval(order: Order | undefined, isSocketConnected: boolean): number | false {
  if (!order || isTerminalStatus(order.status)) return false;
  const pingAgeMs = order.lastPing
    ? getServerTime().getTime() - Date.parse(order.lastPing.at)
    : Infinity;
  return isSocketConnected && pingAgeMs < POLL_INTERVAL_MS
    ? LIVE_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
}

export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isSocketConnected = useIsSocketConnected();
  return useQuery({
    queryKey: queryKeys.orders.detail(orderId),
    queryFn: async ({ signal }) =>
      reconcileOrder(queryClient, await api.get<Order>(`/orders/${orderId}`, { signal })),
    // Any listed order opens at once, also offline.
    initialData: () => findListedOrder(queryClient, orderId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data, isSocketConnected),
  });
}

type OrderFilter = Pick<OrderListQuery, 'state' | 'service'>;

/** Filters the cached list of all services, so that a filter applies at once, also offline. */
function filterCachedOrders(queryClient: QueryClient, { state, service }: OrderFilter) {
  const items = queryClient
    .getQueryData<InfiniteData<Page<Order>>>(queryKeys.orders.list({ state }))
    ?.pages.flatMap((page) => page.items.filter((order) => order.service === service));
  return items?.length ? { pages: [{ items, nextCursor: null }], pageParams: [null] } : undefined;
}

export function useOrdersQuery(
  filter: OrderFilter = {},
  { isEnabled = true }: { isEnabled?: boolean } = {},
): PagedQueryResult<Order> {
  const queryClient = useQueryClient();
  return usePagedQuery<Order>({
    queryKey: queryKeys.orders.list(filter),
    path: '/orders',
    params: filter,
    enabled: isEnabled,
    placeholderData: () => filterCachedOrders(queryClient, filter),
    mapItem: (order) => reconcileOrder(queryClient, order),
    refetchInterval: ({ state }) =>
      filter.state === 'active' && state.data?.pages[0]?.items.length ? POLL_INTERVAL_MS : false,
  });
}

function useOrderActionMutation<Input extends object>(
  orderId: string,
  action: 'cancel' | 'rating',
): UseMutationResult<Order, ApiError, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) =>
      api.post<Order>(`/orders/${orderId}/${action}`, input, { isIdempotent: true }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    // A refusal means that the cached order is outdated. The error shows once it is current.
    onError: (error) =>
      !isTransientError(error) &&
      queryClient.invalidateQueries({ queryKey: queryKeys.orders.detail(orderId) }),
  });
}

export function useCancelOrderMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, CancelOrderInput> {
  return useOrderActionMutation(orderId, 'cancel');
}

export function useRateOrderMutation(
  orderId: string,
): UseMutationResult<Order, ApiError, RatingInput> {
  return useOrderActionMutation(orderId, 'rating');
}
