import { StackActions } from '@react-navigation/native';
import type { Notification } from '@wantaem/domain';
import { shallow } from 'zustand/shallow';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

function getNotificationRoute({ ticketId, bankTransferId, orderId }: Notification): Route {
  if (ticketId) return { name: 'Ticket', params: { ticketId } };
  if (bankTransferId) return { name: 'BankTransfer', params: { transferId: bankTransferId } };
  if (orderId) return { name: 'OrderTracking', params: { orderId } };
  return { name: 'Wallet', params: undefined };
}

export function openNotification(notification: Notification): void {
  // A tap that launches the app is delivered before the navigator accepts actions.
  if (!navigationRef.isReady()) {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      openNotification(notification);
    });
    return;
  }
  const { name, params } = getNotificationRoute(notification);
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && shallow<unknown>(currentRoute.params, params)) return;
  // `navigate` would reuse an open screen of that name, with its unsent rating, slip or message.
  navigationRef.dispatch(StackActions.push(name, params));
}
