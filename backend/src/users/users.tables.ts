import type { Language } from '@wantaem/domain';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';

export const users = pgTable('users', {
  id: createIdColumn(),
  sequence: createSequenceColumn(),
  name: text().notNull().default(''),
  phone: text(),
  email: text(),
  language: text().$type<Language>().notNull().default('en'),
  loyaltyPoints: integer().notNull().default(0),
  pushId: text(),
  deletedRequestedAt: timestamp(),
  createdAt: timestamp().notNull(),
});
