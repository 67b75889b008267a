import { Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  calculateOrderPoints,
  DAY_MS,
  POLICY,
  SERVICES,
  type Coupon,
  type CustomerCoupon,
  type Loyalty,
  type Order,
  type PageQuery,
} from '@wantaem/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { ApiError, requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { Database, type Transaction } from '../database/database.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { users } from '../users/users.tables.ts';
import { mapCoupon } from './coupon.mapper.ts';
import { coupons, loyaltyEntries, savedCoupons } from './promotions.tables.ts';

type PointsOrder = Pick<Order, 'id' | 'number' | 'userId' | 'status' | 'total' | 'refundedAmount'>;

@Injectable()
export class LoyaltyService {
  constructor(
    private readonly database: Database,
    private readonly idempotency: IdempotencyService,
    private readonly ledger: LedgerService,
  ) {}

  async getLoyalty(userId: string, query: PageQuery): Promise<Loyalty> {
    const { orm } = this.database;
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const balances = await orm
      .select({ points: users.loyaltyPoints })
      .from(users)
      .where(eq(users.id, userId));
    const rows = await orm
      .select()
      .from(loyaltyEntries)
      .where(and(eq(loyaltyEntries.userId, userId), lt(loyaltyEntries.sequence, beforeSequence)))
      .orderBy(desc(loyaltyEntries.sequence))
      .limit(rowLimit);
    return {
      ...requireRow(balances, 'User'),
      ...createPage(rows, query, ({ sequence, ...entry }) => entry),
    };
  }

  /** Records the difference between the points that the order held before and holds after. */
  async updateOrderPoints(
    transaction: Transaction,
    before: PointsOrder,
    after: PointsOrder,
  ): Promise<void> {
    const points = calculateOrderPoints(after) - calculateOrderPoints(before);
    if (points === 0) return;
    await this.addEntry(transaction, {
      userId: after.userId,
      orderId: after.id,
      orderNumber: after.number,
      reason: points > 0 ? 'earned' : 'reversed',
      points,
    });
  }

  redeemPoints(request: IdempotentRequest): Promise<CustomerCoupon> {
    const userId = request.ownerId;
    return this.idempotency.runOnce(request, null, async (transaction) => {
      const remainingPoints = await this.addEntry(transaction, {
        userId,
        reason: 'redeemed',
        points: -POLICY.loyalty.redemptionPoints,
      });
      if (remainingPoints < 0) throw new ApiError('INSUFFICIENT_POINTS');
      const coupon = await this.createPersonalCoupon(transaction, userId);
      await transaction.orm.insert(savedCoupons).values({ userId, code: coupon.code });
      return { ...coupon, usesLeft: coupon.usesPerUser };
    });
  }

  private async createPersonalCoupon(transaction: Transaction, ownerId: string): Promise<Coupon> {
    const { redemptionValue, couponValidityDays } = POLICY.loyalty;
    const [row] = await transaction.orm
      .insert(coupons)
      .values({
        code: `PTS${randomInt(10_000_000, 100_000_000)}`,
        ownerId,
        services: [...SERVICES],
        kind: 'fixed',
        value: redemptionValue,
        expiresAt: addMilliseconds(transaction.now, couponValidityDays * DAY_MS).toISOString(),
      })
      .onConflictDoNothing()
      .returning();
    return row ? mapCoupon(row) : this.createPersonalCoupon(transaction, ownerId);
  }

  /** Returns the new points balance. */
  private async addEntry(
    transaction: Transaction,
    entry: Omit<typeof loyaltyEntries.$inferInsert, 'createdAt'>,
  ): Promise<number> {
    await this.ledger.lockWallet(transaction, entry.userId);
    await transaction.orm
      .insert(loyaltyEntries)
      .values({ ...entry, createdAt: transaction.now.toISOString() });
    const balances = await transaction.orm
      .update(users)
      .set({ loyaltyPoints: sql`${users.loyaltyPoints} + ${entry.points}` })
      .where(eq(users.id, entry.userId))
      .returning({ points: users.loyaltyPoints });
    return requireRow(balances, 'User').points;
  }
}
