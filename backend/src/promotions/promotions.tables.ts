import type { Coupon, LoyaltyEntry, Service } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';
import { users } from '../users/users.tables.ts';

export const PERCENT_RANGE_CONSTRAINT = 'coupons_percent_range';

export const coupons = pgTable(
  'coupons',
  {
    code: text().primaryKey(),
    sequence: createSequenceColumn(),
    /** Set on a coupon that was redeemed from points, which nobody else can use. */
    ownerId: uuid().references(() => users.id),
    kind: text().$type<Coupon['kind']>().notNull(),
    value: integer().notNull(),
    minSubtotal: integer().notNull().default(0),
    services: text().array().$type<Service[]>().notNull(),
    expiresAt: timestamp().notNull(),
    usesPerUser: integer().notNull().default(1),
    maxUses: integer(),
    maxDiscount: integer(),
    isPublic: boolean().notNull().default(false),
    isActive: boolean().notNull().default(true),
  },
  (table) => [
    index('coupons_public_index')
      .on(table.expiresAt)
      .where(sql`${table.isPublic}`),
    check(PERCENT_RANGE_CONSTRAINT, sql`${table.kind} <> 'percent' OR ${table.value} <= 100`),
  ],
);

export type CouponRow = typeof coupons.$inferSelect;

/** Coupons that a customer entered by code or redeemed from points. */
export const savedCoupons = pgTable(
  'saved_coupons',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text()
      .notNull()
      .references(() => coupons.code),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

export const couponUses = pgTable(
  'coupon_uses',
  {
    orderId: uuid().primaryKey(),
    code: text()
      .notNull()
      .references(() => coupons.code),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index('coupon_uses_code_index').on(table.code, table.userId)],
);

export const loyaltyEntries = pgTable(
  'loyalty_entries',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid(),
    orderNumber: text(),
    reason: text().$type<LoyaltyEntry['reason']>().notNull(),
    points: integer().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [index('loyalty_entries_user_index').on(table.userId, table.sequence)],
);
