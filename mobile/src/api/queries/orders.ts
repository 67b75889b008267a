import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isTerminalStatus, type Order, type OrderListQuery } from '@wantaem/domain';
import { useApi } from '../ApiContext';
import { findListedOrder, reconcileOrder } from '../orderCache';
import { POLL_INTERVAL_MS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.orders.detail(orderId),
    queryFn: async ({ signal }) =>
      reconcileOrder(queryClient, await api.get<Order>(`/orders/${orderId}`, { signal })),
    // Any listed order opens at once, also offline.
    initialData: () => findListedOrder(queryClient, orderId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data && !isTerminalStatus(state.data.status) ? POLL_INTERVAL_MS : false,
  });
}

export function useOrdersQuery(
  filter: Pick<OrderListQuery, 'state' | 'service'> = {},
): PagedQueryResult<Order> {
  const queryClient = useQueryClient();
  return usePagedQuery<Order>({
    queryKey: queryKeys.orders.list(filter),
    path: '/orders',
    params: filter,
    mapItem: (order) => reconcileOrder(queryClient, order),
    refetchInterval: ({ state }) =>
      filter.state === 'active' && state.data?.pages[0]?.items.length ? POLL_INTERVAL_MS : false,
  });
}
