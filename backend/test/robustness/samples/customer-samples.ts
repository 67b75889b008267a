import { formatCoordinates } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { createProvider } from '../../support/actors.ts';
import { createRestaurant } from '../../support/catalog.ts';
import { BOOKING_DATE, createServiceInput } from '../../support/home-services.ts';
import { LOCAL_PARCEL, RIDE } from '../../support/orders.ts';
import { createCoupon, creditWallet } from '../../support/payments.ts';
import { createPhotoForm } from '../../support/photos.ts';
import { AIRPORT, CENTRAL_MARKET } from '../../support/test-map.ts';
import {
  createFoodCart,
  createOffer,
  createOrderFactory,
  createProduct,
  createReturnRequest,
  createRide,
  createShopCart,
  createTicket,
  createTicketRequest,
  createTopUp,
  targetEntity,
} from './entities.ts';
import type { SampleContext, Samples } from './sample-types.ts';

const ORDER_INPUT_FACTORIES: ((context: SampleContext) => object)[] = [
  () => RIDE,
  () => LOCAL_PARCEL,
  async (context) => (await createFoodCart(context)).input,
  async (context) => (await createShopCart(context)).input,
  async ({ server, customer }) =>
    createServiceInput(customer, await createProvider(server, { type: 'professional' })),
];

/** Its total earns more than 100 points. */
async function createLargeCart(context: SampleContext) {
  const cart = await createShopCart(context);
  cart.input.items[0].qty = 20;
  return cart;
}

export const CUSTOMER_SAMPLES: Samples = {
  'GET /places/reverse': () => ({ query: { location: formatCoordinates(AIRPORT) } }),
  'GET /route': () => ({
    query: { from: formatCoordinates(CENTRAL_MARKET), to: formatCoordinates(AIRPORT) },
  }),
  'GET /restaurants/{id}/menu': targetEntity(({ server }) => createRestaurant(server)),
  'GET /products/{id}': targetEntity(createProduct),
  'GET /services/{id}': targetEntity(createOffer),
  'GET /services/{id}/days': targetEntity(createOffer),
  'GET /services/{id}/slots': async (context) => ({
    id: (await createOffer(context)).id,
    query: { date: BOOKING_DATE },
  }),
  'GET /images/{id}': async ({ server }) => {
    const restaurant = await createRestaurant(server);
    const { imageUrl } = await restaurant.put('/provider/me/image', await createPhotoForm());
    return { id: basename(imageUrl) };
  },
  'GET /photos/{id}': async (context) => {
    const { id } = await createTopUp(context);
    const { slipUrl } = await context.customer.post(
      `/wallet/topups/${id}/slip`,
      await createPhotoForm(),
    );
    return { id: basename(slipUrl) };
  },

  'POST /quotes': () => ({ body: RIDE }),
  'POST /orders': ORDER_INPUT_FACTORIES.map((createInput) => async (context) => {
    const input = await createInput(context);
    const { total } = await context.customer.post('/quotes', input);
    return { body: { ...input, paymentMethod: 'bank', expectedTotal: total } };
  }),
  'POST /idempotency-keys/{key}/resolve': async ({ customer }) => {
    const key = randomUUID();
    await customer.post('/wallet/topups', { amount: 1000 }, key);
    return { id: key };
  },
  'GET /orders/{id}': targetEntity(createOrderFactory('accepted')),
  'POST /orders/{id}/cancel': targetEntity(createRide, { expectedFee: 0 }),
  'POST /orders/{id}/rating': targetEntity(createOrderFactory('completed'), { stars: 5 }),
  'GET /orders/{id}/returns': targetEntity(createOrderFactory('completed')),
  'POST /orders/{id}/returns': createReturnRequest,

  'POST /wallet/topups': () => ({ body: { amount: 1000 } }),
  'GET /wallet/topups/{id}': targetEntity(createTopUp),
  'POST /wallet/topups/{id}/slip': targetEntity(createTopUp),
  'POST /wallet/topups/{id}/cancel': targetEntity(createTopUp),
  'GET /wallet/transactions/{id}': targetEntity(async ({ operator, customer }) => {
    await creditWallet(operator, customer, 1000);
    return (await customer.get('/wallet/transactions')).items[0];
  }),
  'POST /coupons': async ({ operator }) => ({ body: { code: await createCoupon(operator) } }),
  'POST /loyalty/redemptions': targetEntity(createOrderFactory('completed', createLargeCart)),

  'POST /tickets': createTicketRequest,
  'GET /tickets/{id}': targetEntity(createTicket),
  'POST /tickets/{id}/messages': targetEntity(createTicket, { text: 'Any news?' }),
  'POST /tickets/{id}/photo': targetEntity(createTicket),
};
