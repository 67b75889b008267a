import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn } from '../database/columns.ts';
import { users } from '../users/users.tables.ts';

export const addresses = pgTable(
  'addresses',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    text: text().notNull(),
    notes: text(),
  },
  (table) => [index('addresses_user_index').on(table.userId, table.sequence)],
);
