import { expect, test } from 'vitest';
import { createCustomer, type Customer } from '../support/actors.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { placeOrder, RIDE, startRide } from '../support/orders.ts';
import {
  createFundedCustomer,
  creditWallet,
  listWalletLines,
  recordDeposit,
  useAuditingOperator,
} from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

async function cancelAcceptedRide(customer: Customer, paymentMethod: string) {
  const { order } = await startRide(server, customer, 'driver_arriving', paymentMethod);
  return customer.post(`/orders/${order.id}/cancel`, { expectedFee: 200 });
}

test('cancels for free before acceptance and refunds the wallet', async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const order = await placeOrder(customer, RIDE, 'wallet');
  expect(await customer.post(`/orders/${order.id}/cancel`, { expectedFee: 0 })).toMatchObject({
    status: 'cancelled',
    cancelFee: 0,
    paymentStatus: 'refunded',
  });
  expect(await customer.get('/wallet')).toEqual({ balance: 2000, amountDue: 0 });
});

test('charges one fee, as its own line, for 10 concurrent cancellations', async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const { order } = await startRide(server, customer, 'driver_arriving', 'wallet');
  expect(order.cancellation).toEqual({ isAllowed: true, fee: 200 });
  expect(
    await countOutcomes(10, () =>
      customer.post(`/orders/${order.id}/cancel`, { expectedFee: 200 }),
    ),
  ).toEqual({ ok: 10 });
  expect(await listWalletLines(customer)).toEqual([
    ['top_up', 2000, 2000],
    ['order_payment', -1020, 980],
    ['order_refund', 1020, 2000],
    ['cancellation_fee', -200, 1800],
  ]);
});

test('never charges a fee that was not shown when cancelling races an accept', async () => {
  for (let round = 0; round < 10; round++) {
    const customer = await createCustomer(server);
    const { order, driver } = await startRide(server, customer, 'placed');
    const requests = [
      () => customer.post(`/orders/${order.id}/cancel`, { expectedFee: 0 }),
      () => driver.post(`/provider/orders/${order.id}/accept`),
    ];
    const outcomes = await countOutcomes(2, (index) => requests[(index + round) % 2]());
    const { status, cancelFee } = await customer.get(`/orders/${order.id}`);
    expect(cancelFee).toBe(0);
    expect(outcomes).toEqual({
      ok: 1,
      [status === 'cancelled' ? 'INVALID_TRANSITION' : 'CANCEL_FEE_CHANGED']: 1,
    });
  }
});

test('lets only the operator end an order that is under way, with a full refund', async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const { order } = await startRide(server, customer, 'on_trip', 'wallet');
  await expect(
    customer.post(`/orders/${order.id}/cancel`, { expectedFee: 200 }),
  ).rejects.toMatchObject({ code: 'INVALID_TRANSITION' });
  expect(
    await operator.post(`/operator/orders/${order.id}/cancel`, { reason: 'Road closed' }),
  ).toMatchObject({ cancelCause: 'operator', cancelFee: 0 });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
});

test('takes the fee of a cash order from the wallet when the balance covers it', async () => {
  const customer = await createFundedCustomer(server, operator, 200);
  await cancelAcceptedRide(customer, 'cash');
  expect(await customer.get('/wallet')).toEqual({ balance: 0, amountDue: 0 });
});

test('records an uncovered fee as due, and collects it when the balance next covers it', async () => {
  const customer = await createFundedCustomer(server, operator, 150);
  await cancelAcceptedRide(customer, 'cash');
  expect(await customer.get('/wallet')).toEqual({ balance: 150, amountDue: 200 });
  await creditWallet(operator, customer, 100);
  expect(await listWalletLines(customer)).toEqual([
    ['top_up', 150, 150],
    ['top_up', 100, 250],
    ['amount_due_payment', -200, 50],
  ]);
});

test('blocks cash from 1,000 due, and never takes the debt from a transfer for an order', async () => {
  const customer = await createCustomer(server);
  for (let index = 0; index < 5; index++) await cancelAcceptedRide(customer, 'cash');
  await expect(placeOrder(customer)).rejects.toMatchObject({ code: 'CASH_UNAVAILABLE' });
  const order = await placeOrder(customer, RIDE, 'bank');
  await recordDeposit(operator, order.bankTransfer.reference, 1020);
  expect(await customer.get(`/orders/${order.id}`)).toMatchObject({
    total: 1020,
    paymentStatus: 'paid',
  });
  expect(await customer.get('/wallet')).toEqual({ balance: 0, amountDue: 1000 });
});
