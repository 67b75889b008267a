import * as z from 'zod';
import {
  amountSchema,
  coordinatesSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:MM');
const shippingDaysSchema = z.int().min(0).max(120);

export const providerTypeSchema = z.enum(['driver', 'restaurant', 'merchant', 'professional']);
export type ProviderType = z.infer<typeof providerTypeSchema>;

export const rideClassSchema = z.enum(['standard', 'premium']);
export type RideClass = z.infer<typeof rideClassSchema>;

/** Vanuatu time; `day` 0 is Sunday. A period whose `closes` is not after `opens` ends next day. */
export const openingHoursSchema = z
  .array(z.object({ day: z.int().min(0).max(6), opens: timeOfDaySchema, closes: timeOfDaySchema }))
  .max(28);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const providerSelfUpdateSchema = coordinatesSchema
  .extend({
    isOpen: z.boolean(),
    openingHours: openingHoursSchema.nullable(),
    description: descriptionSchema.nullable(),
    cuisines: z.array(nameSchema).max(5),
    preparationMinutes: z.int().min(0).max(240),
  })
  .partial();
export type ProviderSelfUpdate = z.infer<typeof providerSelfUpdateSchema>;

export const updateProviderInputSchema = providerSelfUpdateSchema
  .extend({
    name: nameSchema,
    phone: phoneSchema.nullable(),
    vehicle: nameSchema.nullable(),
    plate: nameSchema.nullable(),
    rideClass: rideClassSchema,
    shippingFee: amountSchema,
    /** The latest delivery, in days. `minShippingDays` is the earliest, if the merchant states one. */
    shippingDays: shippingDaysSchema,
    minShippingDays: shippingDaysSchema.nullable(),
    isOverseas: z.boolean(),
  })
  .partial();
export type UpdateProviderInput = z.infer<typeof updateProviderInputSchema>;

export const providerInputSchema = updateProviderInputSchema.extend({
  type: providerTypeSchema,
  name: nameSchema,
});
export type ProviderInput = z.infer<typeof providerInputSchema>;

/** What any customer may see of a provider. */
export const providerSummarySchema = z.object({
  id: idSchema,
  type: providerTypeSchema,
  name: z.string(),
  /** Null until the first rating. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
  imageUrl: z.string().nullable(),
});
export type ProviderSummary = z.infer<typeof providerSummarySchema>;

export const providerSchema = providerSummarySchema.extend({
  ...updateProviderInputSchema.required().shape,
  phone: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

export const providerQuerySchema = pageQuerySchema.extend({ type: providerTypeSchema.optional() });
export type ProviderQuery = z.infer<typeof providerQuerySchema>;

export const apiKeyResultSchema = z.object({ id: idSchema, apiKey: z.string() });
export type ApiKeyResult = z.infer<typeof apiKeyResultSchema>;

export const apiKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null for an operator's key. */
  providerId: idSchema.nullable(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const operatorActionSchema = z.object({
  id: idSchema,
  apiKeyId: idSchema,
  method: z.string(),
  path: z.string(),
  /** The `id` in the path. */
  targetId: idSchema.nullable(),
  /** The `reason` in the body, of which nothing else is kept. */
  reason: z.string().nullable(),
  /** `unknown` while the request runs, and if the server stopped before it recorded the outcome. */
  outcome: z.enum(['succeeded', 'failed', 'unknown']),
  /** The `id`, or a coupon's `code`, of the entity that the action returned. */
  resultId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OperatorAction = z.infer<typeof operatorActionSchema>;

export const operatorActionQuerySchema = pageQuerySchema.extend({ targetId: idSchema.optional() });
export type OperatorActionQuery = z.infer<typeof operatorActionQuerySchema>;
