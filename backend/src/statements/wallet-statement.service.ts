import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, WalletTransaction, WalletTransactionReason } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds, type PageBounds } from '../common/pagination.ts';
import { Database } from '../database/database.ts';
import { selectOptionalAsJson } from '../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { ledgerEntries, ledgerTransactions } from '../ledger/ledger.tables.ts';
import { orders } from '../orders/orders.tables.ts';
import { bankTransfers } from '../payments/payments.tables.ts';
import { mapWalletTransaction } from '../payments/wallet-transaction.mapper.ts';

/** The wallet's ledger entries, merged with the top-ups that have brought no money (yet). */
const selectWalletLines = definePreparedQuery(
  'select_wallet_lines',
  (
    orm,
    {
      userId,
      lineId,
      beforeSequence,
      rowLimit,
    }: Placeholders<PageBounds & { userId: string; lineId: string | null }>,
  ) =>
    orm
      .select({
        id: sql<string>`line.id`,
        sequence: sql`line.sequence`.mapWith(Number),
        reason: sql<WalletTransactionReason>`line.reason`,
        status: sql<WalletTransaction['status']>`line.status`,
        amount: sql`line.amount`.mapWith(Number),
        balanceAfter: sql<number | null>`line.balance_after::float8`,
        createdAt: sql`line.created_at`.mapWith(ledgerTransactions.createdAt),
        order: selectOptionalAsJson({
          id: orders.id,
          number: orders.number,
          service: orders.service,
          title: orders.title,
        }),
        transfer: selectOptionalAsJson({
          id: bankTransfers.id,
          reference: bankTransfers.reference,
          slipPhotoId: bankTransfers.slipPhotoId,
        }),
      })
      .from(
        sql`(
        (SELECT id, sequence, reason, 'completed' AS status, amount, balance_after, created_at,
            order_id, bank_transfer_id
          FROM ${ledgerEntries} JOIN ${ledgerTransactions} ON id = transaction_id
          WHERE owner_id = ${userId} AND account = 'wallet'
            AND sequence < ${beforeSequence} AND coalesce(id = ${lineId}, true)
          ORDER BY sequence DESC LIMIT ${rowLimit})
        UNION ALL
        SELECT id, sequence, 'top_up', CASE status WHEN 'pending' THEN status ELSE 'rejected' END,
            amount, NULL, created_at, NULL, id
          FROM ${bankTransfers}
          WHERE user_id = ${userId} AND order_id IS NULL AND status <> 'completed'
            AND sequence < ${beforeSequence} AND coalesce(id = ${lineId}, true)
      ) line`,
      )
      .leftJoin(orders, sql`${orders.id} = line.order_id`)
      .leftJoin(bankTransfers, sql`${bankTransfers.id} = line.bank_transfer_id`)
      .orderBy(sql`line.sequence DESC`)
      .limit(rowLimit),
);

@Injectable()
export class WalletStatementService {
  constructor(private readonly database: Database) {}

  async listTransactions(userId: string, query: PageQuery): Promise<Page<WalletTransaction>> {
    const rows = await selectWalletLines(this.database, {
      userId,
      lineId: null,
      ...getPageBounds(query),
    });
    return createPage(rows, query, (row) => mapWalletTransaction({ userId, ...row }));
  }

  async getTransaction(userId: string, lineId: string): Promise<WalletTransaction> {
    const rows = await selectWalletLines(this.database, {
      userId,
      lineId,
      ...getPageBounds({ limit: 1 }),
    });
    return mapWalletTransaction({ ...requireRow(rows, 'Wallet transaction'), userId });
  }
}
