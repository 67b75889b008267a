import * as z from 'zod';
import { SERVICES } from '../rules/order-status.ts';
import { normalizeCouponCode } from '../values/typed-input.ts';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  positiveAmountSchema,
  timestampSchema,
} from './fields.ts';

export const couponCodeSchema = createTextSchema(40).overwrite(normalizeCouponCode);

export const couponErrorCodeSchema = z.enum([
  'COUPON_NOT_FOUND',
  'COUPON_EXPIRED',
  'COUPON_MIN_SUBTOTAL',
  'COUPON_WRONG_SERVICE',
  'COUPON_EXHAUSTED',
]);
export type CouponErrorCode = z.infer<typeof couponErrorCodeSchema>;

export const couponSchema = z.object({
  code: couponCodeSchema.regex(/^[A-Z\d_-]{2,40}$/, 'Expected 2 to 40 letters, digits, "-" or "_"'),
  kind: z.enum(['percent', 'fixed']),
  value: positiveAmountSchema,
  minSubtotal: amountSchema,
  services: z.array(z.enum(SERVICES)).min(1).max(SERVICES.length),
  expiresAt: timestampSchema,
  usesPerUser: z.int().min(1).max(1_000_000),
  maxUses: z.int().min(1).max(100_000_000).nullable(),
  maxDiscount: positiveAmountSchema.nullable(),
  isPublic: z.boolean(),
  isActive: z.boolean(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const couponInputSchema = couponSchema
  .partial()
  .required({ code: true, kind: true, value: true, expiresAt: true });
export type CouponInput = z.infer<typeof couponInputSchema>;

export const updateCouponInputSchema = couponSchema.omit({ code: true }).partial();
export type UpdateCouponInput = z.infer<typeof updateCouponInputSchema>;

export const customerCouponSchema = couponSchema.extend({ usesLeft: z.int() });
export type CustomerCoupon = z.infer<typeof customerCouponSchema>;

export const saveCouponInputSchema = z.object({ code: couponCodeSchema.min(1, 'REQUIRED') });
export type SaveCouponInput = z.infer<typeof saveCouponInputSchema>;

export const loyaltyEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  reason: z.enum(['earned', 'reversed', 'redeemed']),
  points: z.int(),
  createdAt: timestampSchema,
});
export type LoyaltyEntry = z.infer<typeof loyaltyEntrySchema>;

/** The points balance with one page of its history. */
export const loyaltySchema = z.object({
  points: z.int(),
  items: z.array(loyaltyEntrySchema),
  nextCursor: z.string().nullable(),
});
export type Loyalty = z.infer<typeof loyaltySchema>;
