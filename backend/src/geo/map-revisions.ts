import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { mapRevisions } from './geo.tables.ts';

type Dataset = typeof mapRevisions.$inferSelect.dataset;

const selectRevision = definePreparedQuery(
  'select_map_revision',
  (orm, { dataset }: Placeholders<{ dataset: Dataset }>) =>
    orm.select().from(mapRevisions).where(eq(mapRevisions.dataset, dataset)),
);

/** Call it before changing `dataset`: its row lock also makes concurrent writers take turns. */
export async function renewRevision(transaction: Transaction, dataset: Dataset): Promise<void> {
  await transaction.orm
    .insert(mapRevisions)
    .values({ dataset })
    .onConflictDoUpdate({ target: mapRevisions.dataset, set: { revision: sql`DEFAULT` } });
}

/** Memoises `load` until the dataset's revision changes. Concurrent callers share one load. */
export function cacheByRevision<Value>(
  executor: Executor,
  dataset: Dataset,
  load: () => Promise<Value>,
): () => Promise<Value> {
  let cached: { revision: string | undefined; value: Promise<Value> } | null = null;
  return async () => {
    const [row] = await selectRevision(executor, { dataset });
    if (cached && cached.revision === row?.revision) return cached.value;
    const value = load().catch((error: unknown) => {
      cached = null;
      throw error;
    });
    cached = { revision: row?.revision, value };
    return value;
  };
}
