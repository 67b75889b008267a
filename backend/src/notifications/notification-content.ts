import type { Order, OrderReturn, WalletTransactionReason } from '@wantaem/domain';

type OrderSubject = Pick<Order, 'service'> & { orderId: string; orderNumber: string };

/** The facts of a notification. Its text is rendered in the customer's current language. */
export type NotificationContent =
  | (OrderSubject &
      Pick<Order, 'status' | 'cancelCause'> & { kind: 'order_status'; providerName: string | null })
  | (OrderSubject & { kind: 'provider_nearby'; destination: 'pickup' | 'dropoff' })
  | (OrderSubject & { kind: 'return_status'; status: Exclude<OrderReturn['status'], 'requested'> })
  | { kind: 'wallet_transaction'; reason: WalletTransactionReason; amount: number; balance: number }
  | { kind: 'amount_due'; amountDue: number }
  | { kind: 'transfer_partial'; bankTransferId: string; remainingAmount: number }
  | { kind: 'transfer_rejected'; bankTransferId: string; amount: number }
  | { kind: 'support_reply'; ticketId: string; orderNumber: string };
