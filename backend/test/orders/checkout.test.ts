import { orderSchema } from '@wantaem/domain';
import { describe, expect, test } from 'vitest';
import { createCustomer, createProvider } from '../support/actors.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { LOCAL_PARCEL, placeOrder, RIDE } from '../support/orders.ts';
import { createCoupon, createFundedCustomer, useAuditingOperator } from '../support/payments.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { createPoint, LUGANVILLE } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

const WALLET_RIDE = { ...RIDE, paymentMethod: 'wallet', expectedTotal: 1020 };

describe('quotes', () => {
  test('prices both ride classes from the route, with or without a free driver', async () => {
    const customer = await createCustomer(server);
    await createProvider(server, { type: 'driver', ...createPoint(0, 2.5) });
    expect(await customer.post('/quotes', RIDE)).toMatchObject({
      total: 1020,
      distanceKm: 5,
      minutes: 12,
      pickupEtaMinutes: 6,
    });
    expect(await customer.post('/quotes', { ...RIDE, rideClass: 'premium' })).toMatchObject({
      total: 1530,
      pickupEtaMinutes: null,
    });
  });

  test('returns NO_ROUTE across the sea, except for a regional parcel', async () => {
    const customer = await createCustomer(server);
    for (const input of [RIDE, LOCAL_PARCEL]) {
      await expect(
        customer.post('/quotes', { ...input, dropoff: LUGANVILLE }),
      ).rejects.toMatchObject({ statusCode: 422, code: 'NO_ROUTE' });
    }
    const parcel = { ...LOCAL_PARCEL.parcel, scope: 'regional' };
    expect(
      await customer.post('/quotes', { ...LOCAL_PARCEL, dropoff: LUGANVILLE, parcel }),
    ).toMatchObject({ total: 2500, expectedDeliveryAt: expect.any(String) });
  });

  test.each([
    [0, 400],
    [20, 200],
    [20.1, 400],
  ])('answers a parcel of %d kg with %i', async (weightKg, expectedStatus) => {
    const customer = await createCustomer(server);
    const response = await customer.request('POST', '/quotes', {
      ...LOCAL_PARCEL,
      parcel: { ...LOCAL_PARCEL.parcel, weightKg },
    });
    expect(response.status).toBe(expectedStatus);
  });
});

