import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { addMilliseconds, MINUTE_MS } from '@wantaem/domain';
import { lt } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { rateLimits, revocations, sessions, verificationCodes } from './auth.tables.ts';
import { REVOCATION_RETENTION_MS } from './credentials/credential.ts';

@Injectable()
export class AuthPurgeJob {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Interval(10 * MINUTE_MS)
  async purgeExpiredRows(): Promise<void> {
    const { orm } = this.database;
    const now = this.clock.now();
    const revocationCutoff = addMilliseconds(now, -REVOCATION_RETENTION_MS).toISOString();
    await orm.delete(verificationCodes).where(lt(verificationCodes.expiresAt, now.toISOString()));
    await orm.delete(sessions).where(lt(sessions.expiresAt, now.toISOString()));
    await orm.delete(revocations).where(lt(revocations.revokedAt, revocationCutoff));
    await orm.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  }
}
