import { MINUTE_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { EventsService } from '../../src/events/events.service.ts';
import { Database } from '../../src/index.ts';
import { createCustomer, createOperator } from '../support/actors.ts';
import { registerByEmail, signInByEmail } from '../support/sign-in.ts';
import { connectSocket, getReceivedEvents, waitForEvent } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer({ environment: { ACCESS_TOKEN_TTL_SECONDS: '900' } });

function publishEvent(userId: string, ticketId: string) {
  return server.app
    .get(Database)
    .runTransaction(async (transaction) =>
      server.app.get(EventsService).publishToUser(transaction, userId, 'ticket', { ticketId }),
    );
}

test("refuses a handshake without a customer's access token", async () => {
  const { apiKey } = await createOperator(server);
  for (const accessToken of [undefined, '', 'invalid', { token: 1 }, apiKey]) {
    await expect(connectSocket(server, { accessToken })).rejects.toThrow('UNAUTHENTICATED');
  }
});

test("delivers an event once to each of the customer's sockets, and to no other", async () => {
  const [customer, other] = [await createCustomer(server), await createCustomer(server)];
  const sockets = await Promise.all(
    [customer, customer, other].map((owner) => connectSocket(server, owner)),
  );
  await publishEvent(customer.id, 'first');
  for (const { id } of [customer, other]) await publishEvent(id, 'last');
  for (const socket of sockets) await waitForEvent(socket, 'ticket', { ticketId: 'last' });
  expect(sockets.map((socket) => getReceivedEvents(socket, 'ticket').length)).toEqual([2, 2, 1]);
});

test("sign-out ends that session's sockets only", async () => {
  const customer = await registerByEmail(server);
  const socket = await connectSocket(server, customer);
  const otherDeviceSocket = await connectSocket(
    server,
    await signInByEmail(server, customer.email),
  );
  await server.anonymous.post('/auth/logout', { refreshToken: customer.refreshToken });
  await publishEvent(customer.id, 'after sign-out');

  await waitForEvent(otherDeviceSocket, 'ticket');
  await waitForEvent(socket, 'disconnect');
  expect(getReceivedEvents(socket, 'ticket')).toEqual([]);
  await expect(connectSocket(server, customer)).rejects.toThrow('UNAUTHENTICATED');
});

test('ends a socket when its token expires, and accepts the refreshed token', async () => {
  const customer = await createCustomer(server);
  const socket = await connectSocket(server, customer);
  server.clock.advanceTime(15 * MINUTE_MS);
  await waitForEvent(socket, 'disconnect', { reason: 'io server disconnect' });
  await expect(connectSocket(server, customer)).rejects.toThrow('UNAUTHENTICATED');
  const tokens = await server.anonymous.post('/auth/refresh', {
    refreshToken: customer.refreshToken,
  });
  expect((await connectSocket(server, tokens)).connected).toBe(true);
});
