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
  const acquiredConnections = new Set<pg.PoolClient>();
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
    // An adapter that is closed while it connects keeps the connection, or retries forever.
    closeConnections: () => {
      pool.connect = () => new Promise<pg.PoolClient>(() => undefined);
      const endConnection = (connection: pg.PoolClient): void => void connection.end();
      acquiredConnections.forEach(endConnection);
      void pool.on('acquire', endConnection).end();
    },
  };
}
