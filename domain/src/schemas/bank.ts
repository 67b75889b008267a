import * as z from 'zod';
import { POLICY } from '../rules/policy.ts';
import {
  idSchema,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const topUpInputSchema = z.object({
  amount: z
    .int('AMOUNT_NOT_WHOLE')
    .min(POLICY.topUp.minAmount, 'TOP_UP_RANGE')
    .max(POLICY.topUp.maxAmount, 'TOP_UP_RANGE'),
});
export type TopUpInput = z.infer<typeof topUpInputSchema>;

/** `expired`: an order's deadline passed. `cancelled`: withdrawn, or its order was cancelled. */
export const bankTransferStatusSchema = z.enum([
  'pending',
  'completed',
  'rejected',
  'expired',
  'cancelled',
]);
export type BankTransferStatus = z.infer<typeof bankTransferStatusSchema>;

export const bankTransferSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Null for a top-up. */
  orderId: idSchema.nullable(),
  reference: z.string(),
  amount: z.int(),
  receivedAmount: z.int(),
  accountDetails: z.object({
    bankName: z.string(),
    accountName: z.string(),
    accountNumber: z.string(),
  }),
  status: bankTransferStatusSchema,
  slipUrl: z.string().nullable(),
  /** The operator's words. Null when a top-up was rejected because no slip arrived in time. */
  rejectionReason: z.string().nullable(),
  /** Null for a top-up that has a slip. */
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type BankTransfer = z.infer<typeof bankTransferSchema>;

export const bankTransferQuerySchema = pageQuerySchema.extend({
  status: bankTransferStatusSchema.optional(),
});
export type BankTransferQuery = z.infer<typeof bankTransferQuerySchema>;

export const bankDepositInputSchema = z.object({
  bankTransactionId: nameSchema,
  reference: noteSchema,
  amount: positiveAmountSchema,
});
export type BankDepositInput = z.infer<typeof bankDepositInputSchema>;

export const bankDepositSchema = bankDepositInputSchema.extend({
  id: idSchema,
  status: z.enum(['matched', 'unmatched', 'reversed']),
  bankTransferId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type BankDeposit = z.infer<typeof bankDepositSchema>;

export const bankDepositQuerySchema = pageQuerySchema.extend({
  status: bankDepositSchema.shape.status.optional(),
});
export type BankDepositQuery = z.infer<typeof bankDepositQuerySchema>;

export const assignDepositInputSchema = z.object({ bankTransferId: idSchema });
export type AssignDepositInput = z.infer<typeof assignDepositInputSchema>;
