import { Injectable } from '@nestjs/common';
import { sumBy, type ProviderStatement, type StatementQuery } from '@wantaem/domain';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { ledgerEntries, ledgerTransactions, type LedgerAccount } from '../ledger/ledger.tables.ts';
import { orders } from '../orders/orders.tables.ts';
import { ProvidersService } from '../providers/providers.service.ts';

function sumAccount(account: LedgerAccount): SQL {
  return sql`coalesce(sum(${ledgerEntries.amount}) FILTER (WHERE ${ledgerEntries.account} = ${account}), 0)`;
}

@Injectable()
export class ProviderStatementService {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
  ) {}

  async getStatement(providerId: string, { from, to }: StatementQuery): Promise<ProviderStatement> {
    await this.providers.getProvider(this.database, providerId);
    const lines = await this.database.orm
      .select({
        orderId: orders.id,
        orderNumber: orders.number,
        reason: sql<ProviderStatement['lines'][number]['reason']>`${ledgerTransactions.reason}`,
        earnings: sumAccount('provider_payable').mapWith(Number),
        cashCollected: sql`-${sumAccount('cash_collected')}`.mapWith(Number),
        at: ledgerTransactions.createdAt,
      })
      .from(ledgerEntries)
      .innerJoin(ledgerTransactions, eq(ledgerTransactions.id, ledgerEntries.transactionId))
      .innerJoin(orders, eq(orders.id, ledgerTransactions.orderId))
      .where(
        and(
          eq(ledgerEntries.ownerId, providerId),
          from ? gte(ledgerTransactions.createdAt, from) : undefined,
          to ? lt(ledgerTransactions.createdAt, to) : undefined,
        ),
      )
      .groupBy(ledgerTransactions.id, orders.id)
      .orderBy(ledgerTransactions.createdAt);
    const earnings = sumBy(lines, (line) => line.earnings);
    const cashCollected = sumBy(lines, (line) => line.cashCollected);
    const completedOrderCount = lines.filter(({ reason }) => reason === 'order_settlement').length;
    return {
      providerId,
      completedOrderCount,
      earnings,
      cashCollected,
      amountOwed: earnings - cashCollected,
      lines,
    };
  }
}
