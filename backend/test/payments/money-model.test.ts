import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCustomer, createProvider } from '../support/actors.ts';
import { advanceOrder, RIDE } from '../support/orders.ts';
import {
  createCoupon,
  creditWallet,
  recordDeposit,
  useAuditingOperator,
} from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';
import { MoneyModel, type ModelOrder } from './money-model.ts';

const server = useTestServer({ environment: { ORDER_ACCEPT_TIMEOUT_SECONDS: '86400' } });
const operator = useAuditingOperator(server);

async function expectOutcome(isAllowed: boolean, request: Promise<unknown>) {
  const statusCode = await request.then(
    () => 200,
    (error) => error.statusCode,
  );
  expect(statusCode).toBe(isAllowed ? 200 : 409);
}

/** Returns operations that each apply to both the backend and the model. */
async function createScenario(couponCode: string) {
  const customer = await createCustomer(server);
  const model = new MoneyModel();
  const apiOrders = new Map();
  const deposits = [];

  /** Runs `operation` on one of the matching orders, if there is any. */
  const withOrder =
    (isMatch: (order: ModelOrder) => boolean, operation) =>
    async (amount: number, index: number) => {
      const candidates = model.orders.filter(isMatch);
      const order = candidates[index % candidates.length];
      if (order) await operation(order, apiOrders.get(order), amount);
    };

  const operations = {
    async placeOrder(amount: number, index: number) {
      const paymentMethod = ['cash', 'wallet', 'bank'][index % 3];
      const price = amount % 4 === 0 ? { couponCode, expectedTotal: 120 } : { expectedTotal: 1020 };
      const request = customer.post('/orders', { ...RIDE, ...price, paymentMethod });
      await expectOutcome(
        model.placeOrder(paymentMethod, price.expectedTotal),
        request.then((order) => apiOrders.set(model.orders.at(-1), order)),
      );
    },
    async topUpWallet(amount: number) {
      deposits.push(await creditWallet(operator, customer, amount + 100));
      model.receiveDeposit(amount + 100);
    },
    async reverseDeposit(_amount: number, index: number) {
      const [deposit] = deposits.splice(index % deposits.length, 1);
      if (!deposit) return;
      await expectOutcome(
        model.reverseDeposit(deposit.amount, deposit.order),
        operator.post(`/operator/bank-deposits/${deposit.id}/reverse`, { reason: 'Error' }),
      );
    },
    recordPayout: (amount: number) =>
      expectOutcome(
        model.debitBalance(amount),
        operator.post(`/operator/users/${customer.id}/payouts`, { amount, reason: 'Requested' }),
      ),
    payByBank: withOrder(
      ({ method }) => method === 'bank',
      async (order, { bankTransfer }, amount) => {
        deposits.push({
          ...(await recordDeposit(operator, bankTransfer.reference, amount)),
          order,
        });
        model.receiveDeposit(amount, order);
      },
    ),
    acceptOrder: withOrder(
      ({ stage }) => stage === 'placed',
      async (order, apiOrder) => {
        apiOrder.driver = await createProvider(server, { type: 'driver' });
        await advanceOrder(apiOrder.driver, { ...apiOrder, status: 'placed' }, 'accepted');
        order.stage = 'accepted';
      },
    ),
    completeOrder: withOrder(
      ({ stage }) => stage === 'accepted',
      async (order, apiOrder) => {
        await advanceOrder(apiOrder.driver, { ...apiOrder, status: 'accepted' }, 'completed');
        Object.assign(order, { stage: 'completed', refundableAmount: order.total });
      },
    ),
    cancelOrder: withOrder(model.isActive, (order, { id }, amount) =>
      amount % 5 === 1
        ? expectOutcome(
            model.endOrder(order, false),
            operator.post(`/operator/orders/${id}/cancel`, { reason: 'Failed' }),
          )
        : expectOutcome(
            model.endOrder(order, true),
            customer.post(`/orders/${id}/cancel`, { expectedFee: 200 }),
          ),
    ),
    refundOrder: withOrder(
      (order) => order.refundableAmount > 0,
      (order, { id }, amount) =>
        expectOutcome(
          model.refundOrder(order, amount),
          operator.post(`/operator/orders/${id}/refunds`, { amount, reason: 'Late' }),
        ),
    ),
  };
  return { customer, model, operations };
}

const stepArbitrary = fc.tuple(
  // Repeated names are more likely, so that orders reach their later stages.
  fc.constantFrom(
    'placeOrder',
    'placeOrder',
    'placeOrder',
    'acceptOrder',
    'acceptOrder',
    'topUpWallet',
    'reverseDeposit',
    'recordPayout',
    'payByBank',
    'payByBank',
    'completeOrder',
    'cancelOrder',
    'refundOrder',
  ),
  fc.oneof(
    fc.constantFrom(120, 200, 1020),
    fc.integer({ min: 1, max: 200 }),
    fc.integer({ min: 1, max: 3000 }),
  ),
  fc.nat(1000),
);

test(
  'matches an independent model after each of 2,500 mixed operations',
  { timeout: 300_000 },
  async () => {
    const couponCode = await createCoupon(operator, { value: 900, usesPerUser: 1000 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 100, maxLength: 100 }),
        async (steps) => {
          const { customer, model, operations } = await createScenario(couponCode);
          for (const [name, amount, index] of steps) {
            await operations[name](amount, index);
            expect(await customer.get('/wallet'), name).toEqual({
              balance: model.balance,
              amountDue: model.amountDue,
            });
          }
          expect(await customer.get('/loyalty')).toMatchObject({ points: model.points });
        },
      ),
      { seed: 2027, numRuns: 25, endOnFailure: true },
    );
  },
);
