import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createKeyClient, createTokenClient } from '../../backend/test/support/actors.ts';
import { advanceOrder, placeOrder, RIDE } from '../../backend/test/support/orders.ts';
import { connectSocket, waitForEvent } from '../../backend/test/support/sockets.ts';
import { INITIAL_BALANCE, registerFundedCustomer, registerProvider } from './support/actors.ts';
import { startCluster } from './support/cluster.ts';
import { expectInvariants } from './support/invariants.ts';

const OUTAGE_DURATION_MS = 30_000;
const PROBE_INTERVAL_MS = 500;

/** Returns the response time in milliseconds. */
async function expectUnavailable(sendRequest: () => Promise<unknown>) {
  const startTime = performance.now();
  const outcome = await sendRequest().catch((error) => error);
  expect.soft(outcome).toMatchObject({ statusCode: 503, code: 'SERVICE_UNAVAILABLE' });
  return Math.round(performance.now() - startTime);
}

test.for(['reset', 'stall'] as const)(
  'returns 503 during a database outage of 30 s (%s), and recovers without a restart',
  async (outage, { annotate }) => {
    const cluster = await startCluster(1);
    const [instance] = cluster.instances;
    const customer = await registerFundedCustomer(cluster);
    const driver = await registerProvider(cluster, 'driver');
    const socket = await connectSocket(instance, customer);
    const ride = await advanceOrder(driver, await placeOrder(customer, RIDE, 'wallet'), 'on_trip');

    const client = createTokenClient(instance, customer.accessToken);
    const orderRequest = [
      '/orders',
      { ...RIDE, paymentMethod: 'wallet', expectedTotal: ride.total },
      randomUUID(),
    ];
    const probes = [
      () => client.post(...orderRequest),
      () => client.get('/health/ready'),
      () => client.get('/wallet'),
      () => client.post('/auth/login', { email: 'mere@example.com', password: 'a password' }),
      () => createKeyClient(instance, driver.apiKey).get('/provider/orders'),
      () => createKeyClient(instance, cluster.operator.apiKey).get('/operator/orders'),
    ];

    instance.databaseProxy.startOutage(outage);
    const pendingProbes: Promise<number>[] = [];
    for (let elapsedMs = 0; elapsedMs < OUTAGE_DURATION_MS; elapsedMs += PROBE_INTERVAL_MS) {
      pendingProbes.push(...probes.map(expectUnavailable));
      expect(await client.get('/health')).toEqual({ status: 'ok' });
      await setTimeout(PROBE_INTERVAL_MS);
    }
    const durationsMs = (await Promise.all(pendingProbes)).sort((left, right) => left - right);
    instance.databaseProxy.endOutage();

    await expect.poll(() => client.get('/health/ready')).toEqual({ status: 'ok' });
    const firstOrder = await advanceOrder(driver, ride, 'completed');
    await waitForEvent(socket, 'status', { orderId: ride.id, status: 'completed' });
    const secondOrder = await advanceOrder(
      driver,
      await customer.post(...orderRequest),
      'completed',
    );
    expect((await customer.get('/wallet')).balance).toBe(INITIAL_BALANCE - 2 * ride.total);
    await expectInvariants(cluster, [firstOrder, secondOrder]);
    await annotate(
      `503 response time: medianMs=${durationsMs[durationsMs.length / 2]}, maxMs=${durationsMs.at(-1)}`,
    );
  },
);
