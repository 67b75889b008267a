import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { ClusterTransport } from './cluster-transport.ts';

const TIMEOUT_MS = 5000;

export function createPostgresTransport(
  databaseUrl: string,
  reportError: (error: Error) => void,
): ClusterTransport {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // One connection listens. A single other one publishes, which keeps the messages in order.
    max: 2,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // Nothing else would reveal that the idle listening connection is broken.
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
  });
  const acquiredConnections = new WeakSet<pg.PoolClient>();
  pool
    .on('error', reportError)
    .on('acquire', (connection) => acquiredConnections.add(connection))
    .on('release', (_error, connection) => acquiredConnections.delete(connection))
    .on('connect', (connection) => {
      // The adapter neither handles the error of a lost listening connection nor releases it.
      connection.on('error', reportError).on('end', () => {
        if (acquiredConnections.has(connection)) connection.release(true);
      });
    });
  return {
    adapter: createAdapter(pool, { errorHandler: reportError }),
    // Not awaited: the adapter never releases a connection that it acquires after being closed.
    closeConnections: () => void pool.end(),
  };
}
