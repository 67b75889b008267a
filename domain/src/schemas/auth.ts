import * as z from 'zod';
import { LANGUAGES } from '../values/language.ts';
import { createParsedTextSchema, emailSchema, phoneSchema } from './fields.ts';
import { userSchema } from './users.ts';

const passwordSchema = z.string().min(8, 'PASSWORD_LENGTH').max(128, 'PASSWORD_LENGTH');

const verificationCodeSchema = createParsedTextSchema<string>((text) => {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? { value: code } : { error: 'INVALID_CODE' };
});

/** The language of the message that is sent, or of the account that is created. */
const language = z.enum(LANGUAGES).optional();

export const socialProviderSchema = z.enum(['google', 'facebook']);
export type SocialProvider = z.infer<typeof socialProviderSchema>;

export const registerInputSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language,
});
export type RegisterInput = z.infer<typeof registerInputSchema>;

export const loginInputSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'REQUIRED').max(128, 'PASSWORD_LENGTH'),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const phoneStartInputSchema = z.object({ phone: phoneSchema, language });
export type PhoneStartInput = z.infer<typeof phoneStartInputSchema>;

export const phoneVerifyInputSchema = phoneStartInputSchema.extend({
  code: verificationCodeSchema,
});
export type PhoneVerifyInput = z.infer<typeof phoneVerifyInputSchema>;

export const socialSignInInputSchema = z.object({
  provider: socialProviderSchema,
  idToken: z.string().min(1).max(8192),
  nonce: z.string().max(200).optional(),
  language,
});
export type SocialSignInInput = z.infer<typeof socialSignInInputSchema>;

export const refreshInputSchema = z.object({ refreshToken: z.string().min(1).max(500) });
export type RefreshInput = z.infer<typeof refreshInputSchema>;

export const passwordResetStartInputSchema = z.object({ email: emailSchema });
export type PasswordResetStartInput = z.infer<typeof passwordResetStartInputSchema>;

export const passwordResetConfirmInputSchema = z.object({
  email: emailSchema,
  code: verificationCodeSchema,
  password: passwordSchema,
});
export type PasswordResetConfirmInput = z.infer<typeof passwordResetConfirmInputSchema>;

export const authTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type AuthTokens = z.infer<typeof authTokensSchema>;

export const authResultSchema = authTokensSchema.extend({ user: userSchema });
export type AuthResult = z.infer<typeof authResultSchema>;

export const appConfigSchema = z.object({
  signInMethods: z.array(z.enum(['phone', 'email', ...socialProviderSchema.options])),
  isPasswordResetAvailable: z.boolean(),
  support: z.object({ phone: z.string(), email: z.string() }),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
