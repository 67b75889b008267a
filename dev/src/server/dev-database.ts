import pg from 'pg';

/** An empty schema that marks a database as created for development. */
const MARKER_SCHEMA = 'wantaem_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

async function connectClient(url: URL): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client;
}

async function connectOrCreate(url: URL, databaseName: string): Promise<pg.Client> {
  try {
    return await connectClient(url);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
  }
  const admin = await connectClient(new URL(`/postgres${url.search}`, url));
  await admin
    .query(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    )
    .finally(() => admin.end());
  return connectClient(url);
}

/** Creates the database if it is missing, and refuses one that holds tables from elsewhere. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  const client = await connectOrCreate(url, databaseName).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${cause.message || cause.code}): ` +
        'start it, or set DATABASE_URL to a running server.',
      { cause },
    );
  });
  try {
    const { rowCount } = await client.query(
      `SELECT FROM pg_stat_user_tables WHERE to_regnamespace('${MARKER_SCHEMA}') IS NULL`,
    );
    if (rowCount) {
      throw new Error(
        `Database "${databaseName}" holds data that "npm run dev" did not create: ` +
          'set DATABASE_URL to a new or empty database.',
      );
    }
    await client.query(`CREATE SCHEMA IF NOT EXISTS ${MARKER_SCHEMA}`);
  } finally {
    await client.end();
  }
}
