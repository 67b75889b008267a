import { addMilliseconds, DAY_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { createCustomer, type Customer } from '../support/actors.ts';
import { countOutcomes } from '../support/concurrency.ts';
import { placeOrder, RIDE, startRide } from '../support/orders.ts';
import { createCoupon, useAuditingOperator } from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

const listCodes = async (customer: Customer) =>
  (await customer.get('/coupons')).items.map(({ code }) => code);

test('applies a code as typed, up to maxDiscount', async () => {
  await createCoupon(operator, { code: 'WELKAM', kind: 'percent', value: 20, maxDiscount: 150 });
  const customer = await createCustomer(server);
  expect(await placeOrder(customer, { ...RIDE, couponCode: ' welkam ' })).toMatchObject({
    couponCode: 'WELKAM',
    discount: 150,
    total: 870,
  });
});

test.each([
  ['COUPON_NOT_FOUND', { isActive: false }],
  ['COUPON_EXPIRED', { expiresAt: addMilliseconds(new Date(), -DAY_MS) }],
  ['COUPON_MIN_SUBTOTAL', { minSubtotal: 1021 }],
  ['COUPON_WRONG_SERVICE', { services: ['food'] }],
])('reports %s in a quote and refuses the order', async (code, terms) => {
  const customer = await createCustomer(server);
  const input = { ...RIDE, couponCode: await createCoupon(operator, terms) };
  expect(await customer.post('/quotes', input)).toMatchObject({
    discount: 0,
    total: 1020,
    couponCode: null,
    couponError: { code },
  });
  await expect(placeOrder(customer, input)).rejects.toMatchObject({ statusCode: 422, code });
});

test.each([
  ['usesPerUser', 1, { usesPerUser: 1 }],
  ['maxUses', 10, { maxUses: 1 }],
])('holds %s against 10 concurrent orders', async (_, customerCount, terms) => {
  const couponCode = await createCoupon(operator, terms);
  const customers = await Promise.all(
    Array.from({ length: customerCount }, () => createCustomer(server)),
  );
  const sendOrder = (index: number) =>
    customers[index % customerCount].post('/orders', {
      ...RIDE,
      couponCode,
      paymentMethod: 'cash',
      expectedTotal: 920,
    });
  expect(await countOutcomes(10, sendOrder)).toEqual({ ok: 1, COUPON_EXHAUSTED: 9 });
});

test('lists public coupons and those entered by code, until they are used up', async () => {
  const customer = await createCustomer(server);
  const publicCode = await createCoupon(operator, { isPublic: true });
  const privateCode = await createCoupon(operator);
  expect(await listCodes(customer)).toEqual([publicCode]);
  expect(await customer.post('/coupons', { code: privateCode })).toMatchObject({ usesLeft: 1 });
  await placeOrder(customer, { ...RIDE, couponCode: publicCode });
  expect(await listCodes(customer)).toEqual([privateCode]);
});

test('limits guessing after 10 unknown codes, but not ordering without a code', async () => {
  const customer = await createCustomer(server);
  const couponCode = await createCoupon(operator);
  for (let index = 0; index < 10; index++) {
    await customer.post('/quotes', { ...RIDE, couponCode: `GUESS${index}` });
  }
  await expect(customer.post('/coupons', { code: couponCode })).rejects.toMatchObject({
    statusCode: 429,
  });
  expect(await placeOrder(customer)).toMatchObject({ status: 'placed' });
});

test('refuses a percentage above 100 and a duplicate code', async () => {
  const code = await createCoupon(operator, { value: 101 });
  await expect(
    operator.patch(`/operator/coupons/${code}`, { kind: 'percent' }),
  ).rejects.toMatchObject({ statusCode: 400 });
  await expect(createCoupon(operator, { code })).rejects.toMatchObject({
    code: 'COUPON_CODE_TAKEN',
  });
});

test('redeems 100 points once, for a coupon that only their owner can use', async () => {
  const customer = await createCustomer(server);
  for (let index = 0; index < 11; index++) await startRide(server, customer, 'completed');
  expect(await countOutcomes(3, () => customer.post('/loyalty/redemptions'))).toEqual({
    ok: 1,
    INSUFFICIENT_POINTS: 2,
  });
  expect(await customer.get('/loyalty?limit=2')).toMatchObject({
    points: 10,
    items: [
      { reason: 'redeemed', points: -100 },
      { reason: 'earned', points: 10 },
    ],
  });
  const [couponCode] = await listCodes(customer);
  expect(await customer.post('/quotes', { ...RIDE, couponCode })).toMatchObject({ discount: 100 });
  expect(
    await (await createCustomer(server)).post('/quotes', { ...RIDE, couponCode }),
  ).toMatchObject({ couponError: { code: 'COUPON_NOT_FOUND' } });
});
