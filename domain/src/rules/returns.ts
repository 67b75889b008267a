import type { Order } from '../schemas/orders.ts';
import type { OrderReturn, ReturnLine } from '../schemas/returns.ts';
import { sumBy } from '../values/numbers.ts';
import { addMilliseconds, DAY_MS, type Timestamp } from '../values/time.ts';
import type { OrderState } from './order-status.ts';
import { POLICY } from './policy.ts';

export type ShopOrder = Pick<
  Order,
  'items' | 'subtotal' | 'discount' | 'deliveryFee' | 'total' | 'refundedAmount'
>;

type ReturnStatus = OrderReturn['status'];
type ReturnState = Pick<OrderReturn, 'status' | 'items'>;

const NEXT_STATUSES: Record<ReturnStatus, readonly ReturnStatus[]> = {
  requested: ['approved', 'rejected'],
  // The goods may turn out to be opened when they arrive.
  approved: ['refunded', 'rejected'],
  rejected: [],
  refunded: [],
};

export function canTransitionReturn(from: ReturnStatus, to: ReturnStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function getReturnDeadline(completedAt: Timestamp): Date {
  return addMilliseconds(completedAt, POLICY.returnWindowDays * DAY_MS);
}

export function isReturnWindowOpen(
  order: OrderState & { completedAt: Timestamp | null },
  now: Date,
): boolean {
  return (
    order.service === 'shop' &&
    order.completedAt !== null &&
    now <= getReturnDeadline(order.completedAt)
  );
}

export function countReturnedUnits(lines: readonly ReturnLine[], orderItemId: string): number {
  return sumBy(lines, (line) => (line.orderItemId === orderItemId ? line.qty : 0));
}

function listReturnLines(
  returns: readonly ReturnState[],
  ...statuses: ReturnStatus[]
): ReturnLine[] {
  return returns.flatMap(({ status, items }) => (statuses.includes(status) ? items : []));
}

/** The units of a rejected return can be requested again. */
export function countReturnableUnits(
  order: Pick<Order, 'items'>,
  returns: readonly ReturnState[],
  orderItemId: string,
): number {
  const orderedQty = order.items.find(({ id }) => id === orderItemId)?.qty ?? 0;
  const lines = listReturnLines(returns, 'requested', 'approved', 'refunded');
  return orderedQty - countReturnedUnits(lines, orderItemId);
}

/** Each unit's price less its share of the discount, prorated by largest remainder. */
function prorateDiscount({
  items,
  subtotal,
  discount,
}: ShopOrder): { orderItemId: string; index: number; value: number }[] {
  const divisor = BigInt(subtotal || 1);
  const units = items.flatMap(({ id, unitPrice, qty }) => {
    const weightedDiscount = BigInt(unitPrice) * BigInt(discount);
    const value = unitPrice - Number(weightedDiscount / divisor);
    const remainder = Number(weightedDiscount % divisor);
    return Array.from({ length: qty }, (_, index) => ({
      orderItemId: id,
      index,
      value,
      remainder,
    }));
  });
  const unallocatedDiscount = sumBy(units, (unit) => unit.value) - (subtotal - discount);
  return units
    .sort((left, right) => right.remainder - left.remainder)
    .map((unit, rank) => (rank < unallocatedDiscount ? { ...unit, value: unit.value - 1 } : unit));
}

/** What a return of `lines` pays once the pending ones among `earlierReturns` are refunded. */
export function calculateReturnRefund(
  order: ShopOrder,
  earlierReturns: readonly ReturnState[],
  lines: readonly ReturnLine[],
): number {
  const units = prorateDiscount(order);
  const calculateValue = (returnedLines: readonly ReturnLine[]): number => {
    const counts = new Map(
      order.items.map(({ id }) => [id, countReturnedUnits(returnedLines, id)]),
    );
    const returnedUnits = units.filter((unit) => unit.index < (counts.get(unit.orderItemId) ?? 0));
    const shipping = returnedUnits.length === units.length ? order.deliveryFee : 0;
    return sumBy(returnedUnits, (unit) => unit.value) + shipping;
  };
  const refundedLines = listReturnLines(earlierReturns, 'refunded');
  const earlierLines = [
    ...refundedLines,
    ...listReturnLines(earlierReturns, 'requested', 'approved'),
  ];
  // Refunds that the operator granted outside returns lower the value that all returns can reach.
  const maxValue = calculateValue(refundedLines) + order.total - order.refundedAmount;
  return (
    Math.min(calculateValue([...earlierLines, ...lines]), maxValue) -
    Math.min(calculateValue(earlierLines), maxValue)
  );
}
