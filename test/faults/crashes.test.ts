import { calculateOrderPoints, sumBy } from '@wantaem/domain';
import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { createItem } from '../../backend/test/support/catalog.ts';
import { createCoupon } from '../../backend/test/support/payments.ts';
import { INITIAL_BALANCE, registerFundedCustomer, registerProvider } from './support/actors.ts';
import { startCluster, type Cluster } from './support/cluster.ts';
import { expectInvariants } from './support/invariants.ts';
import { COUPON_VALUE, MONEY_OPERATIONS } from './support/money-operations.ts';

const CLIENT_COUNT = 50;
const ROUND_COUNT = 20;
const OPERATIONS_PER_ROUND = 500;
const INITIAL_STOCK = 10_000;
const TIMEOUT_MS = 30 * 60_000;

/** All clients contend for the locks of these products and this coupon. */
async function createShop(cluster: Cluster) {
  const merchant = await registerProvider(cluster, 'merchant');
  const products = await Promise.all(
    [400, 900].map((price) => createItem(merchant, { price, stock: INITIAL_STOCK })),
  );
  const terms = { value: COUPON_VALUE, usesPerUser: INITIAL_STOCK, maxUses: INITIAL_STOCK };
  return { merchant, products, couponCode: await createCoupon(cluster.operator, terms) };
}

async function createClient(cluster: Cluster, shop: object, seed: number) {
  let choiceCount = 0;
  return {
    shop,
    operator: cluster.operator,
    customer: await registerFundedCustomer(cluster),
    driver: await registerProvider(cluster, 'driver'),
    netBalance: INITIAL_BALANCE,
    orders: [],
    chooseItem: (items: unknown[]) =>
      items[hash('sha256', `${seed}:${choiceCount++}`, 'buffer').readUInt32BE() % items.length],
  };
}

/** Kills one instance, then resets the other's connections, each while every client is busy. */
async function runRound({ instances }: Cluster, clients: object[], roundIndex: number) {
  const [instance, { databaseProxy }] = roundIndex % 2 ? instances : instances.toReversed();
  let operationCount = 0;
  let restart: Promise<void> | undefined;

  function injectFault() {
    if (operationCount === 100) restart = instance.killProcess().then(instance.restartProcess);
    if (operationCount !== 300) return;
    databaseProxy.startOutage();
    databaseProxy.endOutage();
  }

  await Promise.all(
    clients.map(async (client) => {
      while (operationCount++ < OPERATIONS_PER_ROUND) {
        injectFault();
        const operations = Object.values(MONEY_OPERATIONS).filter(({ isPossible }) =>
          isPossible(client),
        );
        await client.chooseItem(operations).run(client);
      }
    }),
  );
  await restart;
}

async function expectModelledBalances({ customer, netBalance, orders, topUp }) {
  const { balance, amountDue } = await customer.get('/wallet');
  expect(balance - amountDue).toBe(netBalance);
  expect((await customer.get('/loyalty')).points).toBe(sumBy(orders, calculateOrderPoints));
  expect((await customer.get('/wallet/topups?status=pending')).items).toEqual(topUp ? [topUp] : []);
}

test(
  'applies each of 10,000 money operations once, through 20 SIGKILLs and 20 connection resets',
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    const cluster = await startCluster(2, {
      ORDER_ACCEPT_TIMEOUT_SECONDS: String(TIMEOUT_MS / 1000),
    });
    const shop = await createShop(cluster);
    const clients = [];
    for (let seed = 0; seed < CLIENT_COUNT; seed++) {
      clients.push(await createClient(cluster, shop, seed));
    }

    for (let index = 0; index < ROUND_COUNT; index++) await runRound(cluster, clients, index);

    for (const client of clients) {
      if (client.order) await MONEY_OPERATIONS.cancelOrder.run(client);
      await expectModelledBalances(client);
    }
    const orders = clients.flatMap((client) => client.orders);
    await expectInvariants(cluster, orders);
    const soldCount = orders.filter(
      ({ service, status }) => service === 'shop' && status === 'completed',
    ).length;
    expect((await shop.merchant.get('/provider/items')).items).toMatchObject(
      shop.products.map(() => ({ stock: INITIAL_STOCK - soldCount })),
    );

    const { requestCount, retryCounts } = cluster.balancer;
    expect(retryCounts.network).toBeGreaterThanOrEqual(ROUND_COUNT);
    expect(retryCounts.unavailable).toBeGreaterThanOrEqual(ROUND_COUNT);
    await annotate(JSON.stringify({ orderCount: orders.length, requestCount, retryCounts }));
  },
);
