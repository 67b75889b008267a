import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import { describe, expect, test, vi } from 'vitest';
import { RevocationsService } from '../../src/auth/credentials/revocations.service.ts';
import { SessionsService } from '../../src/auth/sessions/sessions.service.ts';
import { EventsService } from '../../src/events/events.service.ts';
import { Database } from '../../src/index.ts';
import {
  createCustomer,
  createKeyClient,
  createOperator,
  createTokenClient,
} from '../support/actors.ts';
import { startInstance, startTcpProxy } from '../support/instances.ts';
import { connectSocket, getReceivedEvents, waitForEvent } from '../support/sockets.ts';
import { useTestServer, type TestServer } from '../support/test-server.ts';

const { REDIS_URL = '' } = process.env;

function publishEvents({ app }: TestServer, userId: string, ticketIds: string[]) {
  return app.get(Database).runTransaction(async (transaction) => {
    for (const ticketId of ticketIds) {
      app.get(EventsService).publishToUser(transaction, userId, 'ticket', { ticketId });
    }
  });
}

/** Publishes until an event arrives, because an instance subscribes in the background. */
async function waitForDelivery(sender: TestServer, userId: string, socket: Socket) {
  const ticketId = randomUUID();
  await expect
    .poll(async () => {
      await publishEvents(sender, userId, [ticketId]);
      return getReceivedEvents(socket, 'ticket');
    })
    .toContainEqual({ ticketId });
}

describe.each(REDIS_URL ? ['PostgreSQL', 'Redis'] : ['PostgreSQL'])('through %s', (transport) => {
  const isRedis = transport === 'Redis';
  const server = useTestServer({ environment: isRedis ? { REDIS_URL } : {} });

  async function connectToSecondInstance() {
    const proxy = await (isRedis
      ? startTcpProxy(REDIS_URL, 6379)
      : startTcpProxy(server.databaseUrl));
    const instance = await (isRedis
      ? startInstance(server.databaseUrl, { environment: { REDIS_URL: proxy.url } })
      : startInstance(proxy.url));
    const customer = await createCustomer(server);
    const socket = await connectSocket(instance, customer);
    await waitForDelivery(server, customer.id, socket);
    return { proxy, instance, customer, socket };
  }

  test('delivers each event once on both instances, also in a batch over 8 KB', async () => {
    const { instance } = await connectToSecondInstance();
    const customer = await createCustomer(server);
    const sockets = [
      await connectSocket(server, customer),
      await connectSocket(instance, customer),
    ];
    const ticketIds = Array.from({ length: 200 }, () => randomUUID());
    await publishEvents(server, customer.id, ticketIds);
    for (const socket of sockets) {
      await waitForEvent(socket, 'ticket', { ticketId: ticketIds.at(-1) });
    }
    await publishEvents(server, customer.id, ['last']);
    for (const socket of sockets.toReversed()) {
      await waitForEvent(socket, 'ticket', { ticketId: 'last' });
      expect(getReceivedEvents(socket, 'ticket')).toEqual(
        [...ticketIds, 'last'].map((ticketId) => ({ ticketId })),
      );
    }
  });

  test('relays a sign-out and a key revocation without polling', async () => {
    const { instance, customer, socket } = await connectToSecondInstance();
    const revocations = instance.app.get(RevocationsService);
    await revocations.pollRevocations();
    vi.spyOn(revocations, 'pollRevocations').mockResolvedValue();
    const operator = await createOperator(server);
    const remoteOperator = createKeyClient(instance, operator.apiKey);
    await remoteOperator.get('/operator/users');

    await operator.delete(`/operator/api-keys/${operator.id}`);
    await server.anonymous.post('/auth/logout', { refreshToken: customer.refreshToken });
    await waitForEvent(socket, 'disconnect');
    await expect(
      createTokenClient(instance, customer.accessToken).get('/me'),
    ).rejects.toMatchObject({ statusCode: 401 });
    await expect(remoteOperator.get('/operator/users')).rejects.toMatchObject({ statusCode: 401 });
  });

  test('sends and receives again after each of three outages', async () => {
    const { proxy, instance, customer, socket } = await connectToSecondInstance();
    const firstInstanceSocket = await connectSocket(server, customer);
    for (let outageCount = 0; outageCount < 3; outageCount++) {
      instance.logLines.length = 0;
      proxy.startOutage();
      instance.app.get(RevocationsService).addRevokedIds([randomUUID()], { isLocal: true });
      await expect
        .poll(() => instance.logLines.filter((line) => line.includes('other instances')).length)
        .toBeGreaterThan(1);
      proxy.endOutage();
      await waitForDelivery(server, customer.id, socket);
      await waitForDelivery(instance, customer.id, firstInstanceSocket);
    }
  });

  test('applies a sign-out whose message was lost in an outage', async () => {
    const { proxy, instance, customer, socket } = await connectToSecondInstance();
    proxy.startOutage();
    await server.anonymous.post('/auth/logout', { refreshToken: customer.refreshToken });
    // Cut off from PostgreSQL, an instance stops trusting its cache. Without Redis it still polls.
    await expect
      .poll(() => connectSocket(instance, customer).catch((error) => error.message))
      .toBe(isRedis ? 'UNAUTHENTICATED' : 'SERVICE_UNAVAILABLE');
    proxy.endOutage();
    await expect
      .poll(
        async () =>
          (await createTokenClient(instance, customer.accessToken).request('GET', '/me')).status,
      )
      .toBe(401);
    await waitForEvent(socket, 'disconnect');
  });

  test('looks up a session once for any number of requests', async () => {
    const customer = await createCustomer(server);
    const findCredential = vi.spyOn(server.app.get(SessionsService), 'findCredential');
    for (let index = 0; index < 5; index++) await customer.get('/me');
    expect(findCredential).toHaveBeenCalledTimes(1);
  });
});
