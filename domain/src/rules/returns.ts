import type { Order } from '../schemas/orders.ts';
import type { ReturnLine } from '../schemas/returns.ts';
import { sumBy } from '../values/numbers.ts';
import { addMilliseconds, DAY_MS, type Timestamp } from '../values/time.ts';
import type { OrderState } from './order-status.ts';
import { POLICY } from './policy.ts';

type ShopOrder = Pick<
  Order,
  'items' | 'subtotal' | 'discount' | 'deliveryFee' | 'total' | 'refundedAmount'
>;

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

/** The refund for `lines`, given the lines of the returns that `order.refundedAmount` includes. */
export function calculateReturnRefund(
  order: ShopOrder,
  previousLines: readonly ReturnLine[],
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
  const value = calculateValue([...previousLines, ...lines]) - calculateValue(previousLines);
  return Math.min(value, order.total - order.refundedAmount);
}
