import type { OrderStatus } from '@wantaem/domain';
import { createProvider } from '../../support/actors.ts';
import {
  createFoodInput,
  createItem,
  createLine,
  createMerchant,
  createRestaurant,
  createShopInput,
} from '../../support/catalog.ts';
import { FIXED_PRICE_OFFER } from '../../support/home-services.ts';
import { advanceOrder, placeOrder } from '../../support/orders.ts';
import { recordDeposit } from '../../support/payments.ts';
import type { SampleContext, SampleRequest } from './sample-types.ts';

/** Returns a sample that addresses a new entity. */
export function targetEntity(
  createEntity: (context: SampleContext) => Promise<{ id: string }>,
  body?: object,
) {
  return async (context: SampleContext): Promise<SampleRequest> => ({
    id: (await createEntity(context)).id,
    body,
  });
}

export async function createProduct({ server }: SampleContext) {
  const owner = await createMerchant(server);
  return { ...(await createItem(owner, { stock: 1000 })), owner };
}

export async function createOffer({ server }: SampleContext) {
  const owner = await createProvider(server, { type: 'professional' });
  return { ...(await owner.post('/provider/offers', FIXED_PRICE_OFFER)), owner };
}

export async function createShopCart(context: SampleContext) {
  const product = await createProduct(context);
  return { owner: product.owner, input: createShopInput(product.owner, createLine(product)) };
}

export async function createFoodCart({ server }: SampleContext) {
  const owner = await createRestaurant(server);
  return { owner, input: createFoodInput(owner, createLine(await createItem(owner))) };
}

export function createOrderFactory(status: OrderStatus, createCart = createShopCart) {
  return async (context: SampleContext) => {
    const { owner, input } = await createCart(context);
    return {
      ...(await advanceOrder(owner, await placeOrder(context.customer, input), status)),
      owner,
    };
  };
}

export function createRide({ customer }: SampleContext) {
  return placeOrder(customer);
}

export function createTopUp({ customer }: SampleContext) {
  return customer.post('/wallet/topups', { amount: 1000 });
}

export function createUnmatchedDeposit({ operator }: SampleContext) {
  return recordDeposit(operator, 'No reference', 1000);
}

export async function createTicketRequest(context: SampleContext) {
  return { body: { orderId: (await createRide(context)).id, issue: 'delay', text: 'Late' } };
}

export async function createTicket(context: SampleContext) {
  return context.customer.post('/tickets', (await createTicketRequest(context)).body);
}

export async function createReturnRequest(context: SampleContext) {
  const { id, items } = await createOrderFactory('completed')(context);
  return {
    id,
    body: { items: [{ orderItemId: items[0].id, qty: 1 }], reason: 'Size', isUnopened: true },
  };
}

export async function createReturn(context: SampleContext) {
  const { id, body } = await createReturnRequest(context);
  return context.customer.post(`/orders/${id}/returns`, body);
}
