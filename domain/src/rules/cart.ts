import type { CatalogItem } from '../schemas/catalog.ts';
import type { OrderInputOf, OrderLineInput } from '../schemas/order-inputs.ts';
import { sumBy } from '../values/numbers.ts';

/** The services whose orders consist of catalogue items. */
export type CartService = 'food' | 'shop';
export type CartOrderInput = OrderInputOf<CartService>;

export type ItemQuantity = Pick<OrderLineInput, 'refId' | 'qty'>;

/** An item's variants are separate lines that share its stock. */
export function countItemUnits(lines: readonly ItemQuantity[], refId: string): number {
  return sumBy(lines, (line) => (line.refId === refId ? line.qty : 0));
}

/** The index of the line at which the item's stock runs out, or -1. */
export function findStockShortageIndex(
  lines: readonly ItemQuantity[],
  { id, stock }: Pick<CatalogItem, 'id' | 'stock'>,
): number {
  let remainingStock = stock ?? Infinity;
  return lines.findIndex((line) => {
    if (line.refId === id) remainingStock -= line.qty;
    return remainingStock < 0;
  });
}
