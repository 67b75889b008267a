import { migrateDatabase } from '@wantaem/backend';
import { test } from 'vitest';
import { createCustomer, createProvider } from '../../../backend/test/support/actors.ts';
import { createTemporaryDatabase } from '../../../backend/test/support/databases.ts';
import { loadDevMap, startBackend } from '../../src/index.ts';
import { LOCATIONS } from '../../src/seed/data/locations.ts';
import { createTaskRunner } from '../../src/simulator/simulator.ts';

/** Exceeds the delay of every automatic step, so each such tick runs exactly one. */
export const LONG_TICK_MS = 60_000;

/** Fixtures: a backend with one driver per file; a customer and a task runner per test. */
export const it = test
  .extend('devMap', { scope: 'file' }, () => loadDevMap())
  .extend('server', { scope: 'file' }, async ({ devMap }, { onCleanup }) => {
    const database = await createTemporaryDatabase();
    await migrateDatabase(database.url);
    const backend = await startBackend(database.url, { mapData: devMap.mapData });
    onCleanup(async () => {
      await backend.app.close();
      await database.drop();
    });
    const server = { ...backend, url: backend.apiUrl };
    await createProvider(server, { type: 'driver', ...LOCATIONS.tebakor });
    return server;
  })
  .extend('customer', ({ server }) => createCustomer(server))
  .extend('runner', ({ server }) => createTaskRunner(server));
