import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../backend/test/support/databases.ts';
import { prepareDevDatabase } from '../../src/server/dev-database.ts';
import { openHttpServer } from '../../src/server/http-server.ts';

async function createTable(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('CREATE TABLE invoices AS SELECT 1 AS id').finally(() => client.end());
}

it('creates a missing database, and accepts its tables on the next run', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  await prepareDevDatabase(database.url);
  onTestFinished(database.drop);
  await createTable(database.url);
  await expect(prepareDevDatabase(database.url)).resolves.toBeUndefined();
});

it('refuses a database that holds data from elsewhere', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await createTable(database.url);
  await expect(prepareDevDatabase(database.url)).rejects.toThrow(`"${database.name}" holds data`);
});

it('names DATABASE_URL, and not its password, when PostgreSQL is unreachable', async () => {
  const { server, port, close } = await openHttpServer();
  onTestFinished(close);
  server.on('connection', (socket) => socket.destroy());
  const error = await prepareDevDatabase(`postgres://me:hunter2@127.0.0.1:${port}/dev`).catch(
    (error) => error,
  );
  expect(error.message).toContain('start it, or set DATABASE_URL');
  expect(error.message).not.toContain('hunter2');
});

it('names PORT when the port is in use', async () => {
  const { port, close } = await openHttpServer();
  onTestFinished(close);
  await expect(openHttpServer(port)).rejects.toThrow(/is in use.*set PORT/);
});
