import type { OptionGroup } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb } from '../database/columns.ts';
import { providers } from '../providers/providers.tables.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// Literals, because a prepared statement's parameter cannot select a partial index.
export const isListedDish = sql`active AND kind = 'dish'`;
export const isListedProduct = sql`active AND kind = 'product'`;

export const catalogItems = pgTable(
  'catalog_items',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    kind: text().$type<'dish' | 'product'>().notNull(),
    active: boolean().notNull().default(true),
    name: text().notNull(),
    price: integer().notNull(),
    /** The units that no order has reserved. Null means that stock is not tracked. */
    stock: integer(),
    category: text(),
    description: text(),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull(),
    imageId: uuid(),
    /** `category` without case and accents, so that providers' spellings form one filter. */
    categoryKey: text().notNull(),
    searchVector: tsvector().notNull(),
  },
  (table) => [
    index('catalog_items_provider_index').on(table.providerId, table.sequence),
    index('catalog_items_product_index').on(table.sequence).where(isListedProduct),
    index('catalog_items_category_index')
      .on(table.categoryKey, table.sequence)
      .where(isListedProduct),
    // With fastupdate, each search would also scan the list of recent insertions.
    index('catalog_items_product_search_index')
      .using('gin', table.searchVector)
      .with({ fastupdate: false })
      .where(isListedProduct),
    index('catalog_items_dish_search_index')
      .using('gin', table.searchVector)
      .with({ fastupdate: false })
      .where(isListedDish),
    check('catalog_items_stock', sql`stock >= 0`),
  ],
);

export type CatalogItemRow = typeof catalogItems.$inferSelect;
