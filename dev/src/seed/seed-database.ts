import { migrateDatabase, type MapData } from '@wantaem/backend';
import pg from 'pg';
import { startBackend } from '../server/backend.ts';
import { connectActors } from '../simulator/actors.ts';
import { seedAccountHistory } from './account-history.ts';
import { seedCatalog } from './catalog.ts';
import { registerCustomer } from './customers.ts';
import { COUPONS } from './data/coupons.ts';
import { DRIVERS } from './data/drivers.ts';
import { seedProvider } from './providers.ts';
import { SeedClock } from './seed-clock.ts';
import type { SeedContext } from './seed-context.ts';
import { EMPTY_LOGIN, MAIN_LOGIN } from './test-logins.ts';

/** An empty schema that exists only while the seed runs, or after it was interrupted. */
const INCOMPLETE_MARKER = 'wantaem_seed_incomplete';

async function seedEntities(context: SeedContext): Promise<void> {
  const { backend, operator, clock } = context;
  for (const { expiryDayOffset, ...coupon } of COUPONS) {
    const expiresAt = clock.resolveTime(expiryDayOffset, '23:59');
    await operator.post('/operator/coupons', { ...coupon, expiresAt, isPublic: true });
  }
  for (const driver of DRIVERS) await seedProvider(context, 'driver', driver);
  await seedCatalog(context);
  await registerCustomer(backend, EMPTY_LOGIN);
  // Registered at the present time, so that its access token is unexpired throughout the history.
  await seedAccountHistory(context, await registerCustomer(backend, MAIN_LOGIN));
}

async function runSeed(databaseUrl: string, mapData: MapData): Promise<void> {
  const clock = new SeedClock();
  const backend = await startBackend(databaseUrl, { mapData, clock });
  try {
    await seedEntities({ ...(await connectActors(backend)), backend, clock });
  } finally {
    await backend.app.close();
  }
}

/** Fills a migrated database if it is empty. Discards the rows of an interrupted seed. */
export async function seedDatabase(databaseUrl: string, mapData: MapData): Promise<void> {
  const client = new pg.Client(databaseUrl);
  const hasRows = async (query: string) => Boolean((await client.query(query)).rowCount);
  await client.connect();
  try {
    // A second process waits, and so does not take a running seed for an interrupted one.
    await client.query("SELECT pg_advisory_lock(hashtext('seed'))");
    if (await hasRows(`SELECT FROM pg_namespace WHERE nspname = '${INCOMPLETE_MARKER}'`)) {
      await client.query('DROP SCHEMA public, drizzle CASCADE; CREATE SCHEMA public');
      await migrateDatabase(databaseUrl);
    }
    if (await hasRows('SELECT FROM providers UNION ALL SELECT FROM users LIMIT 1')) return;
    await client.query(`CREATE SCHEMA IF NOT EXISTS ${INCOMPLETE_MARKER}`);
    await runSeed(databaseUrl, mapData);
    await client.query(`DROP SCHEMA ${INCOMPLETE_MARKER}`);
  } finally {
    await client.end();
  }
}
