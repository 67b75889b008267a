import { inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, queryRows } from '../../../backend/test/support/databases.ts';
import { startTcpProxy } from '../../../backend/test/support/instances.ts';
import { createRetryingClient } from './retrying-client.ts';
import { createOperatorKey, startServerProcess, type Environment } from './server-process.ts';

async function startProxiedInstance(databaseUrl: string, environment: Environment) {
  const databaseProxy = await startTcpProxy(databaseUrl);
  const startProcess = () =>
    startServerProcess({ ...environment, DATABASE_URL: databaseProxy.url });
  const instance = {
    ...(await startProcess()),
    databaseProxy,
    /** Replaces a killed process. `url` changes. */
    restartProcess: async () => void Object.assign(instance, await startProcess()),
  };
  return instance;
}

/** Starts instances on a new database, for the duration of the current test. */
export async function startCluster(instanceCount: number, environment: Environment = {}) {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(database.drop);
  const [apiKey, ...instances] = await Promise.all([
    createOperatorKey(database.url),
    ...Array.from({ length: instanceCount }, () => startProxiedInstance(database.url, environment)),
  ]);
  const balancer = { instances, requestCount: 0, retryCounts: { network: 0, unavailable: 0 } };
  return {
    instances,
    balancer,
    operator: { ...createRetryingClient(balancer, { 'X-API-Key': apiKey }), apiKey },
    queryRows: (statement: string) => queryRows(database.url, statement),
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
