import * as z from 'zod';
import { LIMITS } from '../rules/policy.ts';
import type { ParseResult } from '../values/input-errors.ts';
import { parsePhone } from '../values/phone.ts';

// PostgreSQL stores neither NUL nor unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'TOO_LONG')
    .refine((text) => !UNSTORABLE_CHARACTERS.test(text), 'INVALID_CHARACTERS');
}

/** A text field whose value comes from `parse`, such as an amount as people type it. */
export function createParsedTextSchema<Value>(
  parse: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .max(40, 'TOO_LONG')
    .transform((text, context) => {
      const result = parse(text);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    });
}

export const idSchema = z.uuid().toLowerCase();
/** Converts to UTC, because PostgreSQL refuses an offset over 15:59 and a very long fraction. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .regex(/^(19[7-9]|2)/, 'Expected a year from 1970 to 2999');
export const dateSchema = z.iso.date().regex(/^2/, 'Expected a year from 2000 to 2999');
export const MAX_AMOUNT = 100_000_000;
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = amountSchema.min(1);
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'REQUIRED');
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1, 'REQUIRED');
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const searchTextSchema = createTextSchema(LIMITS.nameLength);
export const quantitySchema = z.int().min(1).max(LIMITS.quantity);
export const phoneSchema = createParsedTextSchema(parsePhone);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'REQUIRED')
  .max(254, 'TOO_LONG')
  .pipe(z.email('INVALID_EMAIL'));

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const coordinatesParamSchema = z
  .string()
  .regex(/^ *-?\d+(\.\d+)? *, *-?\d+(\.\d+)? *$/, 'Expected "lat,lng"')
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(coordinatesSchema);

export const reasonInputSchema = z.object({ reason: reasonSchema });
export type ReasonInput = z.infer<typeof reasonInputSchema>;
