import type { Order } from '../schemas/orders.ts';
import { roundHalfUp } from '../values/numbers.ts';
import { addMilliseconds, HOUR_MS, type Timestamp } from '../values/time.ts';
import { canTransition, isAwaitingAcceptance, type OrderState } from './order-status.ts';
import { POLICY } from './policy.ts';

type CancellableOrder = OrderState & { total: number; slotStart: Timestamp | null };

export function getFreeCancellationDeadline(slotStart: Timestamp): Date {
  return addMilliseconds(slotStart, -POLICY.cancellation.serviceFreeHours * HOUR_MS);
}

function calculateAcceptedOrderFee(order: CancellableOrder, now: Date): number {
  switch (order.service) {
    case 'taxi':
    case 'parcel':
    case 'food':
      return Math.min(POLICY.cancellation.flatFee, order.total);
    case 'shop':
      return 0;
    case 'service':
      return order.slotStart && now > getFreeCancellationDeadline(order.slotStart)
        ? roundHalfUp((order.total * POLICY.cancellation.serviceFeePercent) / 100)
        : 0;
  }
}

export function getCancellationTerms(order: CancellableOrder, now: Date): Order['cancellation'] {
  const isAllowed = canTransition(order, 'cancelled', 'customer');
  const isFree = !isAllowed || isAwaitingAcceptance(order.status);
  return { isAllowed, fee: isFree ? 0 : calculateAcceptedOrderFee(order, now) };
}
