import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb, timestamp } from '../database/columns.ts';
import { users } from '../users/users.tables.ts';
import type { NotificationContent } from './notification-content.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    content: jsonb().$type<NotificationContent>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: timestamp().notNull(),
  },
  (table) => [index('notifications_user_index').on(table.userId, table.sequence)],
);

export type NotificationRow = typeof notifications.$inferSelect;
