import { getTableColumns, type Placeholder } from 'drizzle-orm';
import { selectAsJson } from '../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { orders, orderStatusHistory, type OrderRow } from './orders.tables.ts';

const INSERTED_COLUMNS = [
  'id',
  'userId',
  'service',
  'status',
  'title',
  'imageId',
  'providerId',
  'pickup',
  'dropoff',
  'distanceKm',
  'minutes',
  'rideClass',
  'parcel',
  'offerId',
  'slotStart',
  'slotEnd',
  'items',
  'priceLines',
  'subtotal',
  'deliveryFee',
  'discount',
  'total',
  'couponCode',
  'paymentMethod',
  'paymentStatus',
  'expectedDeliveryAt',
  'expiresAt',
  'createdAt',
] as const;

type NewOrder = Pick<OrderRow, (typeof INSERTED_COLUMNS)[number]>;

/** Inserts the order and its first history row in one statement. */
export const insertOrder = definePreparedQuery(
  'insert_order',
  (orm, order: Placeholders<NewOrder>) => {
    const values = Object.fromEntries(INSERTED_COLUMNS.map((column) => [column, order[column]]));
    const insertHistory = orm.insert(orderStatusHistory).values({
      orderId: order.id,
      version: 1,
      status: order.status,
      actor: 'customer',
      at: order.createdAt,
    });
    return orm
      .with(orm.$with('history').as(insertHistory))
      .insert(orders)
      .values(values as Record<keyof NewOrder, Placeholder>)
      .returning({ order: selectAsJson(getTableColumns(orders)) });
  },
);
