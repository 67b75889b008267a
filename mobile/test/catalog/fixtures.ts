import { createCartLine } from '../../src/stores/cartStore';

export const RESTAURANT = { service: 'food', id: 'restaurant-a', name: 'Reef Canteen' } as const;
export const MERCHANT = { service: 'shop', id: 'merchant-a', name: 'Ambrym Music' } as const;

export function createItem(name: string, overrides = {}) {
  return {
    id: name,
    name,
    price: 500,
    stock: null,
    optionGroups: [],
    imageUrl: null,
    category: null,
    ...overrides,
  };
}

export function createLine(name: string, overrides = {}, provider = RESTAURANT) {
  return createCartLine(provider, {
    refId: name,
    name,
    unitPrice: 500,
    qty: 1,
    options: [],
    note: null,
    imageUrl: null,
    ...overrides,
  });
}
