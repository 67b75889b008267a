import { ApiError, type SocialTokenVerifier } from '@wantaem/backend';
import { socialProviderSchema } from '@wantaem/domain';
import express, { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import { DEV_PATHS } from '../protocol.ts';

const identitySchema = z.object({ subject: z.string(), email: z.string() });
const tokenRequestSchema = identitySchema.extend({ provider: socialProviderSchema });

/** Stands in for Google and Facebook: issues an ID token for any identity, and accepts its own. */
export function createIdentityProvider(): { router: Router; verifier: SocialTokenVerifier } {
  const key = randomBytes(32);

  const router = Router().post(
    DEV_PATHS.identityTokens,
    express.json(),
    async (request, response) => {
      const { provider, ...identity } = tokenRequestSchema.parse(request.body);
      const token = new SignJWT(identity)
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(provider)
        .setExpirationTime('5m');
      response.type('text').send(await token.sign(key));
    },
  );

  const verifier: SocialTokenVerifier = {
    verifyToken: async ({ provider, idToken }) => {
      const { payload } = await jwtVerify(idToken, key, { issuer: provider }).catch(() => {
        throw new ApiError('INVALID_SOCIAL_TOKEN');
      });
      return identitySchema.parse(payload);
    },
  };

  return { router, verifier };
}
