import { ApiError } from '@wantaem/backend';
import {
  canTransition,
  getCancellationTerms,
  type Actor,
  type Order,
  type OrderStatus,
  type PlaceOrderInput,
} from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import type { Account } from './account.ts';
import { createQuote } from './quotes.ts';
import { DRIVER } from './sample-data.ts';

const INITIAL_FIELDS = {
  status: 'placed',
  version: 1,
  imageUrl: null,
  providerId: null,
  provider: null,
  courier: null,
  pickup: null,
  rideClass: null,
  parcel: null,
  offerId: null,
  slotStart: null,
  slotEnd: null,
  bankTransfer: null,
  refundedAmount: 0,
  cancelFee: 0,
  refundedFee: 0,
  cancelCause: null,
  endReason: null,
  etaMinutes: null,
  lastPing: null,
  rating: null,
  expiresAt: null,
  acceptedAt: null,
  completedAt: null,
  cancelledAt: null,
} satisfies Partial<Order>;

export function placeOrder(account: Account, input: PlaceOrderInput): Order {
  const quote = createQuote(account, input);
  if (quote.total !== input.expectedTotal) throw new ApiError('PRICE_CHANGED');
  const isWalletPayment = input.paymentMethod === 'wallet';
  if (isWalletPayment) {
    if (account.user.walletBalance < quote.total) throw new ApiError('INSUFFICIENT_BALANCE');
    account.user.walletBalance -= quote.total;
  }
  const now = new Date();
  const fields = { ...INITIAL_FIELDS, ...input, ...quote };
  const order: Order = {
    ...fields,
    id: randomUUID(),
    number: String(1001 + account.orders.length),
    title: input.dropoff.text,
    userId: account.id,
    items: quote.items.map((item) => ({ ...item, id: randomUUID() })),
    paymentStatus: isWalletPayment ? 'paid' : 'unpaid',
    cancellation: getCancellationTerms(fields, now),
    statusHistory: [{ status: fields.status, at: now.toISOString() }],
    createdAt: now.toISOString(),
  };
  account.orders.unshift(order);
  return order;
}

export function transitionOrder(order: Order, status: OrderStatus, actor: Actor): void {
  if (!canTransition(order, status, actor)) throw new ApiError('INVALID_TRANSITION');
  const now = new Date();
  order.status = status;
  order.version++;
  order.statusHistory.push({ status, at: now.toISOString() });
  order.cancellation = getCancellationTerms(order, now);
  if (status === 'accepted') order.provider = DRIVER;
  if (status === 'completed') order.completedAt = now.toISOString();
  if (status === 'cancelled') order.cancelledAt = now.toISOString();
}

export function cancelOrder(account: Account, order: Order, expectedFee: number): Order {
  const { fee } = order.cancellation;
  if (fee > expectedFee) throw new ApiError('CANCEL_FEE_CHANGED');
  transitionOrder(order, 'cancelled', 'customer');
  order.cancelCause = 'customer';
  order.cancelFee = fee;
  if (order.paymentStatus === 'paid') {
    order.paymentStatus = 'refunded';
    order.refundedAmount = order.total;
    account.user.walletBalance += order.total - fee;
  }
  return order;
}
