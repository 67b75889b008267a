import { DAY_MS, HOUR_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { AccountDeletionService } from '../../src/account-deletion/account-deletion.service.ts';
import { createCustomer, type Customer } from '../support/actors.ts';
import { placeOrder, RIDE, startRide } from '../support/orders.ts';
import { createFundedCustomer, useAuditingOperator } from '../support/payments.ts';
import { registerByEmail, signInByEmail } from '../support/sign-in.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

function requestDeletion(customer: Customer) {
  return customer.delete('/me', { confirmation: 'DELETE' });
}

function runErasureAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  return server.app.get(AccountDeletionService).eraseDueAccounts();
}

async function isErased({ id }: Customer) {
  const [user] = await server.queryRows('SELECT erased_at FROM users WHERE id = $1', [id]);
  return user.erased_at !== null;
}

test('requires the confirmation, and no active order', async () => {
  const customer = await createCustomer(server);
  await expect(customer.delete('/me')).rejects.toMatchObject({ statusCode: 400 });
  await expect(customer.delete('/me', { confirmation: 'yes' })).rejects.toMatchObject({
    statusCode: 400,
  });
  await placeOrder(customer);
  await expect(requestDeletion(customer)).rejects.toMatchObject({ code: 'ACTIVE_ORDERS_EXIST' });
  expect(await customer.get('/me')).toMatchObject({ deletedRequestedAt: null });
});

test('signs out every device at once', async () => {
  const customer = await registerByEmail(server);
  const otherDevice = await signInByEmail(server, customer.email);
  const socket = await connectSocket(server, otherDevice);
  await requestDeletion(customer);
  for (const { get, refreshToken } of [customer, otherDevice]) {
    await expect(get('/me')).rejects.toMatchObject({ statusCode: 401 });
    await expect(server.anonymous.post('/auth/refresh', { refreshToken })).rejects.toMatchObject({
      statusCode: 401,
    });
  }
  await waitForEvent(socket, 'disconnect');
});

test('lets the customer sign in and withdraw the request for 14 days', async () => {
  const { email, ...firstSession } = await registerByEmail(server);
  const { deletedRequestedAt } = await requestDeletion(firstSession);
  await runErasureAfter(14 * DAY_MS - HOUR_MS);

  const customer = await signInByEmail(server, email);
  expect(await customer.get('/me')).toMatchObject({ deletedRequestedAt });
  await expect(placeOrder(customer)).rejects.toMatchObject({ code: 'DELETION_PENDING' });
  expect(await customer.post('/me/deletion/withdraw')).toMatchObject({ deletedRequestedAt: null });
  await runErasureAfter(DAY_MS);
  expect(await placeOrder(customer)).toMatchObject({ status: 'placed' });
});

test('a repeated request does not postpone the erasure', async () => {
  const customer = await registerByEmail(server);
  await requestDeletion(customer);
  server.clock.advanceTime(10 * DAY_MS);
  await requestDeletion(await signInByEmail(server, customer.email));
  await runErasureAfter(4 * DAY_MS);
  expect(await isErased(customer)).toBe(true);
});

test('exactly one of an order and a concurrent deletion request succeeds', async () => {
  for (let round = 0; round < 10; round++) {
    const customer = await createCustomer(server);
    const results = await Promise.allSettled([
      customer.post('/orders', { ...RIDE, paymentMethod: 'cash', expectedTotal: 1020 }),
      requestDeletion(customer),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});

test('never erases an account whose concurrent withdrawal succeeded', async () => {
  for (let round = 0; round < 5; round++) {
    const { email, ...firstSession } = await registerByEmail(server);
    await requestDeletion(firstSession);
    const customer = await signInByEmail(server, email);
    const [{ status }] = await Promise.all([
      customer.request('POST', '/me/deletion/withdraw'),
      runErasureAfter(14 * DAY_MS),
    ]);
    expect(await isErased(customer)).toBe(status !== 200);
  }
});

test('postpones the erasure while an order is active', async () => {
  const customer = await createCustomer(server);
  const { order } = await startRide(server, customer, 'on_trip');
  await server.queryRows('UPDATE users SET deleted_requested_at = $1 WHERE id = $2', [
    server.clock.now(),
    customer.id,
  ]);
  await runErasureAfter(14 * DAY_MS);
  expect(await isErased(customer)).toBe(false);
  await operator.post(`/operator/orders/${order.id}/cancel`, { reason: 'Abandoned' });
  await runErasureAfter(0);
  expect(await isErased(customer)).toBe(true);
  await expect(customer.get('/me')).rejects.toMatchObject({ statusCode: 401 });
});

test('lists an account with money for the operator until it is paid out', async () => {
  const customer = await createFundedCustomer(server, operator, 700);
  const findListedUser = async () =>
    (await operator.get('/operator/users?isDeletionPending=true')).items.find(
      ({ id }) => id === customer.id,
    );
  expect(await findListedUser()).toBeUndefined();
  await requestDeletion(customer);
  expect(await findListedUser()).toMatchObject({ walletBalance: 700, name: 'Mere Kalo' });
  await runErasureAfter(14 * DAY_MS);
  expect(await findListedUser()).toMatchObject({ walletBalance: 700, name: '' });
  await operator.post(`/operator/users/${customer.id}/payouts`, { amount: 700, reason: 'Closed' });
  expect(await findListedUser()).toBeUndefined();
});
