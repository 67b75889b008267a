import { sql, type Placeholder } from 'drizzle-orm';
import type { Executor } from './database.ts';

/** `_parameters` is never set; it lets `definePreparedQuery` infer the parameters' types. */
export type Placeholders<Parameters> = Record<keyof Parameters, Placeholder> & {
  readonly _parameters?: Parameters;
};

interface Statement<Result> {
  execute(parameters: Record<string, unknown>): Promise<Result>;
}

/** For hot paths: Drizzle builds the SQL, and PostgreSQL plans it, once per connection. */
export function definePreparedQuery<Parameters extends object, Result>(
  name: string,
  buildQuery: (
    orm: Executor['orm'],
    placeholders: Placeholders<Parameters>,
  ) => { prepare(name: string): Statement<Result> },
): (executor: Executor, parameters: Parameters) => Promise<Result> {
  const placeholders = new Proxy({} as Placeholders<Parameters>, {
    get: (_, key) => sql.placeholder(String(key)),
  });
  const statements = new WeakMap<Executor['orm'], Statement<Result>>();
  return ({ orm }, parameters) => {
    const statement = statements.get(orm) ?? buildQuery(orm, placeholders).prepare(name);
    statements.set(orm, statement);
    return statement.execute(parameters as Record<string, unknown>);
  };
}
