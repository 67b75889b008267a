import { Injectable } from '@nestjs/common';
import { RateLimitsService } from '../auth/rate-limits.service.ts';
import { Database } from '../database/database.ts';
import { CouponsService } from './coupons.service.ts';

@Injectable()
export class CouponGuessLimiter {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
    private readonly coupons: CouponsService,
  ) {}

  /** Counts an unknown code, and throws 429 past the limit. Call it outside any transaction. */
  async recordAttempt(userId: string, code: string | null | undefined): Promise<void> {
    if (!code) return;
    await this.rateLimits.assertAttemptAvailable('failedCouponCodes', userId);
    const coupon = await this.coupons.findCoupon(this.database, userId, code);
    if (!coupon) await this.rateLimits.consumeAttempt('failedCouponCodes', userId);
  }
}
