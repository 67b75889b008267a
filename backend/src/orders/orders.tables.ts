import type {
  Actor,
  AddressSnapshot,
  Order,
  OrderItem,
  OrderStatus,
  Parcel,
  PaymentMethod,
  Ping,
  PriceLine,
  RideClass,
  Service,
} from '@wantaem/domain';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb, timestamp } from '../database/columns.ts';
import { providers } from '../providers/providers.tables.ts';
import { users } from '../users/users.tables.ts';

const FIRST_ORDER_NUMBER = 100_001;

export const BUSY_DRIVER_INDEX = 'orders_busy_driver_index';

export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(FIRST_ORDER_NUMBER).unique(),
    number: text()
      .notNull()
      .generatedAlwaysAs(sql`sequence::text`),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    service: text().$type<Service>().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    version: integer().notNull().default(1),
    title: text().notNull(),
    imageId: uuid(),

    providerId: uuid().references(() => providers.id),
    courierId: uuid().references(() => providers.id),
    /** The driver whom this order keeps from taking another. */
    busyDriverId: uuid().generatedAlwaysAs(sql`CASE
      WHEN ended_at IS NOT NULL THEN NULL
      WHEN status = 'on_the_way' AND parcel->>'scope' = 'regional' THEN NULL
      WHEN service IN ('taxi', 'parcel') THEN provider_id
      ELSE courier_id END`),
    declinedDriverIds: uuid().array().notNull().default([]),

    pickup: jsonb().$type<AddressSnapshot>(),
    dropoff: jsonb().$type<AddressSnapshot>().notNull(),
    distanceKm: doublePrecision(),
    /** The quoted duration. */
    minutes: integer(),
    rideClass: text().$type<RideClass>(),
    parcel: jsonb().$type<Parcel>(),
    offerId: uuid(),
    slotStart: timestamp(),
    slotEnd: timestamp(),
    items: jsonb().$type<OrderItem[]>().notNull(),

    priceLines: jsonb().$type<PriceLine[]>().notNull(),
    subtotal: integer().notNull(),
    deliveryFee: integer().notNull(),
    discount: integer().notNull(),
    total: integer().notNull(),
    couponCode: text(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    paymentStatus: text().$type<Order['paymentStatus']>().notNull(),
    refundedAmount: integer().notNull().default(0),
    cancelFee: integer().notNull().default(0),
    refundedFee: integer().notNull().default(0),
    cancelCause: text().$type<Order['cancelCause']>(),
    endReason: text(),
    rating: integer(),

    lastPing: jsonb().$type<Ping>(),
    arrivalAt: timestamp(),
    /** Whether `arrivalAt` came from the provider instead of the router. */
    isArrivalStated: boolean().notNull().default(false),
    isNearbyNotified: boolean().notNull().default(false),
    expectedDeliveryAt: timestamp(),

    expiresAt: timestamp(),
    createdAt: timestamp().notNull(),
    acceptedAt: timestamp(),
    completedAt: timestamp(),
    /** Null while the order is active. */
    endedAt: timestamp(),
  },
  (table) => [
    index('orders_user_index').on(table.userId, table.sequence),
    index('orders_active_user_index').on(table.userId, table.sequence).where(isNull(table.endedAt)),
    index('orders_active_provider_index').on(table.providerId).where(isNull(table.endedAt)),
    index('orders_status_index').on(table.status, table.sequence),
    index('orders_deadline_index').on(table.expiresAt).where(isNotNull(table.expiresAt)),
    uniqueIndex(BUSY_DRIVER_INDEX).on(table.busyDriverId).where(isNotNull(table.busyDriverId)),
    check(
      'orders_total',
      sql`total = subtotal - discount + delivery_fee AND discount BETWEEN 0 AND subtotal`,
    ),
    check(
      'orders_refunds',
      sql`refunded_amount BETWEEN 0 AND total AND refunded_fee BETWEEN 0 AND cancel_fee`,
    ),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

export const orderStatusHistory = pgTable(
  'order_status_history',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    version: integer().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    actor: text().$type<Actor>().notNull(),
    at: timestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.version] })],
);
