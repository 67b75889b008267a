import { normalizeSearchText, type CatalogItem } from '@wantaem/domain';
import { getTableColumns } from 'drizzle-orm';
import { getImageUrl } from '../../uploads/upload-urls.ts';
import { catalogItems, type CatalogItemRow } from '../catalog.tables.ts';
import { createSearchVector } from '../search-terms.ts';

const { kind, categoryKey, searchVector, ...itemColumns } = getTableColumns(catalogItems);
export { itemColumns };

export type ItemRow = Pick<CatalogItemRow, keyof typeof itemColumns>;

export function mapItem(row: ItemRow): CatalogItem {
  const { id, providerId, active, name, price, stock, category, description, optionGroups } = row;
  const imageUrl = getImageUrl(row.imageId);
  return {
    id,
    providerId,
    active,
    name,
    price,
    stock,
    category,
    description,
    optionGroups,
    imageUrl,
  };
}

export function createSearchColumns({
  name,
  category,
  description,
}: Pick<ItemRow, 'name'> & Partial<ItemRow>): Pick<CatalogItemRow, 'categoryKey' | 'searchVector'> {
  return {
    categoryKey: normalizeSearchText(category ?? ''),
    searchVector: createSearchVector(`${name} ${category ?? ''}`, description ?? null),
  };
}
