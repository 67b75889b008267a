import { resolveItemOptions, type CatalogItem } from '@wantaem/domain';
import type { CartLine } from '../../../stores/cartStore';

export type LineIssue = 'unavailable' | 'optionsChanged' | 'lowStock';

/** Why `line` cannot be ordered. `unitCount` covers all lines of the item, which share its stock. */
export function findLineIssue(
  line: CartLine,
  item: CatalogItem | null | undefined,
  unitCount: number,
): LineIssue | null {
  if (item === undefined) return null;
  if (item === null || item.stock === 0) return 'unavailable';
  if ('error' in resolveItemOptions(item, line.options)) return 'optionsChanged';
  return item.stock !== null && unitCount > item.stock ? 'lowStock' : null;
}
