import { and, isNotNull, sql } from 'drizzle-orm';
import type { LockConfig } from 'drizzle-orm/pg-core';
import { selectAsJson } from '../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';

const trackedColumns = {
  id: orders.id,
  number: orders.number,
  userId: orders.userId,
  service: orders.service,
  status: orders.status,
  providerId: orders.providerId,
  courierId: orders.courierId,
  pickup: orders.pickup,
  dropoff: orders.dropoff,
  parcel: orders.parcel,
  minutes: orders.minutes,
  lastPing: orders.lastPing,
  arrivalAt: orders.arrivalAt,
  isArrivalStated: orders.isArrivalStated,
  isNearbyNotified: orders.isNearbyNotified,
  endedAt: orders.endedAt,
};

export type TrackedOrder = Pick<OrderRow, keyof typeof trackedColumns>;

/** Locks each order only if the provider at the same index is the one who carries it. */
function defineLockQuery(name: string, lockConfig: LockConfig) {
  return definePreparedQuery(
    name,
    (orm, { orderIds, providerIds }: Placeholders<{ orderIds: string[]; providerIds: string[] }>) =>
      orm
        .select({ order: selectAsJson(trackedColumns) })
        .from(orders)
        .where(
          and(
            sql`(${orders.id}, coalesce(${orders.courierId}, ${orders.providerId}))
              IN (SELECT * FROM unnest(${orderIds}::uuid[], ${providerIds}::uuid[]))`,
            isNotNull(orders.acceptedAt),
          ),
        )
        .for('no key update', lockConfig),
  );
}

export const lockOrders = defineLockQuery('lock_tracked_orders', {});
export const lockAvailableOrders = defineLockQuery('lock_available_tracked_orders', {
  skipLocked: true,
});

export const updatePositions = definePreparedQuery(
  'update_order_positions',
  (orm, { changesJson }: Placeholders<{ changesJson: string }>) =>
    orm
      .update(orders)
      .set({
        lastPing: sql`"lastPing"`,
        arrivalAt: sql`"arrivalAt"`,
        isArrivalStated: sql`"isArrivalStated"`,
        isNearbyNotified: sql`"isNearbyNotified"`,
      })
      .from(
        sql`json_to_recordset(${changesJson}) AS changes ("orderId" uuid, "lastPing" jsonb,
          "arrivalAt" timestamptz, "isArrivalStated" boolean, "isNearbyNotified" boolean)`,
      )
      .where(sql`${orders.id} = "orderId"`),
);
