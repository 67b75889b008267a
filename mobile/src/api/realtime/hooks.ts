import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApiServices } from '../ApiContext';
import { getOrderProgress, type OrderProgress } from '../orderProgress';
import { queryKeys } from '../queryKeys';
import type { NotificationListener } from './realtime';

/** Receives the order's positions while mounted. Status events arrive without it. */
export function useOrderRoom(orderId: string): void {
  const { realtime } = useApiServices();
  useEffect(() => realtime.joinOrderRoom(orderId), [realtime, orderId]);
}

/** Changes with every ping, so call it in the component that draws the marker or the ETA. */
export function useOrderPosition(orderId: string): Pick<OrderProgress, 'lastPing' | 'etaMinutes'> {
  const queryClient = useQueryClient();
  const { data } = useQuery<OrderProgress>({
    queryKey: queryKeys.orderProgress(orderId),
    queryFn: skipToken,
    initialData: () => getOrderProgress(queryClient, orderId),
  });
  return { lastPing: data?.lastPing ?? null, etaMinutes: data?.etaMinutes ?? null };
}

export function useNotificationEvents(listener: NotificationListener): void {
  const { realtime } = useApiServices();
  const handleNotification = useEffectEvent(listener);
  useEffect(
    () => realtime.addNotificationListener((event) => handleNotification(event)),
    [realtime],
  );
}
