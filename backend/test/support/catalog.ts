import type { CatalogItem, CatalogItemInput, OrderLineInput, ProviderInput } from '@wantaem/domain';
import { createProvider, type Provider } from './actors.ts';
import { CENTRAL_MARKET, createPoint } from './test-map.ts';
import type { TestServer } from './test-server.ts';

/** 2 km from Central Market, so food delivery costs 200 VUV. */
export const NEARBY_HOME = { ...createPoint(0, 2), text: 'Nambatu' };

/** Open, at Central Market. */
export function createRestaurant(server: TestServer, input: Partial<ProviderInput> = {}) {
  const { lat, lng } = CENTRAL_MARKET;
  return createProvider(server, { type: 'restaurant', lat, lng, ...input });
}

export function createMerchant(server: TestServer, input: Partial<ProviderInput> = {}) {
  return createProvider(server, { type: 'merchant', shippingFee: 300, shippingDays: 2, ...input });
}

export function createItem(
  provider: Provider,
  input: Partial<CatalogItemInput> = {},
): Promise<CatalogItem> {
  return provider.post('/provider/items', { name: 'Test item', price: 600, ...input });
}

export function createLine(item: CatalogItem, qty = 1, details: Partial<OrderLineInput> = {}) {
  return { refId: item.id, qty, ...details };
}

export function createFoodInput(restaurant: Provider, ...items: OrderLineInput[]) {
  return { service: 'food', providerId: restaurant.id, dropoff: NEARBY_HOME, items };
}

export function createShopInput(merchant: Provider, ...items: OrderLineInput[]) {
  return { ...createFoodInput(merchant, ...items), service: 'shop' };
}
