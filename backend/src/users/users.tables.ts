import type { Language, SocialProvider } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    name: text().notNull().default(''),
    phone: text(),
    email: text(),
    language: text().$type<Language>().notNull().default('en'),
    loyaltyPoints: integer().notNull().default(0),
    pushId: text(),
    deletedRequestedAt: timestamp(),
    /** Set when the personal data was erased. The row stays for the financial records. */
    erasedAt: timestamp(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    index('users_phone_index').on(table.phone),
    index('users_email_index').on(table.email),
    index('users_sequence_index').on(table.sequence),
    index('users_deletion_index')
      .on(table.deletedRequestedAt)
      .where(sql`${table.deletedRequestedAt} IS NOT NULL`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** What signs in to an account. `users.phone` and `users.email` are contact details only. */
export const identities = pgTable(
  'identities',
  {
    method: text().$type<'email' | 'phone' | SocialProvider>().notNull(),
    /** The email, the E.164 number, or the social provider's id of the person. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    passwordHash: text(),
  },
  (table) => [
    primaryKey({ name: 'identities_primary_key', columns: [table.method, table.subject] }),
    index('identities_user_index').on(table.userId),
  ],
);

export type IdentityRow = typeof identities.$inferSelect;
