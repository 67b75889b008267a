import { sql, type InferColumnsDataTypes, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

function formatColumn(column: PgColumn): SQLWrapper {
  return column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/**
 * Selects `columns` as one JSON object. For long lists and wide rows, where the driver's and
 * Drizzle's work on each cell costs more than parsing JSON. Binary columns are not supported.
 */
export function selectAsJson<Columns extends Record<string, PgColumn>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${formatColumn(column)} AS ${sql.identifier(key)}`,
  );
  return sql`(SELECT to_json(fields) FROM (SELECT ${sql.join(fields, sql`, `)}) fields)`;
}

/** For a left join: null when no row was joined. */
export function selectOptionalAsJson<Columns extends Record<string, PgColumn> & { id: PgColumn }>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns> | null> {
  return sql`CASE WHEN ${columns.id} IS NOT NULL THEN ${selectAsJson(columns)} END`;
}
