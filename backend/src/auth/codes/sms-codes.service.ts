import { Inject, Injectable } from '@nestjs/common';
import type { Language } from '@wantaem/domain';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { ApiError } from '../../common/api-error.ts';
import { CONFIG, type Config } from '../../config/config.ts';
import { SmsGateway } from '../auth-adapters.ts';
import { RateLimitsService } from '../rate-limits.service.ts';
import { CODE_MESSAGES } from './code-messages.ts';
import { VerificationCodesService, type CodeScope } from './verification-codes.service.ts';

const ALL_RECIPIENTS = 'all';

@Injectable()
export class SmsCodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly gateway: SmsGateway,
    private readonly codes: VerificationCodesService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async sendCode(scope: CodeScope, language: Language): Promise<void> {
    this.validateRecipient(scope.recipient);
    // Checked first, so that a refused request does not replace a code that is on its way.
    await this.rateLimits.assertAttemptAvailable('dailySms', ALL_RECIPIENTS);
    const text = CODE_MESSAGES[language].formatSms(await this.codes.createCode(scope));
    await this.rateLimits.consumeAttempt('dailySms', ALL_RECIPIENTS);
    try {
      await this.gateway.sendSms({ to: scope.recipient, text });
    } catch (cause) {
      await this.rateLimits.refundAttempt('dailySms', ALL_RECIPIENTS);
      throw new ApiError('SMS_UNAVAILABLE', { cause });
    }
  }

  private validateRecipient(recipient: string): void {
    const phone = parsePhoneNumberWithError(recipient);
    const type = phone.getType();
    if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') {
      throw new ApiError('PHONE_NOT_MOBILE');
    }
    if (!phone.country || !this.config.SMS_COUNTRIES.includes(phone.country)) {
      throw new ApiError('SMS_COUNTRY_UNSUPPORTED');
    }
  }
}
