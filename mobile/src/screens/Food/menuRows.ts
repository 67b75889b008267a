import { normalizeSearchText, type CatalogItem, type Restaurant } from '@wantaem/domain';

export interface MenuRow {
  item: CatalogItem;
  /** The index of the first row of the item's section. */
  sectionStart: number;
  isSearchMatch: boolean;
}

/**
 * Brings each section's items together. Sections keep the order of their first items, after one
 * for `matchingDish`, the name that led the customer here from a search.
 */
export function createMenuRows(
  items: readonly CatalogItem[],
  matchingDish: Restaurant['matchingDish'],
): MenuRow[] {
  const keys = items.map(({ name, category }) =>
    name === matchingDish ? null : normalizeSearchText(category ?? ''),
  );
  const rows: MenuRow[] = [];
  for (const key of new Set([null, ...keys])) {
    const section = { sectionStart: rows.length, isSearchMatch: key === null };
    rows.push(
      ...items.filter((_, index) => keys[index] === key).map((item) => ({ item, ...section })),
    );
  }
  return rows;
}
