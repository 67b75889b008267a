import { Injectable } from '@nestjs/common';
import { SERVICES, type Coupon, type CouponInput, type UpdateCouponInput } from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { createValidationError } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { isConstraintViolation } from '../database/errors.ts';
import { mapCoupon } from './coupon.mapper.ts';
import { coupons, PERCENT_RANGE_CONSTRAINT } from './promotions.tables.ts';

function rethrowCouponError(error: unknown): never {
  if (!isConstraintViolation(error, PERCENT_RANGE_CONSTRAINT)) throw error;
  throw createValidationError({
    path: 'value',
    message: 'Expected at most 100 when kind is percent',
  });
}

@Injectable()
export class OperatorCouponsService {
  constructor(private readonly database: Database) {}

  async createCoupon(input: CouponInput): Promise<Coupon> {
    const [row] = await this.database.orm
      .insert(coupons)
      .values({ services: [...SERVICES], ...input })
      .onConflictDoNothing()
      .returning()
      .catch(rethrowCouponError);
    if (!row) throw new ApiError('COUPON_CODE_TAKEN');
    return mapCoupon(row);
  }

  async updateCoupon(code: string, input: UpdateCouponInput): Promise<Coupon> {
    const rows = await this.database.orm
      .update(coupons)
      .set({ ...input, code })
      .where(eq(coupons.code, code))
      .returning()
      .catch(rethrowCouponError);
    return mapCoupon(requireRow(rows, 'Coupon'));
  }
}
