import type { QueryClient } from '@tanstack/react-query';
import { applyStatusEvent, refreshOrder } from '../orderCache';
import { recordPing } from '../orderProgress';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import type { AppSocket } from './socket';

const EVENT_DRIVEN_KEYS = [
  queryKeys.orders.all,
  queryKeys.wallet.all,
  queryKeys.loyalty.all,
  queryKeys.tickets.all,
  queryKeys.notifications.all,
];

/** Refetches everything that a missed event could have changed. */
export function refetchEventDrivenQueries(queryClient: QueryClient): void {
  for (const queryKey of EVENT_DRIVEN_KEYS) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

export function subscribeCacheToEvents(socket: AppSocket, queryClient: QueryClient): void {
  socket.on('status', (event) => applyStatusEvent(queryClient, event));
  socket.on('ping', (event) => recordPing(queryClient, event));
  socket.on('order', ({ orderId }) => {
    refreshOrder(queryClient, orderId);
    refreshQueries(queryClient, queryKeys.loyalty.all);
  });
  // Wallet events have no version and can be reordered, so the balance is read from the server.
  socket.on('wallet', () => refreshQueries(queryClient, queryKeys.wallet.all));
  socket.on('ticket', () => refreshQueries(queryClient, queryKeys.tickets.all));
  socket.on('notification', () => refreshQueries(queryClient, queryKeys.notifications.all));
}
