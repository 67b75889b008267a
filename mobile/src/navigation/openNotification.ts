import type { Notification } from '@wantaem/domain';
import { navigationRef } from './navigationRef';

export function openNotification({ ticketId, bankTransferId, orderId }: Notification): void {
  if (ticketId) navigationRef.navigate('Ticket', { ticketId });
  else if (bankTransferId) navigationRef.navigate('BankTransfer', { transferId: bankTransferId });
  else if (orderId) navigationRef.navigate('OrderTracking', { orderId });
  else navigationRef.navigate('Wallet');
}
