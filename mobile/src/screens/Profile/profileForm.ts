import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, nameSchema, phoneSchema, type User } from '@wantaem/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

const optionalPhoneSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(phoneSchema.optional());

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

/** The phone number is optional until the profile has one; it can then be replaced only. */
export function useProfileForm(
  user: User,
): UseFormReturn<{ name: string; phone: string }, unknown, { name: string; phone?: string }> {
  const phone: z.ZodType<string | undefined, string> = user.phone
    ? phoneSchema
    : optionalPhoneSchema;
  return useForm({
    resolver: zodResolver(z.object({ name: nameSchema, phone })),
    defaultValues: { name: user.name, phone: user.phone ? formatPhone(user.phone) : '' },
  });
}
