import type { CouponRow } from './promotions.tables.ts';

export function mapCoupon<Row extends CouponRow>({
  sequence,
  ownerId,
  ...coupon
}: Row): Omit<Row, 'sequence' | 'ownerId'> {
  return coupon;
}
