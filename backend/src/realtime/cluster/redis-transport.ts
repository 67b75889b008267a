import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { ClusterTransport } from './cluster-transport.ts';

/** The adapter ignores its commands' promises, and an unhandled rejection ends the process. */
class AdapterRedis extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    command.promise.catch((error: unknown) => this.emit('error', error));
    return super.sendCommand(command, stream);
  }
}

export function createRedisTransport(
  redisUrl: string,
  reportError: (error: Error) => void,
): ClusterTransport {
  // During an outage messages are dropped, whereas subscriptions wait for the connection.
  const publisher = new AdapterRedis(redisUrl, { maxRetriesPerRequest: 1 });
  const subscriber = new AdapterRedis(redisUrl, { maxRetriesPerRequest: null });
  const clients = [publisher, subscriber];
  for (const client of clients) client.on('error', reportError);
  return {
    adapter: createAdapter(publisher, subscriber),
    closeConnections: () => clients.forEach((client) => client.disconnect()),
  };
}
