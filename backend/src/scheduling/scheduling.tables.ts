import type { ServiceOffer } from '@wantaem/domain';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createSequenceColumn, timestamp } from '../database/columns.ts';
import { providers } from '../providers/providers.tables.ts';

export const serviceOffers = pgTable(
  'service_offers',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    name: text().notNull(),
    category: text().notNull(),
    description: text(),
    inclusions: text().array().notNull().default([]),
    imageId: uuid(),
    priceType: text().$type<ServiceOffer['priceType']>().notNull(),
    price: integer().notNull(),
    estimatedHours: doublePrecision().notNull().default(1),
    slotMinutes: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index('service_offers_provider_index').on(table.providerId)],
);

export type ServiceOfferRow = typeof serviceOffers.$inferSelect;

/** migrations/0003_booking_overlap.sql makes PostgreSQL refuse overlapping bookings. */
export const bookings = pgTable('bookings', {
  orderId: uuid().primaryKey(),
  providerId: uuid()
    .notNull()
    .references(() => providers.id),
  startsAt: timestamp().notNull(),
  endsAt: timestamp().notNull(),
});
