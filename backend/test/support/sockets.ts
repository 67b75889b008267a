import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';

const receivedEvents = new WeakMap<Socket, { name: string; payload: unknown }[]>();

/** Rejects with the server's refusal. The socket is closed when the current test finishes. */
export async function connectSocket(server: { url: string }, customer: { accessToken: unknown }) {
  const socket = io(server.url, {
    auth: { token: customer.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  receivedEvents.set(socket, events);
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: { reason } }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return socket;
}

/** Returns the payloads of all `name` events since the socket connected. */
export function getReceivedEvents(socket: Socket, name: string) {
  return (receivedEvents.get(socket) ?? [])
    .filter((event) => event.name === name)
    .map((event) => event.payload);
}

function isMatch(payload: unknown, expected: object) {
  try {
    expect(payload).toMatchObject(expected);
    return true;
  } catch {
    return false;
  }
}

/** Returns the first matching payload, including one that arrived before this call. */
export function waitForEvent(socket: Socket, name: string, expected: object = {}) {
  return vi.waitFor(
    () => {
      const payloads = getReceivedEvents(socket, name);
      const match = payloads.find((payload) => isMatch(payload, expected));
      if (match) return match;
      throw new Error(`No matching event: name=${name}, ${JSON.stringify({ expected, payloads })}`);
    },
    { timeout: 15_000, interval: 10 },
  );
}
