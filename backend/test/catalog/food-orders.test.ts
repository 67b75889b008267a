import type { CatalogItem } from '@wantaem/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createProvider, type Customer, type Provider } from '../support/actors.ts';
import {
  createFoodInput,
  createItem,
  createLine,
  createRestaurant,
  createShopInput,
} from '../support/catalog.ts';
import { advanceOrder, placeOrder } from '../support/orders.ts';
import {
  createCoupon,
  createFundedCustomer,
  listWalletLines,
  recordDeposit,
  useAuditingOperator,
} from '../support/payments.ts';
import { AIRPORT, LUGANVILLE } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);
const SIDE_GROUP = {
  name: 'Side',
  required: true,
  max: 1,
  options: [{ name: 'Manioc chips', price: 150 }],
};
let customer: Customer;
let restaurant: Provider;
let dish: CatalogItem;
let input: ReturnType<typeof createFoodInput>;

beforeEach(async () => {
  customer = await createFundedCustomer(server, operator, 10_000);
  restaurant = await createRestaurant(server);
  dish = await createItem(restaurant, { price: 600 });
  input = createFoodInput(restaurant, createLine(dish));
});

describe('pricing', () => {
  it('prices options per unit and delivery by road', async () => {
    const curry = await createItem(restaurant, { price: 700, optionGroups: [SIDE_GROUP] });
    const line = createLine(curry, 2, {
      options: [{ group: 'Side', name: 'Manioc chips' }],
      note: ' No chilli ',
    });
    expect(
      await customer.post('/quotes', { ...input, items: [line], dropoff: AIRPORT }),
    ).toMatchObject({
      items: [{ unitPrice: 850, qty: 2, note: 'No chilli' }],
      subtotal: 1700,
      deliveryFee: 300,
      total: 2000,
      distanceKm: 5,
      minutes: 32,
    });
  });

  it('limits a fixed coupon of 1,000 to the subtotal of 600', async () => {
    const couponCode = await createCoupon(operator, { value: 1000 });
    expect(await placeOrder(customer, { ...input, couponCode })).toMatchObject({
      discount: 600,
      total: 200,
    });
  });

  it('discounts 25 units at 399 once, and reports the same total everywhere', async () => {
    const couponCode = await createCoupon(operator, { kind: 'percent', value: 20 });
    const items = [createLine(await createItem(restaurant, { price: 399 }), 25)];
    const order = await placeOrder(customer, { ...input, items, couponCode }, 'wallet');
    await restaurant.patch(`/provider/items/${items[0].refId}`, { price: 500 });
    await advanceOrder(restaurant, order, 'completed');
    const expectedPrice = { discount: 1995, total: 8180 };
    expect(order).toMatchObject(expectedPrice);
    expect(await customer.get(`/orders/${order.id}`)).toMatchObject(expectedPrice);
    expect((await customer.get('/orders')).items).toMatchObject([expectedPrice]);
    expect((await listWalletLines(customer)).at(-1)).toEqual(['order_payment', -8180, 1820]);
  });

  it('charges nothing when a price changed after the quote', async () => {
    await restaurant.patch(`/provider/items/${dish.id}`, { price: 650 });
    await expect(
      customer.post('/orders', { ...input, paymentMethod: 'wallet', expectedTotal: 800 }),
    ).rejects.toMatchObject({ code: 'PRICE_CHANGED', details: { total: 850 } });
    expect(await customer.get('/wallet')).toMatchObject({ balance: 10_000 });
  });
});

describe('refusals', () => {
  it("names the line of an inactive item, another restaurant's item or a missing option", async () => {
    const cases = [
      [await createItem(restaurant, { active: false }), 'ITEM_UNAVAILABLE'],
      [await createItem(await createRestaurant(server)), 'ITEM_UNAVAILABLE'],
      [await createItem(restaurant, { optionGroups: [SIDE_GROUP] }), 'INVALID_OPTIONS'],
    ] as const;
    for (const [item, code] of cases) {
      const items = [createLine(dish), createLine(item)];
      await expect(customer.post('/quotes', { ...input, items })).rejects.toMatchObject({
        code,
        details: { lineIndex: 1, refId: item.id },
      });
    }
  });

  it('returns NO_ROUTE across the sea', async () => {
    await expect(customer.post('/quotes', { ...input, dropoff: LUGANVILLE })).rejects.toMatchObject(
      { code: 'NO_ROUTE' },
    );
  });

  it('returns 404 for a shop order addressed to a restaurant', async () => {
    await expect(
      placeOrder(customer, createShopInput(restaurant, createLine(dish))),
    ).rejects.toMatchObject({ statusCode: 404 });
  });

  it.each([{ isOpen: false }, { openingHours: [] }])(
    'returns PROVIDER_CLOSED with %j',
    async (changes) => {
      await restaurant.patch('/provider/me', changes);
      await expect(placeOrder(customer, input, 'wallet')).rejects.toMatchObject({
        code: 'PROVIDER_CLOSED',
      });
      expect(await customer.get('/wallet')).toMatchObject({ balance: 10_000 });
    },
  );

  it('cancels a bank order and credits the wallet when the restaurant closed before the deposit', async () => {
    const order = await placeOrder(customer, input, 'bank');
    await restaurant.patch('/provider/me', { isOpen: false });
    await recordDeposit(operator, order.bankTransfer.reference, 800);
    expect(await customer.get(`/orders/${order.id}`)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'provider_closed',
      cancelFee: 0,
    });
    expect(await customer.get('/wallet')).toMatchObject({ balance: 10_800 });
  });
});

describe('couriers', () => {
  async function createAcceptedOrder() {
    const order = await placeOrder(customer, input);
    await advanceOrder(restaurant, order, 'preparing');
    const couriers = [
      await createProvider(server, { type: 'driver' }),
      await createProvider(server, { type: 'driver' }),
    ];
    return {
      couriers,
      path: `/provider/orders/${order.id}`,
      getOrder: () => customer.get(`/orders/${order.id}`),
    };
  }

  it('refuses a claim before the restaurant accepts', async () => {
    const order = await placeOrder(customer, input);
    const courier = await createProvider(server, { type: 'driver' });
    await expect(courier.post(`/provider/orders/${order.id}/claim`)).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('assigns one of two concurrent couriers, who alone completes the delivery', async () => {
    const { couriers, path, getOrder } = await createAcceptedOrder();
    const claims = await Promise.allSettled(
      couriers.map((courier) => courier.post(`${path}/claim`)),
    );
    const assignedCouriers = couriers.filter((_, index) => claims[index].status === 'fulfilled');
    expect(assignedCouriers).toHaveLength(1);
    const [courier] = assignedCouriers;
    await advanceOrder(courier, await getOrder(), 'on_the_way');
    await expect(restaurant.post(`${path}/status`, { status: 'completed' })).rejects.toMatchObject({
      code: 'INVALID_TRANSITION',
    });
    await courier.post(`${path}/status`, { status: 'completed' });
    expect(await getOrder()).toMatchObject({
      status: 'completed',
      paymentStatus: 'paid',
      provider: { id: restaurant.id },
      courier: { id: courier.id },
    });
  });

  it('only releases the claim when the courier declines', async () => {
    const { couriers, path, getOrder } = await createAcceptedOrder();
    await couriers[0].post(`${path}/claim`);
    await couriers[0].post(`${path}/reject`);
    expect(await getOrder()).toMatchObject({ status: 'preparing', courier: null });
    await couriers[1].post(`${path}/claim`);
    expect(await getOrder()).toMatchObject({ courier: { id: couriers[1].id } });
  });
});
