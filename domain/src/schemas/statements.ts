import * as z from 'zod';
import { addMilliseconds, DAY_MS, getVanuatuDayStart } from '../values/time.ts';
import { dateSchema, idSchema, timestampSchema } from './fields.ts';

function createBoundSchema(offsetInDayMs: number): z.ZodType<string, string> {
  return timestampSchema.or(
    dateSchema.transform((date) =>
      addMilliseconds(getVanuatuDayStart(date), offsetInDayMs).toISOString(),
    ),
  );
}

/** Each bound is an instant, or a Vanuatu date whose whole day is included. */
export const statementQuerySchema = z.object({
  from: createBoundSchema(0).optional(),
  to: createBoundSchema(DAY_MS).optional(),
});
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const providerStatementSchema = z.object({
  providerId: idSchema,
  completedOrderCount: z.int(),
  earnings: z.int(),
  cashCollected: z.int(),
  /** What the operator owes the provider. Negative when the provider holds more cash than it earned. */
  amountOwed: z.int(),
  lines: z.array(
    z.object({
      orderId: idSchema,
      orderNumber: z.string(),
      reason: z.enum(['order_settlement', 'return_refund']),
      earnings: z.int(),
      cashCollected: z.int(),
      at: timestampSchema,
    }),
  ),
});
export type ProviderStatement = z.infer<typeof providerStatementSchema>;
