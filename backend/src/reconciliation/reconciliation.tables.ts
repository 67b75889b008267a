import type { BankDeposit } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';
import { bankTransfers } from '../payments/payments.tables.ts';

/** The incoming lines of the operator's bank statement. */
export const bankDeposits = pgTable(
  'bank_deposits',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    bankTransactionId: text().notNull(),
    /** The statement's text, as the payer or the teller wrote it. */
    reference: text().notNull(),
    amount: integer().notNull(),
    status: text().$type<BankDeposit['status']>().notNull().default('unmatched'),
    bankTransferId: uuid().references(() => bankTransfers.id),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    uniqueIndex('bank_deposits_transaction_index')
      .on(table.bankTransactionId)
      .where(sql`${table.status} <> 'reversed'`),
    index('bank_deposits_status_index').on(table.status, table.sequence),
    index('bank_deposits_transfer_index').on(table.bankTransferId),
  ],
);

export type BankDepositRow = typeof bankDeposits.$inferSelect;
