import { normalizeSearchText, type CatalogItem } from '@wantaem/domain';

export interface MenuRow {
  item: CatalogItem;
  /** The index of the first row of the item's section. */
  sectionStart: number;
}

/** Brings each section's items together. Sections keep the order of their first items. */
export function createMenuRows(items: readonly CatalogItem[]): MenuRow[] {
  const keys = items.map((item) => normalizeSearchText(item.category ?? ''));
  const rows: MenuRow[] = [];
  for (const key of new Set(keys)) {
    const sectionStart = rows.length;
    rows.push(
      ...items.filter((_, index) => keys[index] === key).map((item) => ({ item, sectionStart })),
    );
  }
  return rows;
}
