import type { QueryClient } from '@tanstack/react-query';
import type { Order, Ping, PingEvent } from '@wantaem/domain';
import { queryKeys } from './queryKeys';

/** The newest values that any event or response has reported for an order. */
export type OrderProgress = Pick<Order, 'status' | 'version' | 'etaMinutes' | 'lastPing'>;

function getPingTime(ping: Ping | null): number {
  return ping ? Date.parse(ping.at) : 0;
}

function pickProgress({ status, version, etaMinutes, lastPing }: OrderProgress): OrderProgress {
  return { status, version, etaMinutes, lastPing };
}

function mergeProgress(known: OrderProgress, received: OrderProgress): OrderProgress {
  const isPingCurrent = getPingTime(received.lastPing) >= getPingTime(known.lastPing);
  const isCurrent =
    received.version === known.version ? isPingCurrent : received.version > known.version;
  return {
    ...(isCurrent ? received : known),
    lastPing: isPingCurrent ? received.lastPing : known.lastPing,
  };
}

export function getOrderProgress(
  queryClient: QueryClient,
  orderId: string,
): OrderProgress | undefined {
  // Progress is not persisted, so after a restart the cached order supplies it.
  const source =
    queryClient.getQueryData<OrderProgress>(queryKeys.orderProgress(orderId)) ??
    queryClient.getQueryData<Order>(queryKeys.orders.detail(orderId));
  return source && pickProgress(source);
}

/** Merges `received` with what is known, so that neither the status nor the position goes back. */
export function recordOrderProgress(
  queryClient: QueryClient,
  orderId: string,
  received: OrderProgress,
): OrderProgress {
  const known = getOrderProgress(queryClient, orderId);
  const progress = pickProgress(known ? mergeProgress(known, received) : received);
  queryClient.setQueryData(queryKeys.orderProgress(orderId), progress);
  return progress;
}

export function recordPing(
  queryClient: QueryClient,
  { orderId, etaMinutes, ...lastPing }: PingEvent,
): void {
  const known = getOrderProgress(queryClient, orderId);
  if (known) recordOrderProgress(queryClient, orderId, { ...known, etaMinutes, lastPing });
}
