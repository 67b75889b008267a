import { MINUTE_MS } from '@wantaem/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OrderTransitionsService } from '../../src/orders/order-transitions.service.ts';
import { createCustomer, createProvider } from '../support/actors.ts';
import { createFoodInput, createItem, createLine, createRestaurant } from '../support/catalog.ts';
import { LOCAL_PARCEL, placeOrder, startRide } from '../support/orders.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('withholds the customer and the receiver from the provider of an ended order', async () => {
  const customer = await createCustomer(server);
  const { driver, order } = await startRide(server, customer, 'completed', 'cash', LOCAL_PARCEL);
  const repeat = await driver.post(`/provider/orders/${order.id}/status`, { status: 'completed' });
  expect(repeat).toMatchObject({ status: 'completed', customer: null });
  expect(repeat.parcel).not.toHaveProperty('receiverPhone');
});

test('returns 404 to the provider of a bank order that ended unpaid', async () => {
  const customer = await createCustomer(server);
  const restaurant = await createRestaurant(server);
  const input = createFoodInput(restaurant, createLine(await createItem(restaurant)));
  const { id } = await placeOrder(customer, input, 'bank');
  await customer.post(`/orders/${id}/cancel`, { expectedFee: 0 });
  await expect(
    restaurant.post(`/provider/orders/${id}/status`, { status: 'cancelled' }),
  ).rejects.toMatchObject({ statusCode: 404 });
});

test("returns 404 to a driver who declines another driver's completed ride", async () => {
  const { order } = await startRide(server, await createCustomer(server), 'completed');
  const otherDriver = await createProvider(server, { type: 'driver' });
  await expect(otherDriver.post(`/provider/orders/${order.id}/reject`)).rejects.toMatchObject({
    statusCode: 404,
  });
});

test('refuses to accept an overdue order that the deadline job has not reached', async () => {
  const { id } = await placeOrder(await createCustomer(server));
  const driver = await createProvider(server, { type: 'driver' });
  const enforceDeadline = vi
    .spyOn(server.app.get(OrderTransitionsService), 'enforceDeadline')
    .mockResolvedValue();
  onTestFinished(() => enforceDeadline.mockRestore());
  server.clock.advanceTime(6 * MINUTE_MS);
  await expect(driver.post(`/provider/orders/${id}/accept`)).rejects.toMatchObject({
    code: 'INVALID_TRANSITION',
  });
});
