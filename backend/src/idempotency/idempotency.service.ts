import { Injectable } from '@nestjs/common';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Database, type Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { idempotencyKeys } from './idempotency.tables.ts';
import type { IdempotentRequest } from './idempotent-request.ts';

type KeyRow = typeof idempotencyKeys.$inferSelect;
type KeyClaim = Pick<KeyRow, 'ownerId' | 'key' | 'requestHash'>;

function matchKey(ownerId: string | Placeholder, key: string | Placeholder): SQL | undefined {
  return and(eq(idempotencyKeys.ownerId, ownerId), eq(idempotencyKeys.key, key));
}

const insertKey = definePreparedQuery(
  'insert_idempotency_key',
  (orm, { ownerId, key, requestHash, createdAt }: Placeholders<Omit<KeyRow, 'result'>>) =>
    orm
      .insert(idempotencyKeys)
      .values({ ownerId, key, requestHash, createdAt })
      .onConflictDoNothing(),
);

const storeResult = definePreparedQuery(
  'store_idempotency_result',
  (
    orm,
    {
      ownerId,
      key,
      resultJson,
    }: Placeholders<{ ownerId: string; key: string; resultJson: string }>,
  ) =>
    orm
      .update(idempotencyKeys)
      .set({ result: sql`${resultJson}` })
      .where(matchKey(ownerId, key)),
);

@Injectable()
export class IdempotencyService {
  constructor(private readonly database: Database) {}

  /**
   * Runs `work` at most once per key. The key commits or rolls back together with the effect.
   * `input` is the parsed body, whose key order does not depend on the client.
   */
  runOnce<Result>(
    { ownerId, key, path }: IdempotentRequest,
    input: unknown,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const requestHash = hash('sha256', JSON.stringify([path, input]), 'base64');
    return this.database.runTransaction(async (transaction) => {
      const previous = await this.claimKey(transaction, { ownerId, key, requestHash });
      if (previous?.requestHash === requestHash) return previous.result as Result;
      if (previous) {
        throw new ApiError(
          previous.requestHash ? 'IDEMPOTENCY_KEY_REUSED' : 'IDEMPOTENCY_KEY_VOIDED',
        );
      }
      const result = await work(transaction);
      await storeResult(transaction, { ownerId, key, resultJson: JSON.stringify(result) });
      return result;
    });
  }

  /** Returns the stored result, or voids the key so that a delayed request can never use it. */
  resolveKey(ownerId: string, key: string): Promise<unknown> {
    return this.database.runTransaction(async (transaction) => {
      const previous = await this.claimKey(transaction, { ownerId, key, requestHash: null });
      return previous?.result ?? null;
    });
  }

  /** Returns the earlier claim, if any. The insert waits for a concurrent claim's outcome. */
  private async claimKey(transaction: Transaction, claim: KeyClaim): Promise<KeyRow | null> {
    const { rowCount } = await insertKey(transaction, {
      ...claim,
      createdAt: transaction.now.toISOString(),
    });
    if (rowCount === 1) return null;
    return requireRow(
      await transaction.orm
        .select()
        .from(idempotencyKeys)
        .where(matchKey(claim.ownerId, claim.key)),
      'Idempotency key',
    );
  }
}
