import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection, idle timeout, transaction rollback, resources, lock timeout, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|55P03|57)/;

/** Wraps the error of a direct call to the driver as Drizzle wraps that of a query. */
export function throwQueryError(cause: Error): never {
  throw new DrizzleQueryError('driver call', [], cause);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return (
    !(error.cause instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE.test(error.cause.code ?? '')
  );
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}
