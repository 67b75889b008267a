import type { BankTransferStatus } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, timestamp } from '../database/columns.ts';
import { nextLedgerSequence } from '../ledger/ledger.tables.ts';
import { users } from '../users/users.tables.ts';

/** Money that a customer has said they will send. A row changes only under its wallet's lock. */
export const bankTransfers = pgTable(
  'bank_transfers',
  {
    id: createIdColumn(),
    sequence: bigint({ mode: 'number' }).notNull().default(nextLedgerSequence),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid().unique('bank_transfers_order_unique'),
    reference: text().notNull().unique(),
    amount: integer().notNull(),
    receivedAmount: bigint({ mode: 'number' }).notNull().default(0),
    status: text().$type<BankTransferStatus>().notNull().default('pending'),
    slipPhotoId: uuid(),
    rejectionReason: text(),
    expiresAt: timestamp(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('bank_transfers_user_index').on(table.userId, table.sequence),
    index('bank_transfers_status_index').on(table.status, table.sequence),
    index('bank_transfers_deadline_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type BankTransferRow = typeof bankTransfers.$inferSelect;
