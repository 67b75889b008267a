import type { CatalogItem, Merchant, Restaurant } from '@wantaem/domain';
import { useMenuQuery, useProductQueries } from '../../../api/queries/catalog';
import type { CartLine, CartProvider } from '../../../stores/cartStore';
import { useDeliveryAddress } from '../../address';

interface CartCatalog {
  /** Null for an item that was withdrawn, and undefined while that is unknown. */
  findItem: (refId: string) => CatalogItem | null | undefined;
  restaurant?: Restaurant;
  merchant?: Merchant;
}

/** The current catalogue entries behind one provider's `lines`. */
export function useCartCatalog(provider: CartProvider, lines: readonly CartLine[]): CartCatalog {
  const isFood = provider.service === 'food';
  const productIds = isFood ? [] : [...new Set(lines.map((line) => line.refId))];
  const products = useProductQueries(productIds).map((query) => query.data);
  const { data: menu } = useMenuQuery(isFood ? provider.id : null, useDeliveryAddress());
  if (isFood) {
    return {
      restaurant: menu?.restaurant,
      findItem: (refId) => menu && (menu.items.find(({ id }) => id === refId) ?? null),
    };
  }
  return {
    merchant: products.find(Boolean)?.merchant,
    findItem: (refId) => products[productIds.indexOf(refId)],
  };
}
