import type { Order, Service } from '@wantaem/domain';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lt,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { PageBounds } from '../common/pagination.ts';
import type { Executor } from '../database/database.ts';
import { selectAsJson, selectOptionalAsJson } from '../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { bankTransfers } from '../payments/payments.tables.ts';
import { providers } from '../providers/providers.tables.ts';
import type { OrderProviderRow, OrderRecord } from './order.mapper.ts';
import { orders, orderStatusHistory as history } from './orders.tables.ts';

const couriers = alias(providers, 'couriers');

function pickProviderColumns<Table extends typeof providers | typeof couriers>(
  table: Table,
): Pick<Table, keyof OrderProviderRow> {
  const { id, type, name, ratingSum, ratingCount, imageId, phone, vehicle, plate } = table;
  return { id, type, name, ratingSum, ratingCount, imageId, phone, vehicle, plate };
}

const statusHistory = sql<Order['statusHistory']>`to_json(ARRAY(
  SELECT ${selectAsJson({ status: history.status, at: history.at })} FROM ${history}
  WHERE ${history.orderId} = ${orders.id} ORDER BY ${history.version}))`;

function buildRecordQuery(
  orm: Executor['orm'],
  condition: SQL | undefined,
  rowLimit: number | Placeholder,
) {
  return orm
    .select({
      order: selectAsJson(getTableColumns(orders)),
      provider: selectOptionalAsJson(pickProviderColumns(providers)),
      courier: selectOptionalAsJson(pickProviderColumns(couriers)),
      transfer: selectOptionalAsJson(getTableColumns(bankTransfers)),
      statusHistory,
    })
    .from(orders)
    .leftJoin(providers, eq(providers.id, orders.providerId))
    .leftJoin(couriers, eq(couriers.id, orders.courierId))
    .leftJoin(bankTransfers, eq(bankTransfers.orderId, orders.id))
    .where(condition)
    .orderBy(desc(orders.sequence))
    .limit(rowLimit);
}

export function selectOrderRecords(
  { orm }: Executor,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<OrderRecord[]> {
  return buildRecordQuery(orm, condition, rowLimit);
}

export const selectCustomerOrder = definePreparedQuery(
  'select_customer_order',
  (orm, { id, userId }: Placeholders<{ id: string; userId: string }>) =>
    buildRecordQuery(orm, and(eq(orders.id, id), eq(orders.userId, userId)), 1),
);

function defineCustomerListQuery(name: string, stateCondition?: SQL) {
  return definePreparedQuery(
    name,
    (
      orm,
      {
        userId,
        service,
        beforeSequence,
        rowLimit,
      }: Placeholders<PageBounds & { userId: string; service: Service | null }>,
    ) =>
      buildRecordQuery(
        orm,
        and(
          eq(orders.userId, userId),
          stateCondition,
          sql`coalesce(${orders.service} = ${service}, true)`,
          lt(orders.sequence, beforeSequence),
        ),
        rowLimit,
      ),
  );
}

export const STATE_CONDITIONS = { active: isNull(orders.endedAt), past: isNotNull(orders.endedAt) };

export const customerListQueries = {
  all: defineCustomerListQuery('select_customer_orders'),
  active: defineCustomerListQuery('select_active_customer_orders', STATE_CONDITIONS.active),
  past: defineCustomerListQuery('select_past_customer_orders', STATE_CONDITIONS.past),
};
