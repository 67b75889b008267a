import { countItemUnits, findStockShortageIndex, type ItemQuantity } from '@wantaem/domain';
import { and, isNotNull, sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error.ts';
import type { Transaction } from '../../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { catalogItems } from '../catalog.tables.ts';

/** Locking in id order keeps orders that share products from deadlocking. */
const lockTrackedItems = definePreparedQuery(
  'lock_tracked_items',
  (orm, { ids }: Placeholders<{ ids: string[] }>) =>
    orm
      .select({ id: catalogItems.id, stock: catalogItems.stock })
      .from(catalogItems)
      .where(and(sql`${catalogItems.id} = ANY(${ids})`, isNotNull(catalogItems.stock)))
      .orderBy(catalogItems.id)
      .for('no key update'),
);

const updateStock = definePreparedQuery(
  'update_stock',
  (orm, { ids, deltas }: Placeholders<{ ids: string[]; deltas: number[] }>) =>
    orm
      .update(catalogItems)
      .set({
        stock: sql`${catalogItems.stock} + (${deltas}::int[])[array_position(${ids}::uuid[], ${catalogItems.id})]`,
      })
      .where(sql`${catalogItems.id} = ANY(${ids})`),
);

async function adjustStock(
  transaction: Transaction,
  lockedItems: readonly { id: string }[],
  lines: readonly ItemQuantity[],
  sign: 1 | -1,
): Promise<void> {
  if (lockedItems.length === 0) return;
  const ids = lockedItems.map((item) => item.id);
  await updateStock(transaction, {
    ids,
    deltas: ids.map((id) => sign * countItemUnits(lines, id)),
  });
}

export async function reserveStock(
  transaction: Transaction,
  lines: readonly ItemQuantity[],
): Promise<void> {
  const items = await lockTrackedItems(transaction, { ids: lines.map((line) => line.refId) });
  for (const item of items) {
    const lineIndex = findStockShortageIndex(lines, item);
    if (lineIndex !== -1) {
      throw new ApiError('OUT_OF_STOCK', {
        details: { lineIndex, refId: item.id, stock: item.stock },
      });
    }
  }
  await adjustStock(transaction, items, lines, -1);
}

export async function releaseStock(
  transaction: Transaction,
  lines: readonly ItemQuantity[],
): Promise<void> {
  const items = await lockTrackedItems(transaction, { ids: lines.map((line) => line.refId) });
  await adjustStock(transaction, items, lines, 1);
}
