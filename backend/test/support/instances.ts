import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { startTestServer } from './test-server.ts';

// Everything that these functions start is stopped when the current test finishes.

export async function startInstance(...parameters: Parameters<typeof startTestServer>) {
  const instance = await startTestServer(...parameters);
  onTestFinished(() => instance.app.close());
  return instance;
}

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function startHttpServer(handleRequest: RequestListener) {
  const server = createHttpServer(handleRequest);
  onTestFinished(() => server.closeAllConnections());
  return `http://${await listenOnLoopback(server)}`;
}

/** `reset` closes every connection. `stall` keeps them open and forwards nothing. */
type Outage = 'reset' | 'stall';

/** Simulates an outage of PostgreSQL or Redis for the clients of the returned `url` alone. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  let outage: Outage | null = null;
  const proxy = createServer((client) => {
    if (outage === 'reset') return void client.destroy();
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    const closeBoth = () =>
      [client, upstream].forEach((socket) => sockets.delete(socket.destroy()));
    for (const socket of [client, upstream]) {
      sockets.add(socket.setNoDelay().on('error', closeBoth).on('close', closeBoth));
      if (outage === 'stall') socket.cork();
    }
  });
  url.host = await listenOnLoopback(proxy);
  return {
    url: url.href,
    startOutage(kind: Outage = 'reset') {
      outage = kind;
      sockets.forEach((socket) => (kind === 'reset' ? socket.destroy() : socket.cork()));
    },
    endOutage() {
      outage = null;
      sockets.forEach((socket) => socket.uncork());
    },
  };
}
