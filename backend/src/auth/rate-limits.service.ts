import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS, MINUTE_MS } from '@wantaem/domain';
import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../common/api-error.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { rateLimits } from './auth.tables.ts';
import { KeyedHasher } from './keyed-hasher.ts';

function createSharedLimiters(config: Config, { pool }: Database) {
  const createLimiter = (points: number, durationMs: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      points,
      duration: durationMs / 1000,
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  return {
    // The limits per IP address are wide, because carriers put many customers behind one.
    signUpsPerIp: createLimiter(config.IP_SIGN_UPS_PER_MINUTE, MINUTE_MS),
    signInsPerIp: createLimiter(3 * config.IP_SIGN_UPS_PER_MINUTE, MINUTE_MS),
    passwordAttempts: createLimiter(10, 15 * MINUTE_MS),
    codesPerRecipient: createLimiter(5, 10 * MINUTE_MS),
    dailyCodesPerRecipient: createLimiter(20, DAY_MS),
    dailyProfileCodes: createLimiter(20, DAY_MS),
    dailyTicketPosts: createLimiter(200, DAY_MS),
    dailySms: createLimiter(config.SMS_DAILY_LIMIT, DAY_MS),
    failedCouponCodes: createLimiter(10, 10 * MINUTE_MS),
  };
}

type LimitName = keyof ReturnType<typeof createSharedLimiters>;

/** A limiter rejects with its result when the limit is exceeded, and otherwise with a store error. */
function throwLimiterError(cause: unknown): never {
  if (!(cause instanceof RateLimiterRes)) throw new ApiError('SERVICE_UNAVAILABLE', { cause });
  const retryAfterSeconds = Math.max(1, Math.ceil(cause.msBeforeNext / 1000));
  throw new ApiError('RATE_LIMITED', { details: { retryAfterSeconds } });
}

/** The named limits are counted in PostgreSQL through the pool: call them outside transactions. */
@Injectable()
export class RateLimitsService {
  private readonly sharedLimiters: Record<LimitName, RateLimiterPostgres>;
  private readonly requestLimiter: RateLimiterMemory;

  constructor(
    @Inject(CONFIG) config: Config,
    database: Database,
    private readonly hasher: KeyedHasher,
  ) {
    this.sharedLimiters = createSharedLimiters(config, database);
    this.requestLimiter = new RateLimiterMemory({
      points: config.CUSTOMER_REQUESTS_PER_MINUTE,
      duration: MINUTE_MS / 1000,
    });
  }

  /** Counted per instance, so that a request needs no round trip. */
  async consumeRequest(userId: string): Promise<void> {
    await this.requestLimiter.consume(userId).catch(throwLimiterError);
  }

  /** Counts an attempt, and throws RATE_LIMITED if it exceeds the limit. */
  async consumeAttempt(name: LimitName, subject: string): Promise<void> {
    await this.sharedLimiters[name].consume(this.createKey(name, subject)).catch(throwLimiterError);
  }

  /** Throws RATE_LIMITED if no attempt is left, without counting one. */
  async assertAttemptAvailable(name: LimitName, subject: string): Promise<void> {
    const state = await this.sharedLimiters[name]
      .get(this.createKey(name, subject))
      .catch(throwLimiterError);
    if (state?.remainingPoints === 0) throwLimiterError(state);
  }

  async refundAttempt(name: LimitName, subject: string): Promise<void> {
    await this.sharedLimiters[name].reward(this.createKey(name, subject)).catch(throwLimiterError);
  }

  async resetAttempts(name: LimitName, subject: string): Promise<void> {
    await this.sharedLimiters[name].delete(this.createKey(name, subject)).catch(throwLimiterError);
  }

  /** Hashed, because a subject is a phone number, an email or an IP address. */
  private createKey(name: LimitName, subject: string): string {
    return this.hasher.createHash(['rate-limit', name, subject]);
  }
}
