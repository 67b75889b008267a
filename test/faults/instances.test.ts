import { PORT_VILA } from '@wantaem/domain';
import type { Socket } from 'socket.io-client';
import { describe, expect, test } from 'vitest';
import { createKeyClient } from '../../backend/test/support/actors.ts';
import { advanceOrder, placeOrder, RIDE } from '../../backend/test/support/orders.ts';
import { recordDeposit } from '../../backend/test/support/payments.ts';
import {
  connectSocket,
  getReceivedEvents,
  waitForEvent,
} from '../../backend/test/support/sockets.ts';
import { INITIAL_BALANCE, registerFundedCustomer, registerProvider } from './support/actors.ts';
import { startCluster, type Cluster } from './support/cluster.ts';
import { expectInvariants } from './support/invariants.ts';

const { REDIS_URL } = process.env;
const TRANSPORTS = [
  { name: 'PostgreSQL', environment: {} },
  ...(REDIS_URL ? [{ name: 'Redis', environment: { REDIS_URL } }] : []),
];
const SHORT_DEADLINES = { ORDER_ACCEPT_TIMEOUT_SECONDS: '8', BANK_PAYMENT_TIMEOUT_SECONDS: '8' };

/**
 * Pays 1 VUV out through each instance until `socket` receives the event. An instance's events
 * arrive in order, so all its earlier ones have then arrived too. Returns the sum paid out.
 */
async function flushEvents({ instances, operator }: Cluster, customerId: string, socket: Socket) {
  let payoutCount = 0;
  for (const instance of instances) {
    const client = createKeyClient(instance, operator.apiKey);
    const lineIds: string[] = [];
    await expect
      .poll(async () => {
        const input = { amount: 1, reason: 'Probe' };
        lineIds.push((await client.post(`/operator/users/${customerId}/payouts`, input)).id);
        return getReceivedEvents(socket, 'wallet').some(({ transaction }) =>
          lineIds.includes(transaction?.id),
        );
      })
      .toBe(true);
    payoutCount += lineIds.length;
  }
  return payoutCount;
}

/** Returns 20 paid rides and a partly paid one, each with the status that its deadline gives it. */
async function placeUnattendedOrders({ operator }: Cluster, customer) {
  const bankOrder = await placeOrder(customer, RIDE, 'bank');
  await recordDeposit(operator, bankOrder.bankTransfer.reference, 500);
  const rides = await Promise.all(
    Array.from({ length: 20 }, () => placeOrder(customer, RIDE, 'wallet')),
  );
  return [
    { id: bankOrder.id, status: 'cancelled' },
    ...rides.map(({ id }) => ({ id, status: 'expired' })),
  ];
}

describe.each(TRANSPORTS)('two instances with the $name adapter', ({ environment }) => {
  test("delivers a provider's statuses and position once to a socket on the other instance", async () => {
    const cluster = await startCluster(2, environment);
    const customer = await registerFundedCustomer(cluster);
    const { apiKey } = await registerProvider(cluster, 'driver');
    const driver = createKeyClient(cluster.instances[0], apiKey);
    const socket = await connectSocket(cluster.instances[1], customer);
    await flushEvents(cluster, customer.id, socket);

    const order = await placeOrder(customer, RIDE, 'wallet');
    expect(await socket.emitWithAck('join', { orderId: order.id })).toEqual({ ok: true });
    const startedOrder = await advanceOrder(driver, order, 'on_trip');
    await driver.post(`/provider/orders/${order.id}/pings`, {
      ...PORT_VILA,
      heading: 90,
      at: new Date(),
    });
    const completedOrder = await advanceOrder(driver, startedOrder, 'completed');

    await flushEvents(cluster, customer.id, socket);
    expect(getReceivedEvents(socket, 'status').map(({ status }) => status)).toEqual([
      'accepted',
      'driver_arriving',
      'on_trip',
      'completed',
    ]);
    expect(getReceivedEvents(socket, 'ping')).toMatchObject([{ orderId: order.id, heading: 90 }]);
    await expectInvariants(cluster, [completedOrder]);
  });

  test('fires each deadline once', async () => {
    const cluster = await startCluster(2, { ...environment, ...SHORT_DEADLINES });
    const customer = await registerFundedCustomer(cluster);
    const socket = await connectSocket(cluster.instances[0], customer);
    const paidOutAmount = await flushEvents(cluster, customer.id, socket);

    const orders = await placeUnattendedOrders(cluster, customer);
    await expect.poll(() => customer.get('/orders?state=active')).toMatchObject({ items: [] });

    expect((await customer.get('/wallet')).balance).toBe(INITIAL_BALANCE - paidOutAmount + 500);
    for (const { id, status } of orders) {
      await waitForEvent(socket, 'status', { orderId: id, status });
    }
    await flushEvents(cluster, customer.id, socket);
    expect(getReceivedEvents(socket, 'status')).toHaveLength(orders.length);
    expect(
      getReceivedEvents(socket, 'notification').filter(({ type }) => type === 'order_status'),
    ).toHaveLength(orders.length);
    await expectInvariants(cluster, orders);
  });
});

test('fires each deadline that passed while no instance was running, once', async () => {
  const cluster = await startCluster(2, SHORT_DEADLINES);
  const customer = await registerFundedCustomer(cluster);
  const orders = await placeUnattendedOrders(cluster, customer);

  await Promise.all(cluster.instances.map((instance) => instance.killProcess()));
  await expect
    .poll(() => cluster.queryRows('SELECT max(expires_at) < now() AS "isOverdue" FROM orders'))
    .toEqual([{ isOverdue: true }]);
  await Promise.all(cluster.instances.map((instance) => instance.restartProcess()));

  await expect.poll(() => customer.get('/orders?state=active')).toMatchObject({ items: [] });
  expect((await customer.get('/wallet')).balance).toBe(INITIAL_BALANCE + 500);
  await expectInvariants(cluster, orders);
});
