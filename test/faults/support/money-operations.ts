import { sumBy } from '@wantaem/domain';
import { createLine, createShopInput } from '../../../backend/test/support/catalog.ts';
import { advanceOrder, RIDE } from '../../../backend/test/support/orders.ts';
import { recordDeposit } from '../../../backend/test/support/payments.ts';

const RIDE_TOTAL = 1020;
const CANCELLATION_FEE = 200;
const MAX_DEBIT = 2000;
export const COUPON_VALUE = 100;

async function createOrder(client, provider, input: object, expectedTotal: number) {
  const paymentMethod = client.chooseItem(
    client.netBalance >= MAX_DEBIT ? ['wallet', 'wallet', 'cash', 'bank'] : ['bank'],
  );
  client.order = await client.customer.post('/orders', { ...input, paymentMethod, expectedTotal });
  client.provider = provider;
  client.orders.push(client.order);
  client.escrowAmount = paymentMethod === 'wallet' ? expectedTotal : 0;
  client.netBalance -= client.escrowAmount;
}

function recordOrderEnd(client, status: string) {
  if (status === 'completed') client.refundableOrder = client.order;
  else client.netBalance += client.escrowAmount;
  client.order.status = status;
  client.order = null;
}

/**
 * Each operation updates `client.netBalance`, the expected balance less the amount due, from its
 * own input. An effect that the server loses or repeats therefore shows as a difference.
 */
export const MONEY_OPERATIONS = {
  requestTopUp: {
    isPossible: (client) => !client.topUp,
    async run(client) {
      client.topUp = await client.customer.post('/wallet/topups', { amount: 1000 });
    },
  },
  payTopUp: {
    isPossible: (client) => client.topUp,
    async run(client) {
      const amount = client.chooseItem([700, 1000, 1300]);
      client.deposit = await recordDeposit(client.operator, client.topUp.reference, amount);
      client.netBalance += amount;
      client.topUp = null;
    },
  },
  reverseDeposit: {
    isPossible: (client) => client.deposit,
    async run(client) {
      const { id, amount } = client.deposit;
      await client.operator.post(`/operator/bank-deposits/${id}/reverse`, { reason: 'Error' });
      client.netBalance -= amount;
      client.deposit = null;
    },
  },
  recordPayout: {
    isPossible: (client) => client.netBalance >= MAX_DEBIT,
    async run(client) {
      const input = { amount: client.chooseItem([300, MAX_DEBIT]), reason: 'Requested' };
      await client.operator.post(`/operator/users/${client.customer.id}/payouts`, input);
      client.netBalance -= input.amount;
    },
  },
  bookRide: {
    isPossible: (client) => !client.order,
    run: (client) => createOrder(client, client.driver, RIDE, RIDE_TOTAL),
  },
  buyProducts: {
    isPossible: (client) => !client.order,
    run(client) {
      const { merchant, products, couponCode } = client.shop;
      const lines = client
        .chooseItem([products, products.toReversed()])
        .map((product) => createLine(product));
      const total = sumBy(products, ({ price }) => price) - COUPON_VALUE;
      return createOrder(
        client,
        merchant,
        { ...createShopInput(merchant, ...lines), couponCode },
        total,
      );
    },
  },
  payOrder: {
    isPossible: (client) => client.order?.status === 'awaiting_payment',
    async run(client) {
      const { order } = client;
      const remainder = order.total - client.escrowAmount;
      const amount = client.chooseItem([Math.ceil(remainder / 2), remainder, remainder + 150]);
      await recordDeposit(client.operator, order.bankTransfer.reference, amount);
      client.escrowAmount += Math.min(amount, remainder);
      client.netBalance += Math.max(0, amount - remainder);
      if (amount >= remainder) order.status = 'placed';
    },
  },
  cancelOrder: {
    isPossible: (client) => client.order,
    async run(client) {
      const { order } = client;
      const hasFee = order.service === 'taxi' && order.status === 'placed';
      if (hasFee) await advanceOrder(client.provider, order, 'accepted');
      const expectedFee = hasFee ? CANCELLATION_FEE : 0;
      await client.customer.post(`/orders/${order.id}/cancel`, { expectedFee });
      client.netBalance -= expectedFee;
      recordOrderEnd(client, 'cancelled');
    },
  },
  completeOrder: {
    isPossible: (client) => client.order?.status === 'placed',
    async run(client) {
      await advanceOrder(client.provider, client.order, 'completed');
      recordOrderEnd(client, 'completed');
    },
  },
  refundOrder: {
    isPossible: (client) => client.refundableOrder,
    async run(client) {
      const input = { amount: client.chooseItem([50, 400]), reason: 'Late' };
      await client.operator.post(`/operator/orders/${client.refundableOrder.id}/refunds`, input);
      client.netBalance += input.amount;
      client.refundableOrder.refundedAmount = input.amount;
      client.refundableOrder = null;
    },
  },
};
