import type { OperatorAction } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';
import { providers } from '../providers/providers.tables.ts';
import { users } from '../users/users.tables.ts';

/** One sign-in on one device. Ending it deletes the row. */
export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The newest refresh token that was used. Older ones are invalid. */
    usedGeneration: integer().notNull().default(0),
    expiresAt: timestamp().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const apiKeys = pgTable('api_keys', {
  id: createIdColumn(),
  sequence: createSequenceColumn(),
  name: text().notNull(),
  /** Null for an operator's key. */
  providerId: uuid().references(() => providers.id),
  keyHash: text().notNull().unique('api_keys_hash_unique'),
  createdAt: timestamp().notNull(),
  revokedAt: timestamp(),
});

/** Recently ended sessions and API keys, which instances may still hold in their caches. */
export const revocations = pgTable(
  'revocations',
  {
    credentialId: uuid().primaryKey(),
    /** The database's time, so that polling does not depend on the instances' clocks. */
    revokedAt: timestamp()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [index('revocations_time_index').on(table.revokedAt)],
);

export const verificationCodes = pgTable('verification_codes', {
  /** The keyed hash of the code's purpose and recipient. */
  scopeHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp().notNull(),
});

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const operatorActions = pgTable(
  'operator_actions',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    apiKeyId: uuid()
      .notNull()
      .references(() => apiKeys.id),
    method: text().notNull(),
    path: text().notNull(),
    targetId: uuid(),
    reason: text(),
    outcome: text().$type<OperatorAction['outcome']>().notNull().default('unknown'),
    resultId: text(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('operator_actions_sequence_index').on(table.sequence),
    index('operator_actions_target_index').on(table.targetId),
  ],
);
