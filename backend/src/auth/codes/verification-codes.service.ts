import { Injectable } from '@nestjs/common';
import { addMilliseconds, MINUTE_MS } from '@wantaem/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { ApiError } from '../../common/api-error.ts';
import { Clock } from '../../common/clock.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { verificationCodes } from '../auth.tables.ts';
import { KeyedHasher } from '../keyed-hasher.ts';
import { RateLimitsService } from '../rate-limits.service.ts';

export const CODE_TTL_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

/** A code is valid only in the scope that it was created for. */
export interface CodeScope {
  purpose: 'sign-in' | 'password-reset' | `profile-phone:${string}`;
  recipient: string;
}

@Injectable()
export class VerificationCodesService {
  constructor(
    private readonly database: Database,
    private readonly hasher: KeyedHasher,
    private readonly rateLimits: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  /** Replaces the scope's previous code. The rate limits here also bound the number of guesses. */
  async createCode(scope: CodeScope): Promise<string> {
    await this.rateLimits.consumeAttempt('codesPerRecipient', scope.recipient);
    await this.rateLimits.consumeAttempt('dailyCodesPerRecipient', scope.recipient);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = addMilliseconds(this.clock.now(), CODE_TTL_MINUTES * MINUTE_MS).toISOString();
    const row = { ...this.createHashes(scope, code), attemptCount: 0, expiresAt };
    await this.database.orm
      .insert(verificationCodes)
      .values(row)
      .onConflictDoUpdate({ target: verificationCodes.scopeHash, set: row });
    return code;
  }

  /** Runs `work` in the transaction that deletes the code, or throws INVALID_CODE. */
  async redeemCode<Result>(
    scope: CodeScope,
    code: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const { scopeHash, codeHash } = this.createHashes(scope, code);
    const isInScope = eq(verificationCodes.scopeHash, scopeHash);
    // The attempt is committed by itself, so that a rollback does not restore it.
    const [stored] = await this.database.orm
      .update(verificationCodes)
      .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
      .where(
        and(
          isInScope,
          lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(verificationCodes.expiresAt, this.clock.now().toISOString()),
        ),
      )
      .returning();
    if (stored?.codeHash !== codeHash) throw new ApiError('INVALID_CODE');
    return this.database.runTransaction(async (transaction) => {
      const { rowCount } = await transaction.orm
        .delete(verificationCodes)
        .where(and(isInScope, eq(verificationCodes.codeHash, codeHash)));
      if (rowCount === 0) throw new ApiError('INVALID_CODE');
      return work(transaction);
    });
  }

  private createHashes(
    { purpose, recipient }: CodeScope,
    code: string,
  ): { scopeHash: string; codeHash: string } {
    const scopeHash = this.hasher.createHash(['code-scope', purpose, recipient]);
    return { scopeHash, codeHash: this.hasher.createHash(['code', scopeHash, code]) };
  }
}
