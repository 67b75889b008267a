import * as z from 'zod';
import { LIMITS } from '../rules/policy.ts';
import { idSchema, quantitySchema, reasonSchema, timestampSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const returnLineSchema = z.object({ orderItemId: idSchema, qty: quantitySchema });
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const returnInputSchema = z.object({
  items: z.array(returnLineSchema).min(1).max(LIMITS.orderLineCount),
  reason: reasonSchema,
  isUnopened: z.boolean(),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

export const orderReturnSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  itemIds: z.array(idSchema),
  items: z.array(returnLineSchema),
  reason: z.string(),
  status: z.enum(['requested', 'approved', 'rejected', 'refunded']),
  /** The expected refund; once `status` is refunded, the amount paid. */
  refundAmount: z.int(),
  rejectionReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OrderReturn = z.infer<typeof orderReturnSchema>;

export const returnQuerySchema = pageQuerySchema.extend({
  status: orderReturnSchema.shape.status.optional(),
});
export type ReturnQuery = z.infer<typeof returnQuerySchema>;
