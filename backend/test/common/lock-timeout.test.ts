import { expect, test } from 'vitest';
import { Database } from '../../src/index.ts';
import { LedgerService } from '../../src/ledger/ledger.service.ts';
import { createCustomer } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('returns 503 while a lock stays held, and leaves no connection waiting for it', async () => {
  const customer = await createCustomer(server);
  const requestTopUp = () => customer.post('/wallet/topups', { amount: 1000 }, 'key');

  await server.app.get(Database).runTransaction(async (transaction) => {
    await server.app.get(LedgerService).lockWallet(transaction, customer.id);
    await expect(requestTopUp()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
    expect(
      await server.queryRows(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      ),
    ).toEqual([]);
  });
  expect(await requestTopUp()).toMatchObject({ status: 'pending' });
});
