import { Injectable } from '@nestjs/common';
import type { AuthResult, PhoneStartInput, PhoneVerifyInput, User } from '@wantaem/domain';
import { ApiError } from '../../common/api-error.ts';
import { Database } from '../../database/database.ts';
import { IdentitiesService, type IdentityKey } from '../../users/identities.service.ts';
import { UsersService } from '../../users/users.service.ts';
import { SmsCodesService } from '../codes/sms-codes.service.ts';
import { VerificationCodesService, type CodeScope } from '../codes/verification-codes.service.ts';
import { RateLimitsService } from '../rate-limits.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';

function getSignInScope(phone: string): CodeScope {
  return { purpose: 'sign-in', recipient: phone };
}

function getProfileScope(userId: string, phone: string): CodeScope {
  return { purpose: `profile-phone:${userId}`, recipient: phone };
}

function getPhoneKey(phone: string): IdentityKey {
  return { method: 'phone', subject: phone };
}

@Injectable()
export class PhoneAuthService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly identities: IdentitiesService,
    private readonly sessions: SessionsService,
    private readonly codes: VerificationCodesService,
    private readonly smsCodes: SmsCodesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  sendSignInCode({ phone, language = 'en' }: PhoneStartInput): Promise<void> {
    return this.smsCodes.sendCode(getSignInScope(phone), language);
  }

  signIn({ phone, code, language }: PhoneVerifyInput): Promise<AuthResult> {
    return this.codes.redeemCode(getSignInScope(phone), code, async (transaction) => {
      const userId = await this.identities.findOrCreateAccount(transaction, getPhoneKey(phone), {
        phone,
        language,
      });
      return this.sessions.startSession(transaction, userId);
    });
  }

  async sendProfileCode(userId: string, { phone, language }: PhoneStartInput): Promise<void> {
    await this.rateLimits.consumeAttempt('dailyProfileCodes', userId);
    const user = await this.users.getUser(this.database, userId);
    await this.smsCodes.sendCode(getProfileScope(userId, phone), language ?? user.language);
  }

  /** PHONE_TAKEN follows a correct code only, so just the number's holder learns of its account. */
  verifyProfilePhone(userId: string, { phone, code }: PhoneVerifyInput): Promise<User> {
    return this.codes.redeemCode(getProfileScope(userId, phone), code, async (transaction) => {
      const identity = await this.identities.lockIdentity(transaction, getPhoneKey(phone));
      if (identity && identity.userId !== userId) throw new ApiError('PHONE_TAKEN');
      await this.identities.replaceIdentity(transaction, userId, getPhoneKey(phone));
      return this.users.updateUser(transaction, userId, { phone });
    });
  }
}
