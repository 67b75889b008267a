import type { OrderReturn, ReturnLine } from '@wantaem/domain';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb, timestamp } from '../database/columns.ts';
import { orders } from '../orders/orders.tables.ts';

export const orderReturns = pgTable(
  'order_returns',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    items: jsonb().$type<ReturnLine[]>().notNull(),
    reason: text().notNull(),
    status: text().$type<OrderReturn['status']>().notNull().default('requested'),
    /** Null until refunded, because other refunds and returns change what a return will pay. */
    paidAmount: integer(),
    rejectionReason: text(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('order_returns_order_index').on(table.orderId),
    index('order_returns_status_index').on(table.status, table.sequence),
  ],
);

export type ReturnRow = typeof orderReturns.$inferSelect;
