import { menuSchema, formatCoordinates } from '@wantaem/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCustomer, type Customer, type Provider } from '../support/actors.ts';
import { createItem, createMerchant, createRestaurant } from '../support/catalog.ts';
import { AIRPORT, CENTRAL_MARKET, createPoint, LUGANVILLE } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const THURSDAY_NOON = '2027-01-14T12:00:00+11:00';
let customer: Customer;
let cafe: Provider;
let nightGrill: Provider;

async function listRestaurants(query: Record<string, string> = {}) {
  return (await customer.get(`/restaurants?${new URLSearchParams(query)}`)).items;
}

async function listNames(query?: Record<string, string>) {
  return (await listRestaurants(query)).map(({ name }) => name);
}

beforeAll(async () => {
  server.clock.setTime(THURSDAY_NOON);
  customer = await createCustomer(server);
  cafe = await createRestaurant(server, {
    name: 'Café du Port',
    cuisines: ['French', 'Seafood'],
    preparationMinutes: 15,
  });
  const noodleHouse = await createRestaurant(server, {
    name: 'Lagoon Noodles',
    cuisines: ['Chinese', 'seafood'],
    ...createPoint(2, 0),
  });
  nightGrill = await createRestaurant(server, {
    name: 'Night Grill',
    openingHours: [{ day: 5, opens: '18:00', closes: '02:00' }],
  });
  await createItem(cafe, { name: 'Crème brûlée', description: 'With Tanna vanilla' });
  await createItem(cafe, { name: 'Quiche', active: false });
  await createItem(cafe, { name: 'Croissant' });
  await createItem(noodleHouse, { name: 'Fried rice 扬州炒饭' });
  await createItem(await createMerchant(server), { name: 'Vanilla pods' });
});

describe('GET /restaurants', () => {
  it('pages through open restaurants by distance, then closed ones', async () => {
    const path = `/restaurants?limit=2&near=${formatCoordinates(CENTRAL_MARKET)}`;
    const firstPage = await customer.get(path);
    const lastPage = await customer.get(`${path}&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ name: 'Café du Port' }, { name: 'Lagoon Noodles' }]);
    expect(lastPage).toMatchObject({
      items: [{ name: 'Night Grill', isOpen: false, nextOpenAt: '2027-01-15T07:00:00.000Z' }],
      nextCursor: null,
    });
  });

  it.each([
    ['cafe', ['Café du Port']],
    ['  CREME bru ', ['Café du Port']],
    ['vanilla', ['Café du Port']],
    ['croisant', ['Café du Port']],
    ['lagono', ['Lagoon Noodles']],
    ['chinese', ['Lagoon Noodles']],
    ['炒饭', ['Lagoon Noodles']],
    ['quiche', []],
    ['%', []],
    ["cafe' & \\ :* (", ['Café du Port']],
  ])('searches for %j', async (q, expectedNames) => {
    expect(await listNames({ q })).toEqual(expectedNames);
  });

  it('names the dish through which a restaurant was found', async () => {
    expect(await listRestaurants({ q: 'creme' })).toMatchObject([{ matchingDish: 'Crème brûlée' }]);
  });

  it('treats spellings of a cuisine as one filter', async () => {
    expect((await customer.get('/restaurants/cuisines')).items).toEqual([
      'Seafood',
      'French',
      'Chinese',
    ]);
    expect(await listNames({ cuisine: 'Seafood' })).toEqual(['Lagoon Noodles', 'Café du Port']);
    expect(await listNames({ cuisine: 'Chinese', q: 'croissant' })).toEqual([]);
  });

  it("reflects a provider's change in the next response", async () => {
    for (const isOpen of [false, true]) {
      await cafe.patch('/provider/me', { isOpen });
      expect(await listRestaurants({ q: 'cafe' })).toMatchObject([{ isOpen }]);
    }
  });

  it.each([
    ['2027-01-15T17:59:00+11:00', false],
    ['2027-01-16T01:00:00+11:00', true],
    ['2027-01-16T02:00:00+11:00', false],
  ])('with hours Friday 18:00 to 02:00, at %s returns isOpen=%s', async (time, isOpen) => {
    server.clock.setTime(time);
    expect(await listRestaurants({ q: 'grill' })).toMatchObject([{ isOpen }]);
    expect(await customer.get(`/restaurants/${nightGrill.id}/menu`)).toMatchObject({
      restaurant: { isOpen },
    });
  });
});

describe('GET /restaurants/:id/menu', () => {
  it('returns the active items in order, and the delivery figures by road', async () => {
    const menu = await customer.get(
      `/restaurants/${cafe.id}/menu?near=${formatCoordinates(AIRPORT)}`,
    );
    expect(menuSchema.parse(menu)).toEqual(menu);
    expect(menu.items.map(({ name }) => name)).toEqual(['Crème brûlée', 'Croissant']);
    expect(menu.restaurant.delivery).toEqual({ fee: 300, minutes: 27, distanceKm: 5 });
  });

  it('returns no delivery figures across the sea', async () => {
    const { restaurant } = await customer.get(
      `/restaurants/${cafe.id}/menu?near=${formatCoordinates(LUGANVILLE)}`,
    );
    expect(restaurant.delivery).toBeNull();
  });

  it('returns 404 for a provider that is not a restaurant', async () => {
    const merchant = await createMerchant(server);
    await expect(customer.get(`/restaurants/${merchant.id}/menu`)).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});
