import { calculateReturnRefund, type OrderReturn, type ShopOrder } from '@wantaem/domain';
import type { ReturnRow } from './returns.tables.ts';

/** `returns` are all those of `order`. Pending ones are expected to be refunded oldest first. */
export function mapReturn(
  { sequence, paidAmount, ...fields }: ReturnRow,
  order: ShopOrder,
  returns: readonly ReturnRow[],
): OrderReturn {
  const earlierReturns = returns.filter(
    (other) => other.status === 'refunded' || other.sequence < sequence,
  );
  const payableLines = fields.status === 'rejected' ? [] : fields.items;
  return {
    ...fields,
    itemIds: fields.items.map((line) => line.orderItemId),
    refundAmount: paidAmount ?? calculateReturnRefund(order, earlierReturns, payableLines),
  };
}
