import * as z from 'zod';
import { LIMITS } from '../rules/policy.ts';
import {
  amountSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields.ts';
import { providerSummarySchema } from './providers.ts';

export const serviceHoursSchema = z.number().min(0.5).max(LIMITS.serviceHours).multipleOf(0.5);

export const serviceOfferInputSchema = z.object({
  name: nameSchema,
  category: nameSchema,
  priceType: z.enum(['fixed', 'hourly']),
  price: amountSchema,
  slotMinutes: z.int().min(15).max(720),
  /** The default `hours` of an hourly booking; 1 unless the professional states it. */
  estimatedHours: serviceHoursSchema.optional(),
  description: descriptionSchema.nullish(),
  inclusions: z.array(nameSchema).max(20).optional(),
  active: z.boolean().optional(),
});
export type ServiceOfferInput = z.infer<typeof serviceOfferInputSchema>;

export const updateServiceOfferInputSchema = serviceOfferInputSchema.partial();
export type UpdateServiceOfferInput = z.infer<typeof updateServiceOfferInputSchema>;

export const serviceOfferSchema = serviceOfferInputSchema.required().extend({
  id: idSchema,
  providerId: idSchema,
  imageUrl: z.string().nullable(),
  professional: providerSummarySchema,
});
export type ServiceOffer = z.infer<typeof serviceOfferSchema>;

export const slotQuerySchema = z.object({
  date: dateSchema,
  hours: z.coerce.number().pipe(serviceHoursSchema).optional(),
});
export type SlotQuery = z.infer<typeof slotQuerySchema>;

export const slotSchema = z.object({ start: timestampSchema, isAvailable: z.boolean() });
export type Slot = z.infer<typeof slotSchema>;

export const slotDayQuerySchema = slotQuerySchema.omit({ date: true });
export type SlotDayQuery = z.infer<typeof slotDayQuerySchema>;

export const slotDaySchema = z.object({ date: dateSchema, isAvailable: z.boolean() });
export type SlotDay = z.infer<typeof slotDaySchema>;
