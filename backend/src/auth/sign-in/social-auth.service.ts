import { Injectable } from '@nestjs/common';
import { emailSchema, type AuthResult, type SocialSignInInput } from '@wantaem/domain';
import { Database } from '../../database/database.ts';
import { IdentitiesService } from '../../users/identities.service.ts';
import { SocialTokenVerifier } from '../auth-adapters.ts';
import { SessionsService } from '../sessions/sessions.service.ts';

@Injectable()
export class SocialAuthService {
  constructor(
    private readonly database: Database,
    private readonly verifier: SocialTokenVerifier,
    private readonly identities: IdentitiesService,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(input: SocialSignInInput): Promise<AuthResult> {
    const { subject, email } = await this.verifier.verifyToken(input);
    // The name stays empty, which sends a new user to Profile setup. An invalid email is omitted.
    const profile = {
      email: emailSchema.safeParse(email).data,
      language: input.language,
    };
    return this.database.runTransaction(async (transaction) => {
      const key = { method: input.provider, subject };
      const userId = await this.identities.findOrCreateAccount(transaction, key, profile);
      return this.sessions.startSession(transaction, userId);
    });
  }
}
