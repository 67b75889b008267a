import { calculateDistanceKm, listBookableDates, STATUS_FLOWS } from '@wantaem/domain';
import { expect } from 'vitest';
import { createProvider } from '../../../backend/test/support/actors.ts';
import { placeOrder } from '../../../backend/test/support/orders.ts';
import { REGIONAL_PARCEL, RIDE_TO_AIRPORT, SAVED_ADDRESSES } from '../../src/seed/order-inputs.ts';
import { createTaskRunner } from '../../src/simulator/simulator.ts';
import { it, LONG_TICK_MS } from './simulator-test.ts';

const dropoff = SAVED_ADDRESSES.home;

async function createCartInput(server, service, type) {
  const provider = await createProvider(server, { type });
  const item = await provider.post('/provider/items', { name: 'Tuluk', price: 200 });
  return { service, providerId: provider.id, dropoff, items: [{ refId: item.id, qty: 1 }] };
}

async function completeOrder(customer, runner, input) {
  const { id, service } = await placeOrder(customer, input);
  for (const status of STATUS_FLOWS[service].statuses.slice(1)) {
    await runner.runTick(LONG_TICK_MS);
    expect(await customer.get(`/orders/${id}`)).toMatchObject({ status });
  }
  return customer.get(`/orders/${id}`);
}

it('delivers food by courier, then answers and refunds a ticket', async ({
  server,
  customer,
  runner,
}) => {
  const order = await completeOrder(
    customer,
    runner,
    await createCartInput(server, 'food', 'restaurant'),
  );
  expect(order.courier).toMatchObject({ type: 'driver' });

  const { id } = await customer.post('/tickets', {
    orderId: order.id,
    issue: 'delay',
    text: 'Cold',
    refundRequested: true,
  });
  await runner.runTick(LONG_TICK_MS);
  expect(await customer.get(`/tickets/${id}`)).toMatchObject({
    status: 'answered',
    refundedAmount: order.total,
  });
});

it('ships a shop order, then approves and refunds its return', async ({
  server,
  customer,
  runner,
}) => {
  const order = await completeOrder(
    customer,
    runner,
    await createCartInput(server, 'shop', 'merchant'),
  );
  await customer.post(`/orders/${order.id}/returns`, {
    items: [{ orderItemId: order.items[0].id, qty: 1 }],
    reason: 'Not needed',
    isUnopened: true,
  });
  await runner.runTick(LONG_TICK_MS);
  await runner.runTick(LONG_TICK_MS);
  expect(await customer.get('/wallet')).toMatchObject({ balance: order.total });
});

it('completes a regional parcel and a home service', async ({ server, customer, runner }) => {
  const professional = await createProvider(server, { type: 'professional' });
  const offer = await professional.post('/provider/offers', {
    name: 'Tap repair',
    category: 'Plumbing',
    priceType: 'fixed',
    price: 3500,
    slotMinutes: 60,
  });
  const slotStart = `${listBookableDates(new Date())[2]}T09:00:00+11:00`;
  for (const input of [
    REGIONAL_PARCEL,
    { service: 'service', offerId: offer.id, dropoff, slotStart },
  ]) {
    expect(await completeOrder(customer, runner, input)).toMatchObject({ paymentStatus: 'paid' });
  }
});

it('obeys the settings during a ride, and resumes the ride after a restart', async ({
  server,
  customer,
  runner,
}) => {
  const { id, pickup } = await placeOrder(customer, RIDE_TO_AIRPORT);
  const getOrder = () => customer.get(`/orders/${id}`);

  runner.updateSettings({ isPaused: true });
  await runner.runTick(LONG_TICK_MS);
  expect(await getOrder()).toMatchObject({ status: 'placed' });
  await runner.runCommand({ taskId: id, action: 'Next status' });
  await runner.runCommand({ taskId: id, action: 'Next status' });

  runner.updateSettings({ isPaused: false, arePositionsStopped: true });
  await runner.runTick(1000);
  expect(await getOrder()).toMatchObject({ status: 'driver_arriving', lastPing: null });
  runner.updateSettings({ arePositionsStopped: false });
  await runner.runTick(1000);
  expect(calculateDistanceKm((await getOrder()).lastPing, pickup)).toBeGreaterThan(2);

  const restartedRunner = await createTaskRunner(server);
  await restartedRunner.runTick(LONG_TICK_MS);
  expect(calculateDistanceKm((await getOrder()).lastPing, pickup)).toBeLessThan(0.1);
  await restartedRunner.runTick(LONG_TICK_MS);
  expect(await getOrder()).toMatchObject({ status: 'completed' });
});

it.for([
  ['Decline', 'rejected'],
  ['Time out', 'expired'],
  ['Cancel as operator', 'cancelled'],
])('"%s" ends a placed ride as %s', async ([action, status], { customer, runner }) => {
  const { id } = await placeOrder(customer, RIDE_TO_AIRPORT);
  await runner.runCommand({ taskId: id, action });
  await expect.poll(() => customer.get(`/orders/${id}`)).toMatchObject({ status });
});
