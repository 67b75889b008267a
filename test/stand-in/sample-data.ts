import polylineCodec from '@googlemaps/polyline-codec';
import {
  calculateFoodDeliveryFee,
  PORT_VILA,
  TARIFFS,
  type CatalogItem,
  type Menu,
  type OrderProvider,
  type Place,
  type Route,
} from '@wantaem/domain';
import { randomUUID } from 'node:crypto';

const TOWN = { locality: 'Port Vila', island: 'Efate' };
const UNRATED = { rating: null, ratingCount: 0, imageUrl: null };

export const MARKET: Place = { ...TOWN, ...PORT_VILA, id: randomUUID(), name: 'Central Market' };
export const AIRPORT: Place = {
  ...TOWN,
  lat: -17.7016,
  lng: 168.3195,
  id: randomUUID(),
  name: 'Bauerfield Airport',
};

/** The route between any two points. */
export const ROUTE: Route = {
  distanceKm: 5,
  minutes: 12,
  polyline: polylineCodec.encode([MARKET, AIRPORT]),
};

export const DRIVER: OrderProvider = {
  ...UNRATED,
  id: randomUUID(),
  type: 'driver',
  name: 'Kalo',
  phone: '+6785550111',
  vehicle: 'White Toyota Corolla',
  plate: 'T 4821',
};

function createMenu(
  name: string,
  dish: Pick<CatalogItem, 'name' | 'price' | 'optionGroups'>,
): Menu {
  const providerId = randomUUID();
  return {
    restaurant: {
      ...UNRATED,
      ...PORT_VILA,
      id: providerId,
      type: 'restaurant',
      name,
      description: null,
      cuisines: [],
      isOpen: true,
      nextOpenAt: null,
      delivery: { ...ROUTE, fee: calculateFoodDeliveryFee(ROUTE.distanceKm, TARIFFS) },
    },
    items: [
      {
        ...dish,
        id: randomUUID(),
        providerId,
        category: 'Mains',
        description: null,
        stock: null,
        active: true,
        imageUrl: null,
      },
    ],
  };
}

const FILLINGS = [
  { name: 'Beef', price: 0 },
  { name: 'Pork', price: 0 },
];

export const MENUS: Menu[] = [
  createMenu('Solwota Kitchen', { name: 'Laplap', price: 500, optionGroups: [] }),
  createMenu('Nambawan Grill', {
    name: 'Tuluk',
    price: 400,
    optionGroups: [{ name: 'Filling', required: true, max: 1, options: FILLINGS }],
  }),
];
