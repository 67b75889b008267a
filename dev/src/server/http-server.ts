import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  server: Server;
  port: number;
  url: string;
  close: () => void;
}

/** Listens on loopback, by default on a free port. The caller adds the request handler. */
export async function openHttpServer(requestedPort = 0): Promise<HttpServer> {
  const server = createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `Port ${requestedPort} is in use: stop the program that uses it, or set PORT to another.`,
      { cause },
    );
  });
  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `http://localhost:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
