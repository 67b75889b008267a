import { addMilliseconds, DAY_MS, isAwaitingAcceptance } from '@wantaem/domain';
import type { Config } from '../config/config.ts';
import type { OrderRow } from './orders.tables.ts';

/** The time by which the order must leave its current status, or null if it may stay there. */
export function calculateDeadline(
  order: Pick<OrderRow, 'service' | 'status' | 'slotStart'>,
  config: Config,
  now: Date,
): string | null {
  if (!isAwaitingAcceptance(order.status)) return null;
  const isUrgent = order.service !== 'shop' && order.service !== 'service';
  const acceptanceTimeoutMs = isUrgent ? config.ORDER_ACCEPT_TIMEOUT_SECONDS * 1000 : DAY_MS;
  const timeoutMs =
    order.status === 'placed' ? acceptanceTimeoutMs : config.BANK_PAYMENT_TIMEOUT_SECONDS * 1000;
  const deadline = addMilliseconds(now, timeoutMs);
  return order.slotStart && new Date(order.slotStart) < deadline
    ? order.slotStart
    : deadline.toISOString();
}

export function isOverdue({ expiresAt }: Pick<OrderRow, 'expiresAt'>, now: Date): boolean {
  return expiresAt !== null && new Date(expiresAt) <= now;
}
