import { Inject, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Subject } from 'rxjs';
import { LOGGER, type Logger } from '../../common/logger.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { revocations } from '../auth.tables.ts';
import { REVOCATION_RETENTION_MS } from './credential.ts';

const POLL_INTERVAL_MS = 1000;
const MAX_STALENESS_MS = 2000;
/** A row becomes visible at its commit, which may be this long after its `revokedAt`. */
const POLL_OVERLAP_MS = 60_000;

const selectRecentRevocations = definePreparedQuery(
  'select_recent_revocations',
  (orm, { ageMs }: Placeholders<{ ageMs: number }>) =>
    orm
      .select({ id: revocations.credentialId })
      .from(revocations)
      .where(gt(revocations.revokedAt, sql`now() - ${ageMs} * interval '1 millisecond'`)),
);

/**
 * This instance's copy of the `revocations` table. The realtime module relays each revocation to
 * the other instances at once, and polling covers a lost message.
 */
@Injectable()
export class RevocationsService {
  private readonly revokedIds = new LRUCache<string, true>({
    ttl: REVOCATION_RETENTION_MS,
    ttlAutopurge: true,
  });
  private readonly subject = new Subject<{ ids: string[]; isLocal: boolean }>();
  private lastPollTime = performance.now();
  private pendingPoll: Promise<void> | undefined;

  /** Emits each revoked id once. `isLocal` means that this instance revoked it. */
  readonly revocationEvents = this.subject.asObservable();

  constructor(
    private readonly database: Database,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async revokeCredentials(transaction: Transaction, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await transaction.orm
      .insert(revocations)
      .values(ids.map((credentialId) => ({ credentialId })))
      .onConflictDoNothing();
    transaction.afterCommit(() => this.addRevokedIds(ids, { isLocal: true }));
  }

  addRevokedIds(ids: string[], { isLocal = false } = {}): void {
    const newIds = ids.filter((id) => !this.isRevoked(id));
    for (const id of newIds) this.revokedIds.set(id, true);
    if (newIds.length > 0) this.subject.next({ ids: newIds, isLocal });
  }

  isRevoked(id: string): boolean {
    return this.revokedIds.has(id);
  }

  /** While this is true, `isRevoked` may miss a revocation until `pollRevocations` succeeds. */
  isStale(): boolean {
    return performance.now() - this.lastPollTime > MAX_STALENESS_MS;
  }

  pollRevocations(): Promise<void> {
    this.pendingPoll ??= this.loadRecentRevocations().finally(() => (this.pendingPoll = undefined));
    return this.pendingPoll;
  }

  @Interval(POLL_INTERVAL_MS)
  protected async pollInBackground(): Promise<void> {
    await this.pollRevocations().catch((error: unknown) =>
      this.logger.warn({ err: error }, 'Polling revocations failed'),
    );
  }

  private async loadRecentRevocations(): Promise<void> {
    const startTime = performance.now();
    const ageMs = startTime - this.lastPollTime + POLL_OVERLAP_MS;
    const rows = await selectRecentRevocations(this.database, { ageMs });
    this.addRevokedIds(rows.map(({ id }) => id));
    this.lastPollTime = startTime;
  }
}
