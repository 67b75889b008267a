import { DAY_MS, type CatalogItem } from '@wantaem/domain';
import { beforeEach, expect, it } from 'vitest';
import { createCustomer, type Customer, type Provider } from '../support/actors.ts';
import { createItem, createLine, createMerchant, createShopInput } from '../support/catalog.ts';
import { advanceOrder, placeOrder } from '../support/orders.ts';
import { useAuditingOperator } from '../support/payments.ts';
import { LUGANVILLE } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);
let customer: Customer;
let merchant: Provider;
let product: CatalogItem;

async function getStock({ id }: CatalogItem) {
  return (await customer.get(`/products/${id}`)).stock;
}

/** Returns the sorted outcomes: an order's status or an error's code. */
async function placeConcurrentOrders(inputs: object[]) {
  const buyers = await Promise.all(inputs.map(() => createCustomer(server)));
  const results = await Promise.allSettled(
    buyers.map((buyer, index) => placeOrder(buyer, inputs[index])),
  );
  return results
    .map((result) => (result.status === 'fulfilled' ? result.value.status : result.reason.code))
    .sort();
}

beforeEach(async () => {
  customer = await createCustomer(server);
  merchant = await createMerchant(server);
  product = await createItem(merchant, { price: 1000, stock: 5 });
});

it("ships to any island for the merchant's fee, with an expected delivery date", async () => {
  const input = createShopInput(merchant, createLine(product, 2));
  const order = await placeOrder(customer, { ...input, dropoff: LUGANVILLE });
  expect(order).toMatchObject({ subtotal: 2000, deliveryFee: 300, total: 2300 });
  expect(Date.parse(order.expectedDeliveryAt) - Date.parse(order.createdAt)).toBe(2 * DAY_MS);
  await expect(
    placeOrder(customer, { ...input, dropoff: { lat: 48.86, lng: 2.35, text: 'Paris' } }),
  ).rejects.toMatchObject({ code: 'NO_ROUTE' });
});

it('sells the last unit to one of ten concurrent buyers', async () => {
  await merchant.patch(`/provider/items/${product.id}`, { stock: 1 });
  const outcomes = await placeConcurrentOrders(
    Array(10).fill(createShopInput(merchant, createLine(product))),
  );
  expect(outcomes).toEqual([...Array(9).fill('OUT_OF_STOCK'), 'placed']);
  expect(await getStock(product)).toBe(0);
});

it('sums two lines of 3 against a stock of 5', async () => {
  const input = createShopInput(merchant, createLine(product, 3), createLine(product, 3));
  await expect(placeOrder(customer, input)).rejects.toMatchObject({
    code: 'OUT_OF_STOCK',
    details: { lineIndex: 1, refId: product.id, stock: 5 },
  });
  expect(await getStock(product)).toBe(5);
});

it('does not deadlock on concurrent orders that list products in opposite order', async () => {
  const otherProduct = await createItem(merchant, { stock: 20 });
  const untrackedProduct = await createItem(merchant);
  const lines = [
    createLine(product),
    createLine(untrackedProduct, 99),
    createLine(otherProduct, 3),
  ];
  const inputs = [0, 1, 2, 3].map((index) =>
    createShopInput(merchant, ...(index % 2 ? lines : lines.toReversed())),
  );
  expect(await placeConcurrentOrders(inputs)).toEqual(Array(4).fill('placed'));
  expect(await Promise.all([product, otherProduct, untrackedProduct].map(getStock))).toEqual([
    1,
    8,
    null,
  ]);
});

it('releases stock once, at no fee, when an accepted order is cancelled twice', async () => {
  const order = await placeOrder(
    customer,
    createShopInput(merchant, createLine(product, 2), createLine(product)),
  );
  await advanceOrder(merchant, order, 'preparing');
  expect(await getStock(product)).toBe(2);
  const results = await Promise.all(
    [0, 1].map(() => customer.post(`/orders/${order.id}/cancel`, { expectedFee: 0 })),
  );
  expect(results).toMatchObject([{ cancelFee: 0 }, { cancelFee: 0 }]);
  expect(await getStock(product)).toBe(5);
});

it('releases stock when the merchant declines', async () => {
  const order = await placeOrder(customer, createShopInput(merchant, createLine(product, 2)));
  await merchant.post(`/provider/orders/${order.id}/reject`);
  expect(await getStock(product)).toBe(5);
});

it('does not release stock when a delivery fails after pickup', async () => {
  const order = await placeOrder(customer, createShopInput(merchant, createLine(product, 2)));
  await advanceOrder(merchant, order, 'picked_up');
  await operator.post(`/operator/orders/${order.id}/cancel`, { reason: 'Lost in transit' });
  expect(await getStock(product)).toBe(3);
});
