import type { Coupon, CouponErrorCode } from '../schemas/promotions.ts';
import { roundHalfUp } from '../values/numbers.ts';
import type { Timestamp } from '../values/time.ts';
import type { Service } from './order-status.ts';

type CouponTerms = Pick<Coupon, 'minSubtotal' | 'services' | 'isActive'> & {
  expiresAt: Timestamp;
  usesLeft: number;
};

/** Returns the reason that the customer can use the coupon on no order at all, or null. */
export function validateCouponAvailability(coupon: CouponTerms, now: Date): CouponErrorCode | null {
  if (!coupon.isActive) return 'COUPON_NOT_FOUND';
  if (new Date(coupon.expiresAt) <= now) return 'COUPON_EXPIRED';
  return coupon.usesLeft > 0 ? null : 'COUPON_EXHAUSTED';
}

/** The minimum subtotal is checked last, so that adding items is only suggested when it helps. */
export function validateCoupon(
  coupon: CouponTerms,
  order: { service: Service; subtotal: number },
  now: Date,
): CouponErrorCode | null {
  const availabilityError = validateCouponAvailability(coupon, now);
  if (availabilityError) return availabilityError;
  if (!coupon.services.includes(order.service)) return 'COUPON_WRONG_SERVICE';
  return order.subtotal >= coupon.minSubtotal ? null : 'COUPON_MIN_SUBTOTAL';
}

export function calculateDiscount(
  coupon: Pick<Coupon, 'kind' | 'value' | 'maxDiscount'>,
  subtotal: number,
): number {
  const discount =
    coupon.kind === 'percent' ? roundHalfUp((subtotal * coupon.value) / 100) : coupon.value;
  return Math.min(discount, coupon.maxDiscount ?? Infinity, subtotal);
}
