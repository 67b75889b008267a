import { eq, type Column, type GetColumnData, type SQL } from 'drizzle-orm';

/** An equality filter that is left out of `and(...)` when `value` is undefined. */
export function matchOptional<TableColumn extends Column>(
  column: TableColumn,
  value: GetColumnData<TableColumn, 'raw'> | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
