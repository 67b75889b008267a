import * as z from 'zod';
import { SERVICES } from '../rules/order-status.ts';
import { idSchema, positiveAmountSchema, reasonSchema, timestampSchema } from './fields.ts';

export const walletSchema = z.object({ balance: z.int(), amountDue: z.int() });
export type Wallet = z.infer<typeof walletSchema>;

export const walletTransactionReasonSchema = z.enum([
  'top_up',
  'order_payment',
  'order_refund',
  'return_refund',
  'cancellation_fee',
  'fee_refund',
  'amount_due_payment',
  /** Money sent for an order that the order did not use: a surplus, or a late or partial transfer. */
  'transfer_credit',
  'deposit_reversal',
  'payout',
]);
export type WalletTransactionReason = z.infer<typeof walletTransactionReasonSchema>;

export const walletTransactionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['topup', 'payment', 'refund', 'reversal']),
  reason: walletTransactionReasonSchema,
  /** Negative when money leaves the wallet. */
  amount: z.int(),
  /** Null unless `status` is completed. */
  balanceAfter: z.int().nullable(),
  /** The bank reference or the order number. */
  reference: z.string(),
  status: z.enum(['pending', 'completed', 'rejected']),
  slipUrl: z.string().nullable(),
  bankTransferId: idSchema.nullable(),
  orderId: idSchema.nullable(),
  orderService: z.enum(SERVICES).nullable(),
  /** The order's `title`. */
  orderTitle: z.string().nullable(),
  createdAt: timestampSchema,
});
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

export const payoutInputSchema = z.object({ amount: positiveAmountSchema, reason: reasonSchema });
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const refundInputSchema = payoutInputSchema.extend({ ticketId: idSchema.optional() });
export type RefundInput = z.infer<typeof refundInputSchema>;

export const ledgerAuditSchema = z.object({
  isConsistent: z.boolean(),
  discrepancies: z.array(
    z.object({ kind: z.string(), subjectId: z.string(), expected: z.int(), actual: z.int() }),
  ),
});
export type LedgerAudit = z.infer<typeof ledgerAuditSchema>;

export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters');
