import type { Page, PageQuery } from '@wantaem/domain';
import { createValidationError } from './validation.ts';

export interface PageBounds {
  /** The page holds rows whose `sequence` is below this one. */
  beforeSequence: number;
  /** One more than the page size; the extra row shows that another page follows. */
  rowLimit: number;
}

export function getPageBounds({ cursor, limit }: PageQuery): PageBounds {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw createValidationError({
      path: 'cursor',
      message: 'Expected the nextCursor of a previous page',
    });
  }
  return { beforeSequence: cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER, rowLimit: limit + 1 };
}

/** Builds a page from rows that were selected, newest first, within `getPageBounds(query)`. */
export function createPage<Row extends { sequence: number }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  mapRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(mapRow),
    nextCursor: lastRow ? String(lastRow.sequence) : null,
  };
}
