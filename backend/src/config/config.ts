import { emailSchema } from '@wantaem/domain';
import * as z from 'zod';

/** Vanuatu, its neighbours and its main visitor countries. */
const DEFAULT_SMS_COUNTRIES = 'VU,NC,FJ,SB,PG,AU,NZ,FR,CN,US,GB';

const requiredText = z.string().trim().min(1);
const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
});

const configSchema = databaseConfigSchema.extend({
  JWT_SECRET: z.string().min(32),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/ })
    .refine(
      (url) => !/^\w+:\/\/[^/?]*@/.test(url),
      'Expected no user or password; set SMS_GATEWAY_TOKEN instead',
    ),
  BANK_NAME: requiredText,
  BANK_ACCOUNT_NAME: requiredText,
  BANK_ACCOUNT_NUMBER: requiredText,
  SUPPORT_PHONE: requiredText,
  SUPPORT_EMAIL: emailSchema,
  HOST: requiredText.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  SMS_COUNTRIES: commaSeparatedList
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[A-Z]{2}$/, 'Expected ISO 3166 country codes'),
      ),
    )
    .prefault(DEFAULT_SMS_COUNTRIES),
  SMS_DAILY_LIMIT: positiveInteger.default(2000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  GOOGLE_CLIENT_IDS: commaSeparatedList.default([]),
  FACEBOOK_APP_ID: requiredText.optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  /** The number of reverse proxies in front of the server; `true` means one. */
  TRUST_PROXY: z.union([z.stringbool().transform(Number), positiveInteger]).default(0),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  ORDER_ACCEPT_TIMEOUT_SECONDS: positiveInteger.default(300),
  BANK_PAYMENT_TIMEOUT_SECONDS: positiveInteger.default(86_400),
  ACCESS_TOKEN_TTL_SECONDS: positiveInteger.default(900),
  CUSTOMER_REQUESTS_PER_MINUTE: positiveInteger.default(600),
  IP_SIGN_UPS_PER_MINUTE: positiveInteger.default(100),
});

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
export type Config = z.infer<typeof configSchema>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('Config');

type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  // Compose passes a setting that is absent from .env as an empty string.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'A value is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function loadDatabaseConfig(environment: Environment): DatabaseConfig {
  return parseEnvironment(databaseConfigSchema, environment);
}
