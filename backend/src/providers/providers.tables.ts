import type { OpeningHours, ProviderType, RideClass } from '@wantaem/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, jsonb } from '../database/columns.ts';

export const SHIPPING_DAYS_CONSTRAINT = 'providers_shipping_days_ordered';

export const providers = pgTable(
  'providers',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    type: text().$type<ProviderType>().notNull(),
    name: text().notNull(),
    description: text(),
    phone: text(),
    imageId: uuid(),
    isOpen: boolean().notNull().default(false),
    openingHours: jsonb().$type<OpeningHours>(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    vehicle: text(),
    plate: text(),
    rideClass: text().$type<RideClass>().notNull().default('standard'),
    cuisines: text().array().notNull().default([]),
    preparationMinutes: integer().notNull().default(20),
    shippingFee: integer().notNull().default(0),
    shippingDays: integer().notNull().default(2),
    minShippingDays: integer(),
    isOverseas: boolean().notNull().default(false),
  },
  (table) => [
    index('providers_type_index').on(table.type, table.sequence),
    check(SHIPPING_DAYS_CONSTRAINT, sql`${table.minShippingDays} <= ${table.shippingDays}`),
  ],
);

export type ProviderRow = typeof providers.$inferSelect;
