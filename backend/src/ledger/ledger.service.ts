import { Injectable } from '@nestjs/common';
import type { Wallet } from '@wantaem/domain';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireRow } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import {
  ledgerEntries,
  ledgerTransactions,
  wallets,
  type LedgerAccount,
  type LedgerReason,
} from './ledger.tables.ts';

export interface AccountReference {
  account: LedgerAccount;
  ownerId?: string | null;
}

export interface LedgerPosting {
  businessKey: string;
  reason: LedgerReason;
  orderId?: string | null;
  bankTransferId?: string | null;
  entries: (AccountReference & { amount: number })[];
}

const walletColumns = { balance: wallets.balance, amountDue: wallets.amountDue };

const selectWallet = definePreparedQuery(
  'select_wallet',
  (orm, { userId }: Placeholders<{ userId: string }>) =>
    orm.select(walletColumns).from(wallets).where(eq(wallets.userId, userId)),
);

const selectWalletForUpdate = definePreparedQuery(
  'select_wallet_for_update',
  (orm, { userId }: Placeholders<{ userId: string }>) =>
    orm.select(walletColumns).from(wallets).where(eq(wallets.userId, userId)).for('no key update'),
);

const insertPosting = definePreparedQuery(
  'insert_ledger_posting',
  (
    orm,
    {
      id,
      businessKey,
      reason,
      orderId,
      bankTransferId,
      createdAt,
      entriesJson,
    }: Placeholders<typeof ledgerTransactions.$inferSelect & { entriesJson: string }>,
  ) =>
    orm
      .with(
        orm.$with('entries', {}).as(sql`
          INSERT INTO ${ledgerEntries} (transaction_id, account, owner_id, amount)
          SELECT ${id}, * FROM json_to_recordset(${entriesJson})
            AS entry (account text, "ownerId" uuid, amount bigint)`),
      )
      .insert(ledgerTransactions)
      .values({ id, businessKey, reason, orderId, bankTransferId, createdAt }),
);

/** The only writer of the ledger. docs/payments.md gives the order in which locks are taken. */
@Injectable()
export class LedgerService {
  private readonly lockedWallets = new WeakMap<Transaction, Map<string, Wallet>>();

  constructor(private readonly database: Database) {}

  async getWallet(userId: string): Promise<Wallet> {
    return requireRow(await selectWallet(this.database, { userId }), 'Wallet');
  }

  /**
   * Returns the current balances. The lock serialises everything that a customer has a limited
   * amount of: money, points, coupon uses and open transfers. Repeating the call costs no query.
   */
  async lockWallet(transaction: Transaction, userId: string): Promise<Wallet> {
    const walletByUser = this.lockedWallets.get(transaction) ?? new Map<string, Wallet>();
    const wallet =
      walletByUser.get(userId) ??
      requireRow(await selectWalletForUpdate(transaction, { userId }), 'Wallet');
    this.lockedWallets.set(transaction, walletByUser.set(userId, wallet));
    return { ...wallet };
  }

  /** Returns the ledger transaction's id. Entries of amount 0 are left out. */
  async postLedgerTransaction(
    transaction: Transaction,
    { businessKey, reason, orderId = null, bankTransferId = null, entries }: LedgerPosting,
  ): Promise<string> {
    const id = randomUUID();
    const entriesJson = JSON.stringify(entries.filter(({ amount }) => amount !== 0));
    await insertPosting(transaction, {
      id,
      businessKey,
      reason,
      orderId,
      bankTransferId,
      entriesJson,
      createdAt: transaction.now.toISOString(),
    });
    for (const { account, ownerId, amount } of entries) {
      const wallet = ownerId && this.lockedWallets.get(transaction)?.get(ownerId);
      if (wallet && account === 'wallet') wallet.balance += amount;
      if (wallet && account === 'amount_due') wallet.amountDue -= amount;
    }
    return id;
  }
}
