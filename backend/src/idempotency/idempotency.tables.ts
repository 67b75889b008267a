import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamp } from '../database/columns.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** The customer, or the operator's API key. */
    ownerId: uuid().notNull(),
    key: text().notNull(),
    /** Null for a key that was voided before any request with it succeeded. */
    requestHash: text(),
    result: json(),
    createdAt: timestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] })],
);
