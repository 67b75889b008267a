import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addMilliseconds, DAY_MS, POLICY, type User } from '@wantaem/domain';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { SessionsService } from '../auth/sessions/sessions.service.ts';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { Database, type Transaction } from '../database/database.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { orders } from '../orders/orders.tables.ts';
import { UsersService } from '../users/users.service.ts';
import { users, type UserRow } from '../users/users.tables.ts';
import { erasePersonalData, lockFinancialRecords } from './erase-personal-data.ts';

async function hasActiveOrder({ orm }: Transaction, userId: string): Promise<boolean> {
  return (await orm.$count(orders, and(eq(orders.userId, userId), isNull(orders.endedAt)))) > 0;
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** A repeat keeps the first request's date. */
  requestDeletion(userId: string): Promise<User> {
    return this.database.runTransaction(async (transaction) => {
      const user = await this.lockAccount(transaction, userId);
      if (await hasActiveOrder(transaction, userId)) throw new ApiError('ACTIVE_ORDERS_EXIST');
      await this.sessions.endAllSessions(transaction, userId);
      const deletedRequestedAt = user.deletedRequestedAt ?? transaction.now.toISOString();
      return this.users.updateUser(transaction, userId, { deletedRequestedAt, pushId: null });
    });
  }

  withdrawDeletion(userId: string): Promise<User> {
    return this.users.updateUser(this.database, userId, { deletedRequestedAt: null });
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async eraseDueAccounts(): Promise<void> {
    const cutoff = addMilliseconds(this.clock.now(), -POLICY.deletionGraceDays * DAY_MS);
    const isDue = and(lte(users.deletedRequestedAt, cutoff.toISOString()), isNull(users.erasedAt));
    const rows = await this.database.orm.select({ id: users.id }).from(users).where(isDue);
    await this.database.processRows(rows, async (transaction, userId) => {
      await lockFinancialRecords(transaction, userId);
      await this.lockAccount(transaction, userId);
      const isStillDue =
        (await transaction.orm.$count(users, and(eq(users.id, userId), isDue))) > 0;
      if (!isStillDue || (await hasActiveOrder(transaction, userId))) return;
      await this.sessions.endAllSessions(transaction, userId);
      await erasePersonalData(transaction, userId);
    });
  }

  /** Placing an order takes the wallet's lock too, so none can start before the commit. */
  private async lockAccount(transaction: Transaction, userId: string): Promise<UserRow> {
    await this.ledger.lockWallet(transaction, userId);
    return this.users.lockUser(transaction, userId);
  }
}
