import { desc, inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { orderReturns, type ReturnRow } from './returns.tables.ts';

export function selectOrderReturns({ orm }: Executor, orderIds: string[]): Promise<ReturnRow[]> {
  return orm
    .select()
    .from(orderReturns)
    .where(inArray(orderReturns.orderId, orderIds))
    .orderBy(desc(orderReturns.sequence));
}
