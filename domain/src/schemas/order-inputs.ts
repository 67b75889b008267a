import * as z from 'zod';
import type { Service } from '../rules/order-status.ts';
import { LIMITS } from '../rules/policy.ts';
import { roundHalfUp } from '../values/numbers.ts';
import { addressSnapshotSchema } from './addresses.ts';
import { optionChoiceSchema } from './catalog.ts';
import {
  amountSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  quantitySchema,
  reasonSchema,
  timestampSchema,
} from './fields.ts';
import { couponCodeSchema } from './promotions.ts';
import { rideClassSchema } from './providers.ts';
import { serviceHoursSchema } from './services.ts';

export const paymentMethodSchema = z.enum(['wallet', 'cash', 'bank']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const parcelSchema = z.object({
  size: z.enum(['S', 'M', 'L']),
  weightKg: z
    .number()
    .gt(0, 'WEIGHT_RANGE')
    .max(LIMITS.parcelWeightKg, 'WEIGHT_RANGE')
    .overwrite((weightKg) => Math.max(0.1, roundHalfUp(weightKg, 1))),
  contents: reasonSchema,
  receiverName: nameSchema,
  receiverPhone: phoneSchema.pipe(z.string()),
  scope: z.enum(['local', 'regional']),
});
export type Parcel = z.infer<typeof parcelSchema>;

export const orderLineInputSchema = z.object({
  refId: idSchema,
  qty: quantitySchema,
  options: z.array(optionChoiceSchema).max(100).optional(),
  note: noteSchema.nullish(),
});
export type OrderLineInput = z.infer<typeof orderLineInputSchema>;

const baseInput = z.object({
  dropoff: addressSnapshotSchema,
  couponCode: couponCodeSchema.nullish(),
});
const tripInput = baseInput.extend({ pickup: addressSnapshotSchema });
const cartInput = baseInput.extend({
  providerId: idSchema,
  items: z.array(orderLineInputSchema).min(1).max(LIMITS.orderLineCount),
});

const taxiInput = tripInput.extend({ service: z.literal('taxi'), rideClass: rideClassSchema });
const parcelInput = tripInput.extend({ service: z.literal('parcel'), parcel: parcelSchema });
const foodInput = cartInput.extend({ service: z.literal('food') });
const shopInput = cartInput.extend({ service: z.literal('shop') });
const serviceInput = baseInput.extend({
  service: z.literal('service'),
  offerId: idSchema,
  slotStart: timestampSchema,
  hours: serviceHoursSchema.optional(),
});

export const orderInputSchema = z.discriminatedUnion('service', [
  taxiInput,
  parcelInput,
  foodInput,
  shopInput,
  serviceInput,
]);
export type OrderInput = z.infer<typeof orderInputSchema>;

export type OrderInputOf<Name extends Service> = Extract<OrderInput, { service: Name }>;

const paymentFields = { paymentMethod: paymentMethodSchema, expectedTotal: amountSchema };

export const placeOrderInputSchema = z.discriminatedUnion('service', [
  taxiInput.extend(paymentFields),
  parcelInput.extend(paymentFields),
  foodInput.extend(paymentFields),
  shopInput.extend(paymentFields),
  serviceInput.extend(paymentFields),
]);
export type PlaceOrderInput = z.infer<typeof placeOrderInputSchema>;

export const cancelOrderInputSchema = z.object({ expectedFee: amountSchema });
export type CancelOrderInput = z.infer<typeof cancelOrderInputSchema>;

export const ratingInputSchema = z.object({ stars: z.int().min(1).max(5) });
export type RatingInput = z.infer<typeof ratingInputSchema>;
