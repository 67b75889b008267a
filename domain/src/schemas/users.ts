import * as z from 'zod';
import { LANGUAGES } from '../values/language.ts';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const userSchema = z.object({
  id: idSchema,
  authUid: z.string(),
  /** Empty until Profile setup is finished. */
  name: z.string(),
  phone: z.string().nullable(),
  /** Whether `phone` signs in to this account, or is a contact number only. */
  isPhoneVerified: z.boolean(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  walletBalance: z.int(),
  loyaltyPoints: z.int(),
  pushId: z.string().nullable(),
  deletedRequestedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateProfileInputSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    language: z.enum(LANGUAGES),
    pushId: createTextSchema(200).min(1).nullable(),
  })
  .partial();
export type UpdateProfileInput = z.infer<typeof updateProfileInputSchema>;

export const deleteAccountInputSchema = z.object({ confirmation: z.literal('DELETE') });
export type DeleteAccountInput = z.infer<typeof deleteAccountInputSchema>;

export const userSearchQuerySchema = pageQuerySchema.extend({
  phone: phoneSchema.optional(),
  email: emailSchema.optional(),
  isDeletionPending: z.stringbool().optional(),
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;
