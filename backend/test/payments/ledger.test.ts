import { getVanuatuDate } from '@wantaem/domain';
import { describe, expect, test } from 'vitest';
import { Database } from '../../src/database/database.ts';
import { type LedgerPosting, LedgerService } from '../../src/ledger/ledger.service.ts';
import { advanceOrder, placeOrder, RIDE, startRide } from '../support/orders.ts';
import { createCoupon, createFundedCustomer, useAuditingOperator } from '../support/payments.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

function postEntries(businessKey: string, entries: LedgerPosting['entries']) {
  return server.app
    .get(Database)
    .runTransaction((transaction) =>
      server.app
        .get(LedgerService)
        .postLedgerTransaction(transaction, { businessKey, reason: 'payout', entries }),
    )
    .catch((error) => Promise.reject(error.cause));
}

describe('PostgreSQL refuses', () => {
  test.each([
    'UPDATE ledger_entries SET amount = 1',
    'DELETE FROM ledger_entries',
    'TRUNCATE ledger_entries',
    "UPDATE ledger_transactions SET reason = 'payout'",
    'DELETE FROM ledger_transactions',
  ])('%s', async (statement) => {
    await expect(server.queryRows(statement)).rejects.toThrow(/append-only/);
  });

  test('an unbalanced transaction', async () => {
    await expect(
      postEntries('unbalanced', [
        { account: 'bank', amount: 5 },
        { account: 'fees', amount: -4 },
      ]),
    ).rejects.toThrow(/Unbalanced/);
  });

  test('a negative wallet balance', async () => {
    const { id } = await createFundedCustomer(server, operator, 100);
    await expect(
      postEntries('overdraft', [
        { account: 'wallet', ownerId: id, amount: -101 },
        { account: 'bank', amount: 101 },
      ]),
    ).rejects.toThrow(/wallets_not_negative/);
  });

  test('a second transaction with the same business key', async () => {
    const postOnce = () =>
      postEntries('once', [
        { account: 'bank', amount: 5 },
        { account: 'fees', amount: -5 },
      ]);
    await postOnce();
    await expect(postOnce()).rejects.toThrow(/business_key_unique/);
  });
});

test('the audit reports a corrupted balance', async () => {
  const { id } = await createFundedCustomer(server, operator, 500);
  const setBalance = (balance: number) =>
    server.queryRows('UPDATE wallets SET balance = $1 WHERE user_id = $2', [balance, id]);
  await setBalance(501);
  expect(await operator.get('/operator/ledger/audit')).toEqual({
    isConsistent: false,
    discrepancies: [{ kind: 'wallet_balance', subjectId: id, expected: 500, actual: 501 }],
  });
  await setBalance(500);
});

test("a provider's statement nets its undiscounted earnings against the cash it collected", async () => {
  const customer = await createFundedCustomer(server, operator, 2000);
  const { driver } = await startRide(server, customer, 'completed', 'cash', {
    ...RIDE,
    couponCode: await createCoupon(operator),
  });
  await advanceOrder(driver, await placeOrder(customer, RIDE, 'wallet'), 'completed');
  const getStatement = (query: string) =>
    operator.get(`/operator/providers/${driver.id}/statement?${query}`);
  expect(
    await getStatement(`from=2020-01-01&to=${getVanuatuDate(server.clock.now())}`),
  ).toMatchObject({ completedOrderCount: 2, earnings: 2040, cashCollected: 920, amountOwed: 1120 });
  expect(await getStatement('to=2020-01-01T00:00:00Z')).toMatchObject({
    completedOrderCount: 0,
    amountOwed: 0,
  });
});
