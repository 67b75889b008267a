import { PORT_VILA } from '@wantaem/domain';
import { createProvider } from '../../support/actors.ts';
import { FIXED_PRICE_OFFER } from '../../support/home-services.ts';
import { createFoodCart, createOffer, createOrderFactory, createProduct } from './entities.ts';
import type { SampleContext, Samples } from './sample-types.ts';

/** Returns a sample in which a provider addresses a new entity of its own. */
function targetOwnEntity(createEntity: typeof createProduct, body?: object) {
  return async (context: SampleContext) => {
    const { id, owner } = await createEntity(context);
    return { client: owner, id, body };
  };
}

export const PROVIDER_SAMPLES: Samples = {
  'PATCH /provider/me': async ({ server }) => ({
    client: await createProvider(server, { type: 'driver' }),
    body: {},
  }),
  'POST /provider/items': () => ({ body: { name: 'Kava', price: 500 } }),
  'PATCH /provider/items/{id}': targetOwnEntity(createProduct, {}),
  'PUT /provider/items/{id}/image': targetOwnEntity(createProduct),
  'POST /provider/offers': async ({ server }) => ({
    client: await createProvider(server, { type: 'professional' }),
    body: FIXED_PRICE_OFFER,
  }),
  'PATCH /provider/offers/{id}': targetOwnEntity(createOffer, {}),
  'PUT /provider/offers/{id}/image': targetOwnEntity(createOffer),
  'POST /provider/orders/{id}/accept': targetOwnEntity(createOrderFactory('placed')),
  'POST /provider/orders/{id}/reject': targetOwnEntity(createOrderFactory('placed')),
  'POST /provider/orders/{id}/status': targetOwnEntity(createOrderFactory('accepted'), {
    status: 'preparing',
  }),
  'POST /provider/orders/{id}/pings': targetOwnEntity(
    createOrderFactory('picked_up', createFoodCart),
    { ...PORT_VILA, heading: 0, at: new Date().toISOString() },
  ),
  'POST /provider/orders/{id}/claim': async (context) => {
    const { id } = await createOrderFactory('accepted', createFoodCart)(context);
    return { client: await createProvider(context.server, { type: 'driver' }), id };
  },
};