describe('placement', () => {
  test('returns the same order as GET /orders/:id, in the documented format', async () => {
    const customer = await createCustomer(server);
    const order = await placeOrder(customer, LOCAL_PARCEL, 'bank');
    expect(orderSchema.strict().parse(order)).toEqual(await customer.get(`/orders/${order.id}`));
  });

  test('debits the wallet and emits the wallet event', async () => {
    const customer = await createFundedCustomer(server, operator, 2000);
    const event = waitForEvent(await connectSocket(server, customer), 'wallet');
    const order = await customer.post('/orders', WALLET_RIDE);
    expect(order).toMatchObject({ status: 'placed', paymentStatus: 'paid', total: 1020 });
    const { items } = await customer.get('/wallet/transactions');
    expect(await event).toEqual({ balance: 980, amountDue: 0, transaction: items[0] });
    expect(items[0]).toMatchObject({
      type: 'payment',
      amount: -1020,
      orderId: order.id,
      reference: order.number,
    });
  });

  test('returns 409 INSUFFICIENT_BALANCE when total exceeds walletBalance', async () => {
    const customer = await createFundedCustomer(server, operator, 1019);
    await expect(customer.post('/orders', WALLET_RIDE)).rejects.toMatchObject({
      statusCode: 409,
      code: 'INSUFFICIENT_BALANCE',
      message: 'Insufficient balance',
    });
    expect((await customer.get('/orders')).items).toEqual([]);
  });

  test('charges nothing when expectedTotal differs from the price', async () => {
    const customer = await createFundedCustomer(server, operator, 2000);
    await expect(
      customer.post('/orders', { ...WALLET_RIDE, expectedTotal: 1000 }),
    ).rejects.toMatchObject({ code: 'PRICE_CHANGED', details: { total: 1020 } });
    expect(await customer.get('/wallet')).toMatchObject({ balance: 2000 });
  });

  test('accepts one of 20 concurrent orders when the balance covers one', async () => {
    const customer = await createFundedCustomer(server, operator, 1220);
    expect(await countOutcomes(20, () => customer.post('/orders', WALLET_RIDE))).toEqual({
      ok: 1,
      INSUFFICIENT_BALANCE: 19,
    });
    expect(await customer.get('/wallet')).toMatchObject({ balance: 200 });
  });

  test.each(['cash', 'bank', 'wallet'])(
    'marks a %s order with total 0 paid and placed',
    async (paymentMethod) => {
      const customer = await createCustomer(server);
      const couponCode = await createCoupon(operator, { value: 5000 });
      expect(await placeOrder(customer, { ...RIDE, couponCode }, paymentMethod)).toMatchObject({
        total: 0,
        discount: 1020,
        status: 'placed',
        paymentStatus: 'paid',
        bankTransfer: null,
      });
    },
  );

  test('limits unpaid orders to 10, of which 3 await payment, and leaves paid ones unlimited', async () => {
    const customer = await createFundedCustomer(server, operator, 2000);
    expect(await countOutcomes(5, () => placeOrder(customer, RIDE, 'bank'))).toEqual({
      ok: 3,
      TOO_MANY_UNPAID_ORDERS: 2,
    });
    expect(await countOutcomes(8, () => placeOrder(customer))).toEqual({
      ok: 7,
      TOO_MANY_UNPAID_ORDERS: 1,
    });
    expect(await customer.post('/orders', WALLET_RIDE)).toMatchObject({ status: 'placed' });
  });
});

describe('Idempotency-Key', () => {
  test('is required', async () => {
    const customer = await createCustomer(server);
    expect((await customer.request('POST', '/orders', WALLET_RIDE)).body).toMatchObject({
      statusCode: 400,
      details: { fields: [{ path: 'Idempotency-Key' }] },
    });
  });

  test('gives concurrent and later repeats the first order, and charges once', async () => {
    const customer = await createFundedCustomer(server, operator, 2220);
    const sendOrder = () => customer.post('/orders', WALLET_RIDE, 'key');
    const [first, ...repeats] = [
      ...(await Promise.all([sendOrder(), sendOrder(), sendOrder()])),
      await sendOrder(),
    ];
    expect(repeats).toEqual([first, first, first]);
    expect(await customer.post('/idempotency-keys/key/resolve')).toEqual({ result: first });
    expect(await customer.get('/wallet')).toMatchObject({ balance: 1200 });
  });

  test('is refused with another body, and is free again after a failure', async () => {
    const customer = await createCustomer(server);
    await expect(customer.post('/orders', WALLET_RIDE, 'key')).rejects.toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
    });
    await customer.post('/orders', { ...WALLET_RIDE, paymentMethod: 'cash' }, 'key');
    await expect(customer.post('/orders', WALLET_RIDE, 'key')).rejects.toMatchObject({
      statusCode: 422,
      code: 'IDEMPOTENCY_KEY_REUSED',
    });
  });

  test('books nothing after it was resolved as unused', async () => {
    const customer = await createFundedCustomer(server, operator, 2000);
    expect(await customer.post('/idempotency-keys/key/resolve')).toEqual({ result: null });
    await expect(customer.post('/orders', WALLET_RIDE, 'key')).rejects.toMatchObject({
      code: 'IDEMPOTENCY_KEY_VOIDED',
    });
  });

  test('resolves to the truth when resolving races the order', async () => {
    const customer = await createFundedCustomer(server, operator, 20_000);
    for (let index = 0; index < 10; index++) {
      const [order, { result }] = await Promise.all([
        customer.post('/orders', WALLET_RIDE, `key${index}`).catch(() => null),
        customer.post(`/idempotency-keys/key${index}/resolve`),
      ]);
      expect(result).toEqual(order);
    }
  });
});
