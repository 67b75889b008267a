import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCustomer, type Provider } from '../support/actors.ts';
import { startInstance, startTcpProxy } from '../support/instances.ts';
import { advanceOrder, startRide } from '../support/orders.ts';
import { connectSocket, getReceivedEvents, waitForEvent } from '../support/sockets.ts';
import { createPoint } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function reportPosition(driver: Provider, orderId: string) {
  return driver.post(`/provider/orders/${orderId}/pings`, {
    ...createPoint(0, 1),
    heading: 0,
    at: server.clock.now(),
  });
}

test("sends positions to the order's room only, and a status once to each of the owner's sockets", async () => {
  const [owner, other] = [await createCustomer(server), await createCustomer(server)];
  const { driver, order } = await startRide(server, owner, 'on_trip');
  const request = { orderId: order.id };
  const [joined, left, refused] = await Promise.all(
    [owner, owner, other].map((customer) => connectSocket(server, customer)),
  );
  expect(await joined.emitWithAck('join', request)).toEqual({ ok: true });
  expect(await refused.emitWithAck('join', request)).toEqual({ ok: false });
  expect(
    await Promise.all([left.emitWithAck('join', request), left.emitWithAck('leave', request)]),
  ).toEqual([{ ok: true }, { ok: true }]);

  await reportPosition(driver, order.id);
  await advanceOrder(driver, order, 'completed');
  await waitForEvent(joined, 'status', { status: 'completed' });
  // An acknowledgement arrives after every earlier event of its socket.
  const sockets = [joined, left, refused];
  await Promise.all(sockets.map((socket) => socket.emitWithAck('leave', request)));
  expect(sockets.map((socket) => getReceivedEvents(socket, 'ping').length)).toEqual([1, 0, 0]);
  expect(sockets.map((socket) => getReceivedEvents(socket, 'status').length)).toEqual([1, 1, 0]);
});

test('refuses an invalid room request and stays connected', async () => {
  const socket = await connectSocket(server, await createCustomer(server));
  socket.emit('join');
  socket.emit('leave', {}, 'not a function');
  expect(await socket.emitWithAck('join')).toEqual({ ok: false });
  for (const request of [null, 7, 'text', [], { orderId: '\0' }, { orderId: randomUUID() }]) {
    expect(await socket.emitWithAck('join', request)).toEqual({ ok: false });
  }
});

test('closes the transport when the database cannot confirm a join, so that the client retries', async () => {
  const proxy = await startTcpProxy(server.databaseUrl);
  const socket = await connectSocket(await startInstance(proxy.url), await createCustomer(server));
  proxy.startOutage();
  socket.emit('join', { orderId: randomUUID() });
  expect(await waitForEvent(socket, 'disconnect')).toEqual({ reason: 'transport close' });
});
