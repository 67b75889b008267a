import { beforeEach, expect, test } from 'vitest';
import { createCustomer, createProvider, type Provider } from '../support/actors.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { advanceOrder, LOCAL_PARCEL, placeOrder, RIDE, startRide } from '../support/orders.ts';
import {
  createCoupon,
  createFundedCustomer,
  recordDeposit,
  useAuditingOperator,
} from '../support/payments.ts';
import { CENTRAL_MARKET, createPoint, LUGANVILLE } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

beforeEach(async () => void (await server.queryRows('UPDATE providers SET is_open = false')));

const createDriver = (input = {}) => createProvider(server, { type: 'driver', ...input });

async function findOffer(driver: Provider, orderId: string) {
  const { items } = await driver.get('/provider/orders?state=available');
  return items.find(({ id }) => id === orderId);
}

test('offers a premium ride only to open premium drivers within 30 km', async () => {
  const order = await placeOrder(await createCustomer(server), { ...RIDE, rideClass: 'premium' });
  expect(
    await findOffer(await createDriver({ rideClass: 'premium', ...createPoint(0, 29) }), order.id),
  ).toBeDefined();
  for (const input of [{ rideClass: 'standard' }, { isOpen: false }, createPoint(0, 31)]) {
    const driver = await createDriver({ rideClass: 'premium', ...input });
    expect(await findOffer(driver, order.id)).toBeUndefined();
    await expect(driver.post(`/provider/orders/${order.id}/accept`)).rejects.toMatchObject({
      statusCode: 404,
    });
  }
});

test('hides a bank order until it is paid', async () => {
  const driver = await createDriver();
  const order = await placeOrder(await createCustomer(server), RIDE, 'bank');
  expect(await findOffer(driver, order.id)).toBeUndefined();
  await recordDeposit(operator, order.bankTransfer.reference, 1020);
  expect(await findOffer(driver, order.id)).toMatchObject({ status: 'placed' });
});

test('withholds the customer, the receiver and the notes until the driver accepts', async () => {
  const driver = await createDriver();
  const order = await placeOrder(await createCustomer(server), {
    ...LOCAL_PARCEL,
    pickup: { ...CENTRAL_MARKET, notes: 'Blue gate' },
  });
  expect(JSON.stringify(await findOffer(driver, order.id))).not.toMatch(
    /Mere|Leisale|\+678|Blue gate/,
  );
  expect(await driver.post(`/provider/orders/${order.id}/accept`)).toMatchObject({
    customer: { name: 'Mere Kalo' },
    parcel: { receiverName: 'Leisale' },
    pickup: { notes: 'Blue gate' },
  });
});

test('gives the order to one of several drivers who accept at once', async () => {
  const drivers = await Promise.all([1, 2, 3, 4].map(() => createDriver()));
  const order = await placeOrder(await createCustomer(server));
  expect(
    await countOutcomes(4, (index) => drivers[index].post(`/provider/orders/${order.id}/accept`)),
  ).toEqual({ ok: 1, INVALID_TRANSITION: 3 });
});

test('gives one order to a driver who accepts several at once', async () => {
  const [driver, customer] = await Promise.all([createDriver(), createCustomer(server)]);
  const orders = await Promise.all([1, 2, 3].map(() => placeOrder(customer)));
  expect(
    await countOutcomes(3, (index) => driver.post(`/provider/orders/${orders[index].id}/accept`)),
  ).toEqual({ ok: 1, DRIVER_BUSY: 2 });
  expect((await driver.get('/provider/orders?state=active')).items).toHaveLength(1);
});

test('rejects the order once every eligible driver has declined', async () => {
  const [first, second, customer] = await Promise.all([
    createDriver(),
    createDriver(),
    createCustomer(server),
  ]);
  const order = await placeOrder(customer);
  expect(await first.post(`/provider/orders/${order.id}/reject`)).toMatchObject({
    status: 'placed',
  });
  expect(await findOffer(first, order.id)).toBeUndefined();
  expect(await second.post(`/provider/orders/${order.id}/reject`)).toMatchObject({
    status: 'rejected',
  });
});

test('refunds in full and frees the coupon when the assigned driver declines', async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const input = { ...RIDE, couponCode: await createCoupon(operator) };
  const { order, driver } = await startRide(server, customer, 'driver_arriving', 'wallet', input);
  await driver.post(`/provider/orders/${order.id}/reject`, { reason: 'Flat tyre' });
  expect(await customer.get(`/orders/${order.id}`)).toMatchObject({
    status: 'rejected',
    cancelFee: 0,
    refundedAmount: 920,
    endReason: 'Flat tyre',
  });
  expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
  expect(await customer.post('/quotes', input)).toMatchObject({ discount: 100 });
});

test("returns 404 to a driver who acts on another driver's order", async () => {
  const { order } = await startRide(server, await createCustomer(server), 'accepted');
  const driver = await createDriver();
  const body = { status: 'driver_arriving', ...CENTRAL_MARKET, heading: 0, at: new Date() };
  for (const action of ['status', 'reject', 'pings']) {
    await expect(driver.post(`/provider/orders/${order.id}/${action}`, body)).rejects.toMatchObject(
      { statusCode: 404 },
    );
  }
});

test('frees the driver of a regional parcel that is on its way, and lets the operator complete it', async () => {
  const customer = await createCustomer(server);
  const input = {
    ...LOCAL_PARCEL,
    dropoff: LUGANVILLE,
    parcel: { ...LOCAL_PARCEL.parcel, scope: 'regional' },
  };
  const { order, driver } = await startRide(server, customer, 'on_the_way', 'cash', input);
  expect(await advanceOrder(driver, await placeOrder(customer), 'accepted')).toMatchObject({
    providerId: driver.id,
  });
  await expect(advanceOrder(driver, order, 'completed')).rejects.toMatchObject({
    code: 'INVALID_TRANSITION',
  });
  expect(
    await operator.post(`/operator/orders/${order.id}/status`, { status: 'completed' }),
  ).toMatchObject({ paymentStatus: 'paid' });
});
