import { DAY_MS, MINUTE_MS, orderReturnSchema, type Order } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCustomer, type Customer } from '../support/actors.ts';
import {
  createFoodInput,
  createItem,
  createLine,
  createMerchant,
  createRestaurant,
  createShopInput,
} from '../support/catalog.ts';
import { advanceOrder, placeOrder } from '../support/orders.ts';
import { createCoupon, useAuditingOperator } from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);
const NOT_ELIGIBLE = { statusCode: 409, code: 'RETURN_NOT_ELIGIBLE' };
let customer: Customer;
let shopInput: object;
/** Completed: 3 units at 1,000, discount 100, shipping 300, total 3,200. */
let order: Order;

function requestReturn(qty = 1, overrides: object = {}, idempotencyKey?: string) {
  const input = {
    items: [{ orderItemId: order.items[0].id, qty }],
    reason: 'Wrong size',
    isUnopened: true,
    ...overrides,
  };
  return customer.post(`/orders/${order.id}/returns`, input, idempotencyKey);
}

function applyDecision({ id }: { id: string }, decision: string) {
  return operator.post(`/operator/returns/${id}/${decision}`, { reason: 'Seal broken' });
}

async function refundReturn(orderReturn: { id: string }): Promise<number> {
  await applyDecision(orderReturn, 'approve');
  return (await applyDecision(orderReturn, 'refund')).refundAmount;
}

beforeEach(async () => {
  customer = await createCustomer(server);
  const merchant = await createMerchant(server);
  shopInput = createShopInput(merchant, createLine(await createItem(merchant, { price: 1000 }), 3));
  order = await placeOrder(customer, { ...shopInput, couponCode: await createCoupon(operator) });
  await advanceOrder(merchant, order, 'completed');
});

describe('refunds', () => {
  it('prorates the discount over units returned one by one, and adds shipping to the last', async () => {
    for (const expectedAmount of [966, 967, 967 + 300]) {
      const orderReturn = await requestReturn();
      expect(orderReturnSchema.parse(orderReturn)).toEqual({
        ...orderReturn,
        status: 'requested',
        refundAmount: expectedAmount,
      });
      expect(await refundReturn(orderReturn)).toBe(expectedAmount);
    }
    expect(await customer.get('/wallet')).toMatchObject({ balance: 3200 });
    expect(await customer.get('/loyalty')).toMatchObject({ points: 0 });
    expect(await customer.get(`/orders/${order.id}`)).toMatchObject({
      refundedAmount: 3200,
      paymentStatus: 'refunded',
    });
  });

  it('pays and notifies once when the refund is sent five times at once', async () => {
    const orderReturn = await applyDecision(await requestReturn(), 'approve');
    await Promise.all(Array.from({ length: 5 }, () => applyDecision(orderReturn, 'refund')));
    const { items: notifications } = await customer.get('/notifications');
    expect(await customer.get('/wallet')).toMatchObject({ balance: 966 });
    expect(notifications.filter(({ type }) => type === 'return')).toHaveLength(2);
  });

  it('pays at most what an earlier refund left', async () => {
    const returns = [await requestReturn(), await requestReturn()];
    await operator.post(`/operator/orders/${order.id}/refunds`, {
      amount: 2700,
      reason: 'Damaged',
    });
    expect([await refundReturn(returns[0]), await refundReturn(returns[1])]).toEqual([500, 0]);
    expect(await customer.get('/wallet')).toMatchObject({ balance: 3200 });
  });

  it('withholds shipping when the return of the other units is rejected', async () => {
    const [firstReturn, lastReturn] = [await requestReturn(2), await requestReturn(1)];
    expect(lastReturn.refundAmount).toBe(1267);
    await applyDecision(firstReturn, 'reject');
    const { items } = await customer.get(`/orders/${order.id}/returns`);
    expect(items).toMatchObject([
      { status: 'requested', refundAmount: 966 },
      { status: 'rejected', refundAmount: 0, rejectionReason: 'Seal broken' },
    ]);
    expect((await operator.get('/operator/returns?status=requested&limit=1')).items).toEqual([
      items[0],
    ]);
    expect(await refundReturn(lastReturn)).toBe(966);
    expect(await refundReturn(await requestReturn(2))).toBe(2234);
  });

  it('refuses to refund before approval, and to reject after the refund', async () => {
    const orderReturn = await requestReturn();
    await expect(applyDecision(orderReturn, 'refund')).rejects.toMatchObject({
      code: 'INVALID_TRANSITION',
    });
    await refundReturn(orderReturn);
    await expect(applyDecision(orderReturn, 'reject')).rejects.toMatchObject({
      code: 'INVALID_TRANSITION',
    });
  });
});

describe('requests', () => {
  it('creates one return for a repeated Idempotency-Key', async () => {
    const key = randomUUID();
    expect(await requestReturn(1, {}, key)).toEqual(await requestReturn(1, {}, key));
  });

  it('accepts no more units than were bought, across concurrent requests', async () => {
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => requestReturn()));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(3).fill({ reason: NOT_ELIGIBLE }),
    );
  });

  it('refuses opened goods, an unknown line, and repeated lines that exceed the quantity', async () => {
    const line = { orderItemId: order.items[0].id, qty: 2 };
    for (const overrides of [
      { isUnopened: false },
      { items: [{ ...line, orderItemId: randomUUID() }] },
      { items: [line, line] },
    ]) {
      await expect(requestReturn(1, overrides)).rejects.toMatchObject(NOT_ELIGIBLE);
    }
  });

  it('refuses an undelivered shop order and a delivered food order', async () => {
    order = await placeOrder(customer, shopInput);
    await expect(requestReturn()).rejects.toMatchObject(NOT_ELIGIBLE);
    const restaurant = await createRestaurant(server);
    order = await placeOrder(
      customer,
      createFoodInput(restaurant, createLine(await createItem(restaurant))),
    );
    await advanceOrder(restaurant, order, 'completed');
    await expect(requestReturn()).rejects.toMatchObject(NOT_ELIGIBLE);
  });

  it("returns 404 for another customer's order", async () => {
    customer = await createCustomer(server);
    await expect(requestReturn()).rejects.toMatchObject({ statusCode: 404 });
    await expect(customer.get(`/orders/${order.id}/returns`)).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('closes 7 days after completion, and still refunds an earlier request', async () => {
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);
    const orderReturn = await requestReturn();
    server.clock.advanceTime(MINUTE_MS);
    await expect(requestReturn()).rejects.toMatchObject(NOT_ELIGIBLE);
    expect(await refundReturn(orderReturn)).toBe(966);
  });
});
