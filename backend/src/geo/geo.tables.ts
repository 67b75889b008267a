import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, jsonb } from '../database/columns.ts';
import type { LngLat, RoadClass } from './map-data.ts';
import type { PlaceCategory } from './places/place-categories.ts';

export const roadSegments = pgTable('road_segments', {
  id: integer().primaryKey(),
  roadClass: text().$type<RoadClass>().notNull(),
  isOneWay: boolean().notNull(),
  coordinates: jsonb().$type<LngLat[]>().notNull(),
});

export const places = pgTable('places', {
  id: createIdColumn(),
  sourceId: text().unique(),
  /** Shipped with the backend, or added or corrected by an operator. An import keeps it. */
  isCurated: boolean().notNull().default(false),
  name: text().notNull(),
  category: text().$type<PlaceCategory>().notNull(),
  locality: text(),
  island: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

/** Tells each instance when its in-memory copy of the roads or places is out of date. */
export const mapRevisions = pgTable('map_revisions', {
  dataset: text().$type<'roads' | 'places'>().primaryKey(),
  revision: uuid().notNull().defaultRandom(),
});
