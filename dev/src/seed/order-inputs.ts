import type {
  AddressInput,
  CatalogItem,
  Menu,
  OrderInput,
  Product,
  Restaurant,
  ServiceOffer,
} from '@wantaem/domain';
import type { ApiClient } from '../simulator/api-client.ts';
import { LOCATIONS } from './data/locations.ts';

export const SAVED_ADDRESSES = {
  home: {
    label: 'Home',
    text: 'Nambatu',
    notes: 'Blue gate behind the church',
    ...LOCATIONS.nambatuEast,
  },
  work: {
    label: 'Work',
    text: 'Main Post Office, Port Vila',
    notes: 'First floor',
    ...LOCATIONS.postOffice,
  },
  airport: { label: 'Airport', text: 'Bauerfield International Airport', ...LOCATIONS.airport },
} satisfies Record<string, AddressInput>;

const { home, work, airport } = SAVED_ADDRESSES;

export const RIDE_TO_WORK: OrderInput = {
  service: 'taxi',
  rideClass: 'standard',
  pickup: home,
  dropoff: work,
};
export const RIDE_TO_AIRPORT: OrderInput = { ...RIDE_TO_WORK, dropoff: airport };

export const REGIONAL_PARCEL: OrderInput = {
  service: 'parcel',
  pickup: home,
  dropoff: { text: 'Luganville Market', ...LOCATIONS.luganville },
  parcel: {
    scope: 'regional',
    size: 'M',
    weightKg: 4,
    contents: 'School books',
    receiverName: 'Leisale Kalo',
    receiverPhone: '+6785550103',
  },
};

function findByName<Entity extends { name: string }>(entities: Entity[], name: string): Entity {
  const entity = entities.find((candidate) => candidate.name === name);
  if (!entity) throw new Error(`Seeded entity not found: name=${name}`);
  return entity;
}

function createLines(items: CatalogItem[], quantities: Record<string, number>) {
  return Object.entries(quantities).map(([name, qty]) => ({
    refId: findByName(items, name).id,
    qty,
  }));
}

export async function createFoodInput(customer: ApiClient): Promise<OrderInput> {
  const { id } = findByName(
    await customer.listItems<Restaurant>('/restaurants'),
    'Lagoon Noodle House',
  );
  const menu = await customer.get<Menu>(`/restaurants/${id}/menu`);
  const items = createLines(menu.items, {
    'Chicken chow mein': 1,
    'Pork dumplings': 2,
    'Bubble tea': 1,
  });
  return { service: 'food', providerId: id, dropoff: home, items };
}

export async function createShopInput(customer: ApiClient): Promise<OrderInput> {
  const products = await customer.listItems<Product>('/products', { category: 'Made in Vanuatu' });
  const { providerId } = findByName(products, 'Pandanus basket');
  const items = createLines(products, { 'Pandanus basket': 1, 'Malekula chocolate': 4 });
  return { service: 'shop', providerId, dropoff: home, items };
}

export async function createServiceInput(
  customer: ApiClient,
  slotStart: Date,
): Promise<OrderInput> {
  const { id } = findByName(
    await customer.listItems<ServiceOffer>('/services'),
    'Leaking tap repair',
  );
  return { service: 'service', offerId: id, dropoff: home, slotStart: slotStart.toISOString() };
}
