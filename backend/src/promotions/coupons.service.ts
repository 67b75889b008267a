import { Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  API_ERRORS,
  calculateDiscount,
  DAY_MS,
  validateCoupon,
  validateCouponAvailability,
  type Coupon,
  type CustomerCoupon,
  type Order,
  type Page,
  type PageQuery,
  type Quote,
  type Service,
} from '@wantaem/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { mapCoupon } from './coupon.mapper.ts';
import { coupons, couponUses, savedCoupons } from './promotions.tables.ts';

/** How long an expired coupon stays listed, so that the customer sees what became of it. */
const EXPIRED_VISIBILITY_MS = 14 * DAY_MS;

export type CouponEvaluation = Pick<Quote, 'discount' | 'couponError'> & { coupon?: Coupon };

function selectUsesLeft({ orm }: Executor, userId: string): SQL<number> {
  const isUse = eq(couponUses.code, coupons.code);
  return sql<number>`greatest(0, least(
    ${coupons.usesPerUser} - ${orm.$count(couponUses, and(isUse, eq(couponUses.userId, userId)))},
    CASE WHEN ${coupons.maxUses} > 0 THEN ${coupons.maxUses} - ${orm.$count(couponUses, isUse)} END
  ))::int`;
}

@Injectable()
export class CouponsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listCoupons(userId: string, query: PageQuery): Promise<Page<CustomerCoupon>> {
    const { orm } = this.database;
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const visibleCodes = orm
      .select({ code: coupons.code })
      .from(coupons)
      .where(eq(coupons.isPublic, true))
      .union(
        orm
          .select({ code: savedCoupons.code })
          .from(savedCoupons)
          .where(eq(savedCoupons.userId, userId)),
      );
    const visibleSince = addMilliseconds(this.clock.now(), -EXPIRED_VISIBILITY_MS).toISOString();
    const rows = await orm
      .select({ ...getTableColumns(coupons), usesLeft: selectUsesLeft(this.database, userId) })
      .from(coupons)
      .where(({ usesLeft }) =>
        and(
          inArray(coupons.code, visibleCodes),
          eq(coupons.isActive, true),
          gt(coupons.expiresAt, visibleSince),
          gt(usesLeft, 0),
          lt(coupons.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(coupons.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapCoupon);
  }

  async saveCoupon(userId: string, code: string): Promise<CustomerCoupon> {
    const coupon = await this.findCoupon(this.database, userId, code);
    if (!coupon) throw new ApiError('COUPON_NOT_FOUND');
    const errorCode = validateCouponAvailability(coupon, this.clock.now());
    if (errorCode) throw new ApiError(errorCode);
    await this.database.orm.insert(savedCoupons).values({ userId, code }).onConflictDoNothing();
    return coupon;
  }

  async evaluateCoupon(
    executor: Executor,
    userId: string,
    order: { service: Service; subtotal: number; couponCode?: string | null },
    now: Date,
  ): Promise<CouponEvaluation> {
    if (!order.couponCode) return { discount: 0 };
    const coupon = await this.findCoupon(executor, userId, order.couponCode);
    const code = coupon ? validateCoupon(coupon, order, now) : 'COUPON_NOT_FOUND';
    if (!code) return { coupon, discount: coupon ? calculateDiscount(coupon, order.subtotal) : 0 };
    const minSubtotal = code === 'COUPON_MIN_SUBTOTAL' ? coupon?.minSubtotal : undefined;
    return { discount: 0, couponError: { code, message: API_ERRORS[code][1], minSubtotal } };
  }

  /** The caller's wallet lock protects `usesPerUser`. Only `maxUses` needs a lock on the coupon. */
  async reserveUse(
    { orm }: Transaction,
    { code, maxUses }: Coupon,
    order: Pick<Order, 'id' | 'userId'>,
  ): Promise<void> {
    if (maxUses !== null) {
      await orm
        .select({ code: coupons.code })
        .from(coupons)
        .where(eq(coupons.code, code))
        .for('no key update');
      if ((await orm.$count(couponUses, eq(couponUses.code, code))) >= maxUses) {
        throw new ApiError('COUPON_EXHAUSTED');
      }
    }
    await orm.insert(couponUses).values({ code, orderId: order.id, userId: order.userId });
  }

  async releaseUse({ orm }: Transaction, orderId: string): Promise<void> {
    await orm.delete(couponUses).where(eq(couponUses.orderId, orderId));
  }

  async findCoupon(
    executor: Executor,
    userId: string,
    code: string,
  ): Promise<CustomerCoupon | undefined> {
    const [row] = await executor.orm
      .select({ ...getTableColumns(coupons), usesLeft: selectUsesLeft(executor, userId) })
      .from(coupons)
      .where(and(eq(coupons.code, code), or(isNull(coupons.ownerId), eq(coupons.ownerId, userId))));
    return row && mapCoupon(row);
  }
}
