import { DAY_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { AccountDeletionService } from '../../src/account-deletion/account-deletion.service.ts';
import { startRide } from '../support/orders.ts';
import { createFundedCustomer, useAuditingOperator } from '../support/payments.ts';
import { registerByEmail, signInByPhone } from '../support/sign-in.ts';
import { AIRPORT } from '../support/test-map.ts';
import { useTestServer } from '../support/test-server.ts';
import { createCustomerHistory, PERSONAL_VALUES } from './customer-history.ts';

const server = useTestServer();
const operator = useAuditingOperator(server);

/** Returns every row of every table as text, prefixed by the table's name. */
async function dumpDatabase() {
  const rows: string[] = [];
  for (const { tablename } of await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  )) {
    const tableRows = await server.queryRows(
      `SELECT entry::text AS text FROM "${tablename}" entry`,
    );
    rows.push(...tableRows.map(({ text }) => `${tablename} ${text}`));
  }
  return rows.sort();
}

function findRows(rows: string[], value: string | number) {
  return rows.filter((row) => row.toLowerCase().includes(String(value).toLowerCase()));
}

function selectFinancialRecords() {
  const queries = [
    'TABLE ledger_entries ORDER BY sequence',
    'TABLE ledger_transactions ORDER BY id',
    'TABLE wallets ORDER BY user_id',
    'SELECT id, service, status, total, refunded_amount, created_at FROM orders ORDER BY id',
    'SELECT id, bank_transaction_id, amount, status FROM bank_deposits ORDER BY id',
  ];
  return Promise.all(queries.map((query) => server.queryRows(query)));
}

async function createOtherCustomer() {
  const customer = await createFundedCustomer(server, operator, 2000);
  await customer.post('/addresses', { ...AIRPORT, label: 'Work' });
  const { order } = await startRide(server, customer, 'completed');
  const ticket = await customer.post('/tickets', {
    orderId: order.id,
    issue: 'delay',
    text: 'Late',
  });
  await operator.post(`/operator/orders/${order.id}/refunds`, {
    amount: 50,
    reason: 'Sorry',
    ticketId: ticket.id,
  });
  return [customer.id, order.id];
}

test('erases personal values from every table, and keeps the financial records and other customers', async () => {
  const otherIds = await createOtherCustomer();
  const { customer, sendRefundRequest } = await createCustomerHistory(server, operator);
  const personalValues = [...Object.values(PERSONAL_VALUES), '$argon2', 'photos ('];
  const rowsBefore = await dumpDatabase();
  expect(personalValues.filter((value) => findRows(rowsBefore, value).length === 0)).toEqual([]);
  const financialRecords = await selectFinancialRecords();

  await customer.delete('/me', { confirmation: 'DELETE' });
  server.clock.advanceTime(14 * DAY_MS);
  const job = server.app.get(AccountDeletionService);
  await Promise.all([job.eraseDueAccounts(), job.eraseDueAccounts()]);

  const rowsAfter = await dumpDatabase();
  expect(personalValues.flatMap((value) => findRows(rowsAfter, value))).toEqual([]);
  expect(findRows(findRows(rowsAfter, 'notifications ('), customer.id)).toEqual([]);
  await sendRefundRequest();
  expect(await selectFinancialRecords()).toEqual(financialRecords);
  for (const id of otherIds) expect(findRows(rowsAfter, id)).toEqual(findRows(rowsBefore, id));

  for (const resource of ['orders', 'tickets', 'returns', 'bank-transfers']) {
    expect((await operator.get(`/operator/${resource}`)).items).not.toEqual([]);
  }
  expect((await registerByEmail(server, PERSONAL_VALUES.email)).id).not.toBe(customer.id);
  expect((await signInByPhone(server, PERSONAL_VALUES.phone)).id).not.toBe(customer.id);
});
