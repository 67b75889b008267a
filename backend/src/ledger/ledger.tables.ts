import type { WalletTransactionReason } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { bigint, check, index, pgSequence, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, timestamp } from '../database/columns.ts';
import { users } from '../users/users.tables.ts';

// The triggers that enforce the ledger's invariants are in migrations/0002_ledger_invariants.sql.

/** docs/payments.md describes each account and its owner. */
export type LedgerAccount =
  | 'wallet'
  | 'amount_due'
  | 'order_escrow'
  | 'provider_payable'
  | 'cash_collected'
  | 'bank'
  | 'unmatched_deposits'
  | 'fees'
  | 'promotions'
  | 'refunds';

export type LedgerReason = WalletTransactionReason | 'bank_deposit' | 'order_settlement';

/** Shared with bank transfers, so that pending top-ups sort among a wallet's entries. */
export const ledgerSequence = pgSequence('ledger_sequence');
export const nextLedgerSequence = sql`nextval('ledger_sequence')`;

/** The cached balances of a customer's two accounts. Only the entry trigger updates them. */
export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    balance: bigint({ mode: 'number' }).notNull().default(0),
    amountDue: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    check('wallets_not_negative', sql`${table.balance} >= 0 AND ${table.amountDue} >= 0`),
  ],
);

export const ledgerTransactions = pgTable('ledger_transactions', {
  id: createIdColumn(),
  /** Names the business event, which can therefore be posted only once. */
  businessKey: text().notNull().unique('ledger_transactions_business_key_unique'),
  reason: text().$type<LedgerReason>().notNull(),
  orderId: uuid(),
  bankTransferId: uuid(),
  createdAt: timestamp().notNull(),
});

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().default(nextLedgerSequence),
    transactionId: uuid()
      .notNull()
      .references(() => ledgerTransactions.id),
    account: text().$type<LedgerAccount>().notNull(),
    /** The customer, order or provider. Null for the operator's own accounts. */
    ownerId: uuid(),
    /** Positive credits the account, negative debits it. */
    amount: bigint({ mode: 'number' }).notNull(),
    /** Set on wallet entries only. */
    balanceAfter: bigint({ mode: 'number' }),
  },
  (table) => [
    index('ledger_entries_account_index').on(table.ownerId, table.account, table.sequence),
    check('ledger_entries_not_zero', sql`${table.amount} <> 0`),
  ],
);
