import { MINUTE_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { advanceOrder, LOCAL_PARCEL, placeOrder, RIDE, startRide } from '../support/orders.ts';
import { createFundedCustomer, useAuditingOperator } from '../support/payments.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

test('takes a cash ride from placement to a paid receipt with points', async () => {
  const customer = await createCustomer(server);
  const { order } = await startRide(server, customer, 'completed');
  expect(order).toMatchObject({
    status: 'completed',
    paymentStatus: 'paid',
    version: 5,
    etaMinutes: null,
  });
  expect(order.statusHistory.map(({ status }) => status)).toEqual([
    'placed',
    'accepted',
    'driver_arriving',
    'on_trip',
    'completed',
  ]);
  expect(await customer.get('/me')).toMatchObject({ walletBalance: 0, loyaltyPoints: 10 });
  expect((await customer.get('/notifications')).items).toHaveLength(4);
});

test('emits each status once to a socket that has also joined the room', async () => {
  const customer = await createCustomer(server);
  const { order, driver } = await startRide(server, customer, 'placed');
  const socket = await connectSocket(server, customer);
  await socket.emitWithAck('join', { orderId: order.id });
  const versions: number[] = [];
  socket.on('status', ({ version }) => versions.push(version));
  await advanceOrder(driver, order, 'completed');
  await expect.poll(() => versions).toEqual([2, 3, 4, 5]);
});

test('ignores a repeated status, and refuses a skipped or earlier one', async () => {
  const { order, driver } = await startRide(
    server,
    await createCustomer(server),
    'driver_arriving',
  );
  const reportStatus = (status: string) =>
    driver.post(`/provider/orders/${order.id}/status`, { status });
  expect(await reportStatus('driver_arriving')).toMatchObject({ version: order.version });
  for (const status of ['completed', 'accepted', 'preparing', 'cancelled', 'expired']) {
    await expect(reportStatus(status)).rejects.toMatchObject({ code: 'INVALID_TRANSITION' });
  }
});

test('expires an unaccepted order after 5 minutes and refunds it', async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const order = await placeOrder(customer, RIDE, 'wallet');
  const { order: acceptedOrder } = await startRide(server, customer, 'accepted');
  server.clock.advanceTime(5 * MINUTE_MS);
  await expect
    .poll(() => customer.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'expired', paymentStatus: 'refunded' });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
  expect(await customer.get(`/orders/${acceptedOrder.id}`)).toMatchObject({ status: 'accepted' });
});

test('lists history newest first by state and service, in pages', async () => {
  const customer = await createCustomer(server);
  const { order: pastRide } = await startRide(server, customer, 'completed');
  const ride = await placeOrder(customer);
  const parcel = await placeOrder(customer, LOCAL_PARCEL);
  const listIds = async (query: string) =>
    (await customer.get(`/orders?${query}`)).items.map(({ id }) => id);
  expect(await listIds('state=active')).toEqual([parcel.id, ride.id]);
  expect(await listIds('state=past')).toEqual([pastRide.id]);
  expect(await listIds('service=taxi')).toEqual([ride.id, pastRide.id]);
  const { nextCursor } = await customer.get('/orders?limit=2');
  expect(await customer.get(`/orders?limit=2&cursor=${nextCursor}`)).toMatchObject({
    items: [{ id: pastRide.id }],
    nextCursor: null,
  });
});

test('finds an order for the operator by its number as a customer quotes it', async () => {
  const order = await placeOrder(await createCustomer(server));
  expect((await operator.get(`/operator/orders?number=%23${order.number}`)).items).toEqual([order]);
});

test('counts one rating per completed order towards the provider', async () => {
  const customer = await createCustomer(server);
  const { order, driver } = await startRide(server, customer, 'on_trip');
  const rateOrder = (stars: number) => customer.post(`/orders/${order.id}/rating`, { stars });
  await expect(rateOrder(4)).rejects.toMatchObject({ code: 'RATING_NOT_ALLOWED' });
  await advanceOrder(driver, order, 'completed');
  await rateOrder(4);
  expect(await rateOrder(4)).toMatchObject({ rating: 4, provider: { rating: 4, ratingCount: 1 } });
  await expect(rateOrder(1)).rejects.toMatchObject({ code: 'RATING_NOT_ALLOWED' });
});
