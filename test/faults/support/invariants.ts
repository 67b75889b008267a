import type { Order } from '@wantaem/domain';
import { expect } from 'vitest';
import type { Cluster } from './cluster.ts';

function formatOrders(orders: Pick<Order, 'id' | 'status'>[]) {
  return orders.map(({ id, status }) => `${id} ${status}`).sort();
}

/** Call it after taking every acknowledged order to a terminal status, which a stuck one fails. */
export async function expectInvariants(
  { operator, queryRows }: Cluster,
  acknowledgedOrders: Pick<Order, 'id' | 'status'>[],
) {
  const orders = await queryRows(`
    SELECT id, status, ended_at AS "endedAt", version,
        (SELECT count(DISTINCT status)::int FROM order_status_history WHERE order_id = id)
          AS "statusCount"
      FROM orders`);
  expect(formatOrders(orders)).toEqual(formatOrders(acknowledgedOrders));
  expect(orders.filter((order) => !order.endedAt || order.version !== order.statusCount)).toEqual(
    [],
  );
  expect(await operator.get('/operator/ledger/audit')).toEqual({
    isConsistent: true,
    discrepancies: [],
  });
  // A deadlock reaches the client as a 503, so a retry would hide it.
  expect(
    await queryRows(
      'SELECT deadlocks::int FROM pg_stat_database WHERE datname = current_database()',
    ),
  ).toEqual([{ deadlocks: 0 }]);
}
