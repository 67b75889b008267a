import { expect, test } from 'vitest';
import { startTestServer, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('leaves no database connection open when closed right after starting', async () => {
  const url = new URL(server.databaseUrl);
  url.searchParams.set('application_name', 'short_lived');
  for (let index = 0; index < 3; index++) await (await startTestServer(url.href)).app.close();
  await expect
    .poll(() =>
      server.queryRows(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'short_lived'",
      ),
    )
    .toEqual([]);
});
