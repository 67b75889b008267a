import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/index.ts';
import { createOperator } from '../support/actors.ts';
import { createTemporaryDatabase } from '../support/databases.ts';
import { placeOrder, RIDE } from '../support/orders.ts';
import { signInByEmail } from '../support/sign-in.ts';
import { startTestServer } from '../support/test-server.ts';

// Each directory holds a release's `pg_dump --inserts`, and what its API returned from that data.
const FIXTURES_URL = new URL('fixtures/', import.meta.url);

async function restoreDatabase(dump: string) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return database.url;
}

test.each(readdirSync(FIXTURES_URL))(
  'migrates and serves a database of release %s',
  async (version) => {
    const readFixture = (fileName: string) =>
      readFileSync(new URL(`${version}/${fileName}`, FIXTURES_URL), 'utf8');
    const { dumpedAt, email, responses } = JSON.parse(readFixture('expected.json'));
    const databaseUrl = await restoreDatabase(readFixture('database.sql'));

    await migrateDatabase(databaseUrl);
    const server = await startTestServer(databaseUrl, {
      adapters: { clock: { now: () => new Date(dumpedAt) } },
    });
    onTestFinished(() => server.app.close());

    const customer = await signInByEmail(server, email);
    for (const [path, expectedBody] of Object.entries(responses)) {
      expect(await customer.get(path), path).toMatchObject(expectedBody);
    }
    expect(await placeOrder(customer, RIDE, 'wallet')).toMatchObject({ paymentStatus: 'paid' });
    const operator = await createOperator(server);
    expect(await operator.get('/operator/ledger/audit')).toMatchObject({ isConsistent: true });
  },
);
