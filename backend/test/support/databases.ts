import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';

function getDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function queryRows(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

async function runAdminStatement(statement: string) {
  await queryRows(getDatabaseUrl('postgres'), statement);
}

/** Creates a database on DATABASE_URL's server. The database that the URL names is not touched. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `wantaem_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
