import * as z from 'zod';
import { pricedOptionSchema } from './catalog.ts';
import { idSchema, timestampSchema } from './fields.ts';
import { couponErrorCodeSchema } from './promotions.ts';

/** One step of a computed price. `rate` is the unit price, the multiplier or the minimum fare. */
export const priceLineSchema = z.object({
  kind: z.enum(['base', 'distance', 'time', 'premium', 'minimum', 'weight', 'hours', 'fixed']),
  quantity: z.number().optional(),
  rate: z.number().optional(),
  amount: z.int(),
});
export type PriceLine = z.infer<typeof priceLineSchema>;

export const quoteItemSchema = z.object({
  refId: idSchema,
  name: z.string(),
  unitPrice: z.int(),
  qty: z.int(),
  options: z.array(pricedOptionSchema),
  note: z.string().nullable(),
  imageUrl: z.string().nullable(),
});
export type QuoteItem = z.infer<typeof quoteItemSchema>;

/** The figures that a quote and its order have in common. */
export const orderPriceSchema = z.object({
  subtotal: z.int(),
  deliveryFee: z.int(),
  discount: z.int(),
  total: z.int(),
  /** Empty for food and shop, whose subtotal is the sum of the items. */
  priceLines: z.array(priceLineSchema),
  /** Null unless the coupon was applied. */
  couponCode: z.string().nullable(),
  distanceKm: z.number().nullable(),
  /** Shop orders and regional parcels. */
  expectedDeliveryAt: timestampSchema.nullable(),
});
export type OrderPrice = z.infer<typeof orderPriceSchema>;

export const quoteSchema = orderPriceSchema.extend({
  items: z.array(quoteItemSchema),
  /** The trip's duration; for food, preparation included. */
  minutes: z.int().nullable(),
  /** How far away the nearest free driver is. Null when there is none. */
  pickupEtaMinutes: z.int().nullable(),
  couponError: z
    .object({ code: couponErrorCodeSchema, message: z.string(), minSubtotal: z.int().optional() })
    .optional(),
});
export type Quote = z.infer<typeof quoteSchema>;
