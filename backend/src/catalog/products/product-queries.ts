import { LIMITS } from '@wantaem/domain';
import { and, desc, eq, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PageBounds } from '../../common/pagination.ts';
import type { Executor } from '../../database/database.ts';
import { selectAsJson } from '../../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { providers, type ProviderRow } from '../../providers/providers.tables.ts';
import { catalogItems, isListedProduct } from '../catalog.tables.ts';
import { itemColumns, type ItemRow } from '../items/item.mapper.ts';

const merchantColumns = {
  id: providers.id,
  type: providers.type,
  name: providers.name,
  ratingSum: providers.ratingSum,
  ratingCount: providers.ratingCount,
  imageId: providers.imageId,
  isOpen: providers.isOpen,
  shippingFee: providers.shippingFee,
  shippingDays: providers.shippingDays,
  minShippingDays: providers.minShippingDays,
  isOverseas: providers.isOverseas,
};

export interface ProductRow {
  sequence: number;
  item: ItemRow;
  merchant: Pick<ProviderRow, keyof typeof merchantColumns>;
}

type ListParameters = PageBounds & { categoryKey: string | null };

function buildProductQuery(
  orm: Executor['orm'],
  conditions: SQL[],
  rowLimit: number | Placeholder,
) {
  return orm
    .select({
      sequence: catalogItems.sequence,
      item: selectAsJson(itemColumns),
      merchant: selectAsJson(merchantColumns),
    })
    .from(catalogItems)
    .innerJoin(providers, eq(providers.id, catalogItems.providerId))
    .where(and(isListedProduct, ...conditions))
    .orderBy(desc(catalogItems.sequence))
    .limit(rowLimit);
}

export const selectProduct = definePreparedQuery(
  'select_product',
  (orm, { id }: Placeholders<{ id: string }>) =>
    buildProductQuery(orm, [eq(catalogItems.id, id)], 1),
);

export const selectAllProducts = definePreparedQuery(
  'select_all_products',
  (orm, { beforeSequence, rowLimit }: Placeholders<ListParameters>) =>
    buildProductQuery(orm, [lt(catalogItems.sequence, beforeSequence)], rowLimit),
);

export const selectCategoryProducts = definePreparedQuery(
  'select_category_products',
  (orm, { categoryKey, beforeSequence, rowLimit }: Placeholders<ListParameters>) =>
    buildProductQuery(
      orm,
      [eq(catalogItems.categoryKey, categoryKey), lt(catalogItems.sequence, beforeSequence)],
      rowLimit,
    ),
);

export const selectMatchingProducts = definePreparedQuery(
  'select_matching_products',
  (
    orm,
    {
      tsQuery,
      categoryKey,
      beforeSequence,
      rowLimit,
    }: Placeholders<ListParameters & { tsQuery: string }>,
  ) => {
    const isMatch = sql`search_vector @@ ${tsQuery}::tsquery`;
    const isInCategory = sql`coalesce(category_key = ${categoryKey}, true)`;
    // A common word fills the page from the next rows in order; only a rare one needs the search
    // index. The planner cannot tell which is which, and its wrong guess reads every product.
    const isOnPage = sql`${catalogItems.sequence} = ANY(ARRAY(
      WITH next_rows AS (
        SELECT * FROM ${catalogItems} WHERE ${isListedProduct} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT 1000),
      scanned_matches AS (
        SELECT sequence FROM next_rows WHERE ${isMatch} AND ${isInCategory}
        ORDER BY sequence DESC LIMIT ${rowLimit}),
      indexed_matches AS MATERIALIZED (
        SELECT sequence, category_key FROM ${catalogItems}
        WHERE ${isListedProduct} AND ${isMatch} AND (SELECT count(*) FROM scanned_matches) < ${rowLimit})
      SELECT sequence FROM scanned_matches
      UNION SELECT sequence FROM indexed_matches WHERE sequence < ${beforeSequence} AND ${isInCategory}
      ORDER BY sequence DESC LIMIT ${rowLimit}))`;
    return buildProductQuery(orm, [isOnPage], rowLimit);
  },
);

/** Skips through the category index, so it reads one row per category instead of every product. */
export async function selectCategories({ orm }: Executor): Promise<string[]> {
  const { rows } = await orm.execute<{ name: string }>(sql`
    WITH RECURSIVE categories (key, name) AS (
      VALUES ('', '')
      UNION ALL
      SELECT successor.* FROM categories, LATERAL (
        SELECT category_key, category FROM ${catalogItems}
        WHERE ${isListedProduct} AND category_key > categories.key
        ORDER BY category_key, sequence LIMIT 1) successor)
    SELECT name FROM categories WHERE key <> '' LIMIT ${LIMITS.pageSize}`);
  return rows.map((row) => row.name);
}
