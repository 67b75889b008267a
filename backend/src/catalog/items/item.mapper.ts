import { normalizeSearchText, type CatalogItem } from '@wantaem/domain';
import { getTableColumns } from 'drizzle-orm';
import { getImageUrl } from '../../uploads/upload-urls.ts';
import { catalogItems, type CatalogItemRow } from '../catalog.tables.ts';
import { createSearchTerms, formatTsVector } from '../search-terms.ts';

const { kind, categoryKey, searchVector, ...itemColumns } = getTableColumns(catalogItems);
export { itemColumns };

export type ItemRow = Pick<CatalogItemRow, keyof typeof itemColumns>;

export function mapItem({ sequence, imageId, ...fields }: ItemRow): CatalogItem {
  return { ...fields, imageUrl: getImageUrl(imageId) };
}

export function createSearchColumns({
  name,
  category,
  description,
}: Pick<ItemRow, 'name'> & Partial<ItemRow>): Pick<CatalogItemRow, 'categoryKey' | 'searchVector'> {
  return {
    categoryKey: normalizeSearchText(category ?? ''),
    searchVector: formatTsVector(
      createSearchTerms(`${name} ${category ?? ''}`, description ?? null),
    ),
  };
}
