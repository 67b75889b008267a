import { resolveItemOptions, type OrderLineInput, type QuoteItem } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error.ts';
import type { Executor } from '../../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { getImageUrl } from '../../uploads/upload-urls.ts';
import { catalogItems } from '../catalog.tables.ts';
import { itemColumns } from './item.mapper.ts';

const selectItems = definePreparedQuery(
  'select_order_line_items',
  (orm, { ids }: Placeholders<{ ids: string[] }>) =>
    orm
      .select(itemColumns)
      .from(catalogItems)
      .where(sql`${catalogItems.id} = ANY(${ids})`),
);

/** Prices `lines` from the provider's current catalogue. An error names the first invalid line. */
export async function priceOrderLines(
  executor: Executor,
  providerId: string,
  lines: readonly OrderLineInput[],
): Promise<QuoteItem[]> {
  const items = await selectItems(executor, { ids: lines.map((line) => line.refId) });
  return lines.map(({ refId, qty, options = [], note }, lineIndex) => {
    const item = items.find(({ id }) => id === refId);
    if (!item?.active || item.providerId !== providerId) {
      throw new ApiError('ITEM_UNAVAILABLE', { details: { lineIndex, refId } });
    }
    const resolution = resolveItemOptions(item, options);
    if ('error' in resolution) {
      throw new ApiError('INVALID_OPTIONS', { details: { lineIndex, refId, ...resolution.error } });
    }
    return {
      refId,
      name: item.name,
      qty,
      ...resolution,
      note: note || null,
      imageUrl: getImageUrl(item.imageId),
    };
  });
}
