import { PORT_VILA } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { createOperator } from '../../support/actors.ts';
import { createRestaurant } from '../../support/catalog.ts';
import { createCoupon, creditWallet } from '../../support/payments.ts';
import {
  createOrderFactory,
  createReturn,
  createRide,
  createTicket,
  createTopUp,
  createUnmatchedDeposit,
  targetEntity,
} from './entities.ts';
import type { SampleContext, Samples } from './sample-types.ts';

const REASON = { reason: 'Requested by phone' };
const PLACE = { name: 'Nakamal', ...PORT_VILA };

const createAnyProvider = ({ server }: SampleContext) => createRestaurant(server);

export const OPERATOR_SAMPLES: Samples = {
  'POST /operator/providers': () => ({ body: { type: 'driver', name: 'Kalo' } }),
  'GET /operator/providers/{id}': targetEntity(createAnyProvider),
  'PATCH /operator/providers/{id}': targetEntity(createAnyProvider, {}),
  'POST /operator/providers/{id}/api-keys': targetEntity(createAnyProvider),
  'GET /operator/providers/{id}/statement': targetEntity(
    async (context) => (await createOrderFactory('completed')(context)).owner,
  ),
  'DELETE /operator/api-keys/{id}': targetEntity(({ server }) => createOperator(server)),
  'GET /operator/users/{id}': ({ customer }) => ({ id: customer.id }),
  'POST /operator/users/{id}/payouts': async ({ operator, customer }) => {
    await creditWallet(operator, customer, 1000);
    return { id: customer.id, body: { amount: 100, ...REASON } };
  },
  'POST /operator/places': () => ({ body: PLACE }),
  'PATCH /operator/places/{id}': targetEntity(
    ({ operator }) => operator.post('/operator/places', PLACE),
    {},
  ),
  'POST /operator/coupons': () => ({
    body: { code: randomUUID(), kind: 'percent', value: 10, expiresAt: '2100-01-01T00:00:00Z' },
  }),
  'PATCH /operator/coupons/{code}': async ({ operator }) => ({
    id: await createCoupon(operator),
    body: {},
  }),

  'POST /operator/bank-transfers/{id}/reject': targetEntity(createTopUp, REASON),
  'POST /operator/bank-deposits': async (context) => {
    const { reference, amount } = await createTopUp(context);
    return { body: { bankTransactionId: randomUUID(), reference, amount } };
  },
  'POST /operator/bank-deposits/{id}/assign': async (context) => ({
    id: (await createUnmatchedDeposit(context)).id,
    body: { bankTransferId: (await createTopUp(context)).id },
  }),
  'POST /operator/bank-deposits/{id}/reverse': targetEntity(createUnmatchedDeposit, REASON),

  'POST /operator/orders/{id}/cancel': targetEntity(createRide, REASON),
  'POST /operator/orders/{id}/status': targetEntity(createOrderFactory('placed'), {
    status: 'accepted',
  }),
  'POST /operator/orders/{id}/refunds': targetEntity(createOrderFactory('completed'), {
    amount: 100,
    ...REASON,
  }),
  'GET /operator/tickets/{id}': targetEntity(createTicket),
  'POST /operator/tickets/{id}/messages': targetEntity(createTicket, { text: 'We are checking.' }),
  'POST /operator/tickets/{id}/resolve': targetEntity(createTicket),
  'POST /operator/returns/{id}/approve': targetEntity(createReturn),
  'POST /operator/returns/{id}/reject': targetEntity(createReturn, REASON),
  'POST /operator/returns/{id}/refund': targetEntity(async (context) =>
    context.operator.post(`/operator/returns/${(await createReturn(context)).id}/approve`),
  ),
};
