import { Inject, Injectable } from '@nestjs/common';
import type {
  AuthResult,
  LoginInput,
  PasswordResetConfirmInput,
  RegisterInput,
} from '@wantaem/domain';
import { ApiError } from '../../common/api-error.ts';
import { LOGGER, type Logger } from '../../common/logger.ts';
import { Database } from '../../database/database.ts';
import { IdentitiesService, type IdentityKey } from '../../users/identities.service.ts';
import { Mailer } from '../auth-adapters.ts';
import { CODE_MESSAGES } from '../codes/code-messages.ts';
import { VerificationCodesService, type CodeScope } from '../codes/verification-codes.service.ts';
import { RateLimitsService } from '../rate-limits.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

function getEmailKey(email: string): IdentityKey {
  return { method: 'email', subject: email };
}

function getResetScope(email: string): CodeScope {
  return { purpose: 'password-reset', recipient: email };
}

@Injectable()
export class EmailAuthService {
  constructor(
    private readonly database: Database,
    private readonly identities: IdentitiesService,
    private readonly sessions: SessionsService,
    private readonly codes: VerificationCodesService,
    private readonly rateLimits: RateLimitsService,
    @Inject(Mailer) private readonly mailer: Mailer | null,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async registerAccount({ email, password, language }: RegisterInput): Promise<AuthResult> {
    const key = getEmailKey(email);
    const passwordHash = await hashPassword(password);
    return this.database.runTransaction(async (transaction) => {
      if (await this.identities.lockIdentity(transaction, key)) throw new ApiError('EMAIL_TAKEN');
      const userId = await this.identities.createAccount(
        transaction,
        { ...key, passwordHash },
        { email, language },
      );
      return this.sessions.startSession(transaction, userId);
    });
  }

  async signIn({ email, password }: LoginInput): Promise<AuthResult> {
    const key = getEmailKey(email);
    await this.rateLimits.consumeAttempt('passwordAttempts', email);
    const passwordHash = (await this.identities.findIdentity(this.database, key))?.passwordHash;
    if (!(await verifyPassword(password, passwordHash))) throw new ApiError('INVALID_CREDENTIALS');
    await this.rateLimits.resetAttempts('passwordAttempts', email);
    return this.database.runTransaction(async (transaction) => {
      const identity = await this.identities.lockAccount(transaction, key);
      // A password reset may have committed while the hash was being verified.
      if (!identity || identity.passwordHash !== passwordHash) {
        throw new ApiError('INVALID_CREDENTIALS');
      }
      return this.sessions.startSession(transaction, identity.userId);
    });
  }

  /** Does the same work for an unknown email, and never waits for the mail server. */
  async sendResetCode(email: string): Promise<void> {
    if (!this.mailer) {
      throw new ApiError('FORBIDDEN', { message: 'Password reset is not configured' });
    }
    const code = await this.codes.createCode(getResetScope(email));
    const language = await this.identities.findLanguage(this.database, getEmailKey(email));
    if (!language) return;
    const { resetSubject, formatResetEmail } = CODE_MESSAGES[language];
    this.mailer
      .sendEmail({ to: email, subject: resetSubject, text: formatResetEmail(code) })
      .catch((error: unknown) => this.logger.error({ err: error }, 'Sending an email failed'));
  }

  async resetPassword({ email, code, password }: PasswordResetConfirmInput): Promise<AuthResult> {
    const key = getEmailKey(email);
    const passwordHash = await hashPassword(password);
    const result = await this.codes.redeemCode(getResetScope(email), code, async (transaction) => {
      const identity = await this.identities.lockAccount(transaction, key);
      if (!identity) throw new ApiError('INVALID_CODE');
      await this.identities.setPasswordHash(transaction, key, passwordHash);
      await this.sessions.endAllSessions(transaction, identity.userId);
      return this.sessions.startSession(transaction, identity.userId);
    });
    await this.rateLimits.resetAttempts('passwordAttempts', email);
    return result;
  }
}
