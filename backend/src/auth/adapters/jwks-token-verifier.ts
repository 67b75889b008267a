import type { SocialProvider } from '@wantaem/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { ApiError } from '../../common/api-error.ts';
import type { Config } from '../../config/config.ts';
import type { SocialTokenVerifier } from '../auth-adapters.ts';

const JWKS_URLS: Record<SocialProvider, string> = {
  google: 'https://www.googleapis.com/oauth2/v3/certs',
  facebook: 'https://www.facebook.com/.well-known/oauth/openid/jwks/',
};

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string().optional(),
  email: z.string().nullable().catch(null),
  email_verified: z.boolean().catch(true),
});

/** Tells a key server's outage, which is worth a retry, from a token that names no valid key. */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return (header, token) =>
    resolveKey(header, token).catch((cause: unknown) => {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenError ? cause : new ApiError('SERVICE_UNAVAILABLE', { cause });
    });
}

export function createJwksTokenVerifier(
  { GOOGLE_CLIENT_IDS, FACEBOOK_APP_ID }: Pick<Config, 'GOOGLE_CLIENT_IDS' | 'FACEBOOK_APP_ID'>,
  jwksUrls = JWKS_URLS,
): SocialTokenVerifier {
  const providers = {
    google: {
      resolveKey: createKeyResolver(jwksUrls.google),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: GOOGLE_CLIENT_IDS,
      isNonceRequired: false,
    },
    facebook: {
      resolveKey: createKeyResolver(jwksUrls.facebook),
      issuer: ['https://www.facebook.com'],
      audience: FACEBOOK_APP_ID ? [FACEBOOK_APP_ID] : [],
      isNonceRequired: true,
    },
  };
  return {
    async verifyToken({ provider, idToken, nonce }) {
      const { resolveKey, issuer, audience, isNonceRequired } = providers[provider];
      if (audience.length === 0) {
        const message = `Sign-in is not configured: provider=${provider}`;
        throw new ApiError('INVALID_SOCIAL_TOKEN', { message });
      }
      const { payload } = await jwtVerify(idToken, resolveKey, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: isNonceRequired ? ['exp', 'nonce'] : ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((cause: unknown) => {
        throw cause instanceof ApiError ? cause : new ApiError('INVALID_SOCIAL_TOKEN');
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (!claims || claims.nonce !== nonce) throw new ApiError('INVALID_SOCIAL_TOKEN');
      const email = claims.email_verified ? claims.email : null;
      return { subject: claims.sub, email };
    },
  };
}
