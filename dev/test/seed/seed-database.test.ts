import { migrateDatabase } from '@wantaem/backend';
import { formatCoordinates, getVanuatuDate, PORT_VILA, SERVICES } from '@wantaem/domain';
import { beforeAll, expect, it } from 'vitest';
import {
  createCustomerClient,
  createOperator,
  createProvider,
} from '../../../backend/test/support/actors.ts';
import { createApiClient } from '../../../backend/test/support/api-client.ts';
import { createTemporaryDatabase } from '../../../backend/test/support/databases.ts';
import { loadDevMap, seedDatabase, startBackend } from '../../src/index.ts';
import { EMPTY_LOGIN, MAIN_LOGIN } from '../../src/seed/test-logins.ts';

let server, customer, operator;

async function startServer(databaseUrl: string) {
  const backend = await startBackend(databaseUrl);
  return { ...backend, url: backend.apiUrl, anonymous: createApiClient(backend.apiUrl) };
}

/** Leaves the state of a seed that failed after it had written a provider. */
async function interruptSeed(databaseUrl: string) {
  await expect(seedDatabase(databaseUrl, { roads: null, places: null })).rejects.toThrow();
  const partialServer = await startServer(databaseUrl);
  await createProvider(partialServer, { type: 'driver', name: 'Partially seeded' });
  await partialServer.app.close();
}

// One database goes through an interrupted, a complete and a repeated seed.
beforeAll(async () => {
  const database = await createTemporaryDatabase();
  const { mapData } = await loadDevMap(process.env.MAP_DATA_FILE);
  await migrateDatabase(database.url);
  await interruptSeed(database.url);
  await seedDatabase(database.url, mapData);
  await seedDatabase(database.url, mapData);
  server = await startServer(database.url);
  customer = createCustomerClient(server, await server.anonymous.post('/auth/login', MAIN_LOGIN));
  operator = await createOperator(server);
  return async () => {
    await server.app.close();
    await database.drop();
  };
}, 300_000);

it('discards the rows of an interrupted seed, and adds none on a repeat', async () => {
  const names = (await operator.get('/operator/providers?limit=100')).items.map(({ name }) => name);
  expect(names).not.toContain('Partially seeded');
  expect(names).toEqual([...new Set(names)]);
});

it('creates a catalog with an image for every entry', async () => {
  const listItems = async (path: string) => (await customer.get(path)).items;
  const restaurants = await listItems('/restaurants');
  const menus = await Promise.all(
    restaurants.map(({ id }) => listItems(`/restaurants/${id}/menu`)),
  );
  const lists = [
    restaurants,
    menus.flat(),
    await listItems('/products?limit=100'),
    await listItems('/services'),
  ];
  expect(lists.map((items) => items.length)).toEqual([8, 96, 50, 12]);
  expect(lists.flat().filter(({ imageUrl }) => !imageUrl)).toEqual([]);
});

it('puts every restaurant on the road network, with one or two closed', async () => {
  const { items } = await customer.get(`/restaurants?near=${formatCoordinates(PORT_VILA)}`);
  expect(items.filter(({ delivery }) => !delivery)).toEqual([]);
  expect([1, 2]).toContain(items.filter(({ isOpen }) => !isOpen).length);
});

it('gives the main login a history in every service, with a consistent ledger', async () => {
  const { items: orders } = await customer.get('/orders');
  const completedServices = orders
    .filter(({ status }) => status === 'completed')
    .map(({ service }) => service);
  expect(new Set(completedServices)).toEqual(new Set(SERVICES));
  expect(new Set(orders.map(({ createdAt }) => getVanuatuDate(createdAt))).size).toBe(
    orders.length,
  );
  expect((await customer.get('/wallet')).balance).toBeGreaterThan(5000);
  expect((await customer.get('/loyalty')).points).toBeGreaterThan(100);
  expect((await customer.get('/tickets')).items).toMatchObject([{ status: 'answered' }]);
  expect((await customer.get('/coupons')).items.map(({ code }) => code)).toEqual([
    'WELKAM',
    'EAPOT',
    'KRISMAS',
  ]);
  expect(await operator.get('/operator/ledger/audit')).toMatchObject({ isConsistent: true });
});

it('signs in the empty login by phone', async () => {
  const { phone, email } = EMPTY_LOGIN;
  await server.anonymous.post('/auth/phone/start', { phone });
  const { user } = await server.anonymous.post('/auth/phone/verify', {
    phone,
    code: server.inbox.readCode(phone),
  });
  expect(user).toMatchObject({ email, walletBalance: 0, loyaltyPoints: 0 });
});
