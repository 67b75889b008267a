import type { ImageSize } from '@wantaem/domain';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, createIdColumn } from '../database/columns.ts';
import { users } from '../users/users.tables.ts';

/** Customers' private JPEGs: transfer slips and ticket photos. */
export const photos = pgTable(
  'photos',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    content: bytea().notNull(),
  },
  (table) => [index('photos_user_index').on(table.userId)],
);

/** Providers' public WebP images, one row per size. */
export const images = pgTable(
  'images',
  { id: uuid().notNull(), size: text().$type<ImageSize>().notNull(), content: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.id, table.size] })],
);
