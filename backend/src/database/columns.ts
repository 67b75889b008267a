import type { HasDefault, IsIdentity, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  customType,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

// Drizzle's own timestamp and jsonb types mishandle null in a prepared statement's parameters.

/** An instant, read and written as the ISO 8601 string that the API uses. */
export const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const jsonb = customType<{ data: unknown; driverData: string | null }>({
  dataType: () => 'jsonb',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export function createIdColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** The insertion order, which lists are sorted and paginated by. */
export function createSequenceColumn(
  startWith = 1,
): IsIdentity<PgBigInt53BuilderInitial<''>, 'always'> {
  return bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ startWith });
}
