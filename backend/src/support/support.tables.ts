import type { Ticket, TicketIssue, TicketMessage } from '@wantaem/domain';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb, timestamp } from '../database/columns.ts';
import { orders } from '../orders/orders.tables.ts';
import { users } from '../users/users.tables.ts';

export const tickets = pgTable(
  'tickets',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    issue: text().$type<TicketIssue>().notNull(),
    text: text().notNull(),
    photoId: uuid(),
    refundRequested: boolean().notNull(),
    status: text().$type<Ticket['status']>().notNull().default('open'),
    messages: jsonb().$type<TicketMessage[]>().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('tickets_user_index').on(table.userId, table.sequence),
    index('tickets_status_index').on(table.status, table.sequence),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
