import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { NotificationEvent } from '@wantaem/domain';
import type { Credentials } from '../credentials';
import { refetchEventDrivenQueries, subscribeCacheToEvents } from './cacheUpdates';
import { openSocket, type AppSocket } from './socket';

export type NotificationListener = (notification: NotificationEvent) => void;

/** Each method returns the function that undoes it. */
export interface Realtime {
  connect: (credentials: Credentials) => () => void;
  joinOrderRoom: (orderId: string) => () => void;
  addNotificationListener: (listener: NotificationListener) => () => void;
}

export function createRealtime(apiUrl: string, queryClient: QueryClient): Realtime {
  const subscriberCountsByOrderId = new Map<string, number>();
  const notificationListeners = new Set<NotificationListener>();
  let currentSocket: AppSocket | null = null;

  function sendRoomRequest(action: 'join' | 'leave', orderId: string): void {
    if (currentSocket?.connected) currentSocket.emit(action, { orderId });
  }

  function resynchronizeState(): void {
    for (const orderId of subscriberCountsByOrderId.keys()) sendRoomRequest('join', orderId);
    refetchEventDrivenQueries(queryClient);
  }

  function changeSubscriberCount(orderId: string, change: number): number {
    const count = (subscriberCountsByOrderId.get(orderId) ?? 0) + change;
    if (count > 0) subscriberCountsByOrderId.set(orderId, count);
    else subscriberCountsByOrderId.delete(orderId);
    return count;
  }

  return {
    connect: (credentials) => {
      const { socket, closeSocket } = openSocket(apiUrl, credentials);
      currentSocket = socket;
      subscribeCacheToEvents(socket, queryClient);
      socket.on('connect', resynchronizeState);
      socket.on('notification', (event) => {
        for (const listener of notificationListeners) listener(event);
      });
      const unsubscribeFocus = focusManager.subscribe((isFocused) => {
        if (isFocused && onlineManager.isOnline()) resynchronizeState();
      });
      return () => {
        unsubscribeFocus();
        closeSocket();
      };
    },

    joinOrderRoom: (orderId) => {
      if (changeSubscriberCount(orderId, 1) === 1) sendRoomRequest('join', orderId);
      return () => {
        if (changeSubscriberCount(orderId, -1) === 0) sendRoomRequest('leave', orderId);
      };
    },

    addNotificationListener: (listener) => {
      notificationListeners.add(listener);
      return () => void notificationListeners.delete(listener);
    },
  };
}
