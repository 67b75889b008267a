import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { placeOrder } from '../support/orders.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';
import { ARBITRARY_JSON_VALUES, UNUSUAL_TEXTS } from './support/values.ts';

const server = useTestServer();

const INVALID_VALUES = [...ARBITRARY_JSON_VALUES, ...UNUSUAL_TEXTS];

test('refuses a handshake with any invalid token', async () => {
  for (const accessToken of INVALID_VALUES) {
    await expect(connectSocket(server, { accessToken })).rejects.toThrow('UNAUTHENTICATED');
  }
});

test.each(['join', 'leave'])('acknowledges each invalid %s with ok=false', async (eventName) => {
  const socket = await connectSocket(server, await createCustomer(server));
  for (const value of [...INVALID_VALUES, Buffer.from('binary')]) {
    for (const payload of [value, { orderId: value }]) {
      expect(await socket.emitWithAck(eventName, payload)).toEqual({ ok: false });
    }
  }
});

test('ignores unknown events, events of other instances and a missing acknowledgement', async () => {
  const customer = await createCustomer(server);
  const { id: orderId } = await placeOrder(customer);
  const socket = await connectSocket(server, customer);
  for (const eventName of [
    'join',
    'leave',
    'error',
    'status',
    'roomEvents',
    'revocation',
    '__proto__',
  ]) {
    socket.emit(eventName);
    for (const value of INVALID_VALUES) socket.emit(eventName, value);
  }
  expect(await socket.emitWithAck('join', { orderId })).toEqual({ ok: true });
});

test.each([
  ['an oversized packet', `2["join","${'a'.repeat(20_000)}"]`],
  ['malformed JSON', '2["join",'],
  ['an event name that is an object', '2[{"toString":null}]'],
  ['a reserved event name', '2["disconnect"]'],
  ['an unknown packet type', '9'],
])('closes the connection after %s, and accepts a new one', async (_description, packet) => {
  const customer = await createCustomer(server);
  const socket = await connectSocket(server, customer);
  socket.io.engine.write(packet);
  await waitForEvent(socket, 'disconnect');
  expect((await connectSocket(server, customer)).connected).toBe(true);
});
