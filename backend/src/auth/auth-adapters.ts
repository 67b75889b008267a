import type { SocialSignInInput } from '@wantaem/domain';

export abstract class SmsGateway {
  abstract sendSms(message: { to: string; text: string }): Promise<void>;
}

export abstract class Mailer {
  abstract sendEmail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SocialIdentity {
  subject: string;
  email: string | null;
}

export abstract class SocialTokenVerifier {
  /** Throws INVALID_SOCIAL_TOKEN unless the provider issued the token for this app. */
  abstract verifyToken(input: SocialSignInInput): Promise<SocialIdentity>;
}
