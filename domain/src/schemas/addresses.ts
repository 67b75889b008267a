import * as z from 'zod';
import { LIMITS } from '../rules/policy.ts';
import { coordinatesSchema, createTextSchema, idSchema, nameSchema, noteSchema } from './fields.ts';

/** An address as an order stores it, unaffected by later edits to the saved address. */
export const addressSnapshotSchema = coordinatesSchema.extend({
  text: createTextSchema(LIMITS.addressLength).min(1, 'REQUIRED'),
  notes: noteSchema.nullish(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;

export const addressInputSchema = addressSnapshotSchema.extend({ label: nameSchema });
export type AddressInput = z.infer<typeof addressInputSchema>;

export const updateAddressInputSchema = addressInputSchema.partial();
export type UpdateAddressInput = z.infer<typeof updateAddressInputSchema>;

export const addressSchema = addressInputSchema.extend({ id: idSchema, userId: idSchema });
export type Address = z.infer<typeof addressSchema>;
