import {
  advanceOrder,
  ApiClient,
  connectActors,
  MAIN_LOGIN,
  postAsProvider,
  seedInputs,
} from '@wantaem/dev';
import type { Coordinates, Order, OrderStatus } from '@wantaem/domain';
import { createCustomerClient, type Customer } from '../../../backend/test/support/actors.ts';
import { createCustomer, creditWallet } from '../../support/journey.ts';

export const { SAVED_ADDRESSES } = seedInputs;

/** The seeded account, with ten days of history. */
export async function signInMainCustomer(server) {
  const { email, password } = MAIN_LOGIN;
  return createCustomerClient(
    server,
    await server.anonymous.post('/auth/login', { email, password }),
  );
}

export async function createCustomerWithAddresses(server, balance: number) {
  const customer = await createCustomer(server);
  for (const address of Object.values(SAVED_ADDRESSES)) await customer.post('/addresses', address);
  if (balance > 0) await creditWallet(server.operator, customer, balance);
  return customer;
}

/** Returns the first item of the list at `path` that has all of `fields`. */
export async function findItem(customer: Customer, path: string, fields: object = {}) {
  const { items } = await customer.get(path);
  const item = items.find((candidate) =>
    Object.entries(fields).every(([key, value]) => candidate[key] === value),
  );
  if (!item) throw new Error(`Item not found: path=${path}, fields=${JSON.stringify(fields)}`);
  return item;
}

export function findByName(customer: Customer, path: string, name: string) {
  return findItem(customer, `${path}?q=${encodeURIComponent(name)}`, { name });
}

export async function findFreeSlot(customer: Customer, offerId: string) {
  const { items: days } = await customer.get(`/services/${offerId}/days`);
  const { date } = days.findLast((day) => day.isAvailable);
  return new Date(`${date}T09:00+11:00`).toISOString();
}

export async function createCatalogInputs(server, { accessToken }: Customer) {
  const client = new ApiClient(server.url, { Authorization: `Bearer ${accessToken}` });
  return {
    food: await seedInputs.createFoodInput(client),
    shop: await seedInputs.createShopInput(client),
  };
}

/** Acts as the seeded providers on the orders of `customer`. */
export async function connectProviders(server, customer: Customer) {
  const actors = await connectActors({ ...server, apiUrl: server.url });
  const getOrder = (id: string) => customer.get(`/orders/${id}`);
  return {
    async advanceTo({ id }: Order, status: OrderStatus) {
      for (let order = await getOrder(id); order.status !== status;) {
        const previousStatus = order.status;
        await advanceOrder(actors, order);
        order = await getOrder(id);
        if (order.status === previousStatus) throw new Error(`No provider is free: orderId=${id}`);
      }
    },
    async sendPing({ id }: Order, position: Coordinates, ageMs = 0) {
      const order = await getOrder(id);
      const ping = { ...position, heading: 160, at: new Date(Date.now() - ageMs) };
      await postAsProvider(actors, order.courier?.id ?? order.providerId, order, 'pings', ping);
    },
  };
}
