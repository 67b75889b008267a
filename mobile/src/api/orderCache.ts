import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { isTerminalStatus, type Order, type Page, type StatusEvent } from '@wantaem/domain';
import { recordOrderProgress, type OrderProgress } from './orderProgress';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { getServerTime } from './serverClock';

type OrderPages = InfiniteData<Page<Order>>;

/** Shows a newer status at once. The fields that come with it arrive with the next refetch. */
function advanceOrder(order: Order, { status, version, etaMinutes }: OrderProgress): Order {
  if (version <= order.version) return order;
  const statusHistory = [...order.statusHistory, { status, at: getServerTime().toISOString() }];
  return { ...order, status, version, etaMinutes, statusHistory, expiresAt: null };
}

function updateCachedOrder(
  queryClient: QueryClient,
  orderId: string,
  updateOrder: (order: Order) => Order,
): void {
  queryClient.setQueryData<Order>(
    queryKeys.orders.detail(orderId),
    (order) => order && updateOrder(order),
  );
  const updatePage = (page: Page<Order>) => ({
    ...page,
    items: page.items.map((order) => (order.id === orderId ? updateOrder(order) : order)),
  });
  queryClient.setQueriesData<OrderPages>(
    { queryKey: queryKeys.orders.lists },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Every order from the server passes through here, because a slow response can predate an event. */
export function reconcileOrder(queryClient: QueryClient, order: Order): Order {
  const progress = recordOrderProgress(queryClient, order.id, order);
  const cached = queryClient.getQueryData<Order>(queryKeys.orders.detail(order.id));
  return advanceOrder(cached && cached.version > order.version ? cached : order, progress);
}

export function findListedOrder(queryClient: QueryClient, orderId: string): Order | undefined {
  return queryClient
    .getQueriesData<OrderPages>({ queryKey: queryKeys.orders.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items.filter((order) => order.id === orderId))
    .sort((first, second) => second.version - first.version)[0];
}

/** Stores the order that a mutation returned, and refetches what such a mutation can change. */
export function cacheOrder(queryClient: QueryClient, received: Order): void {
  const order = reconcileOrder(queryClient, received);
  queryClient.setQueryData(queryKeys.orders.detail(order.id), order);
  updateCachedOrder(queryClient, order.id, () => order);
  refreshQueries(queryClient, queryKeys.orders.lists, queryKeys.wallet.all, queryKeys.coupons);
}

export function refreshOrder(queryClient: QueryClient, orderId: string): void {
  refreshQueries(queryClient, queryKeys.orders.detail(orderId), queryKeys.orders.lists);
}

export function applyStatusEvent(
  queryClient: QueryClient,
  { orderId, ...event }: StatusEvent,
): void {
  const progress = recordOrderProgress(queryClient, orderId, { ...event, lastPing: null });
  if (event.version < progress.version) return;
  updateCachedOrder(queryClient, orderId, (order) => advanceOrder(order, progress));
  refreshOrder(queryClient, orderId);
  if (isTerminalStatus(event.status)) {
    refreshQueries(queryClient, queryKeys.loyalty.all, queryKeys.coupons, queryKeys.profile);
  }
}
