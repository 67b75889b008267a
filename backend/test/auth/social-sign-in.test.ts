import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createJwksTokenVerifier } from '../../src/auth/adapters/jwks-token-verifier.ts';
import type { SocialTokenVerifier } from '../../src/index.ts';
import { startHttpServer } from '../support/instances.ts';
import { registerByEmail } from '../support/sign-in.ts';
import { useTestServer } from '../support/test-server.ts';

const NONCE = 'request-nonce';
const SETTINGS = { GOOGLE_CLIENT_IDS: ['android-client', 'ios-client'], FACEBOOK_APP_ID: '4711' };
const ISSUERS = {
  google: {
    ...(await generateKeyPair('RS256')),
    iss: 'https://accounts.google.com',
    aud: 'ios-client',
  },
  facebook: { ...(await generateKeyPair('RS256')), iss: 'https://www.facebook.com', aud: '4711' },
};
type Provider = keyof typeof ISSUERS;

let verifier: SocialTokenVerifier;
let jwksUrls: Record<Provider, string>;
let isKeyServerAvailable: boolean;
const server = useTestServer({
  adapters: { socialTokenVerifier: { verifyToken: (input) => verifier.verifyToken(input) } },
});

async function startKeyServer(provider: Provider) {
  const keys = [{ ...(await exportJWK(ISSUERS[provider].publicKey)), kid: 'key-1', alg: 'RS256' }];
  return startHttpServer((_, response) =>
    response.writeHead(isKeyServerAvailable ? 200 : 503).end(JSON.stringify({ keys })),
  );
}

beforeEach(async () => {
  isKeyServerAvailable = true;
  jwksUrls = { google: await startKeyServer('google'), facebook: await startKeyServer('facebook') };
  verifier = createJwksTokenVerifier(SETTINGS, jwksUrls);
});

function createClaims(provider: Provider, overrides: JWTPayload = {}) {
  const { iss, aud } = ISSUERS[provider];
  return { iss, aud, sub: randomUUID(), nonce: NONCE, exp: Date.now() / 1000 + 3600, ...overrides };
}

function signToken(signer: Provider, claims: JWTPayload, kid = 'key-1') {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(ISSUERS[signer].privateKey);
}

async function sendToken(provider: Provider, idToken: string, input: object = { nonce: NONCE }) {
  return (await server.anonymous.post('/auth/social', { provider, idToken, ...input })).user;
}

async function signIn(provider: Provider, overrides?: JWTPayload, input?: object) {
  return sendToken(provider, await signToken(provider, createClaims(provider, overrides)), input);
}

function expectRefusal(result: Promise<unknown>) {
  return expect(result).rejects.toMatchObject({ statusCode: 401, code: 'INVALID_SOCIAL_TOKEN' });
}

test.each(['google', 'facebook'] as const)(
  'creates one %s account from concurrent sign-ins',
  async (provider) => {
    const claims = { sub: randomUUID(), name: 'Mere Kalo', email: 'Mere@Example.com' };
    const [first, second] = await Promise.all([signIn(provider, claims), signIn(provider, claims)]);
    expect(first).toMatchObject({ name: '', email: 'mere@example.com', id: second.id });
  },
);

test.each([
  ['issuer', { iss: 'https://issuer.example' }],
  ['audience', { aud: 'another-app' }],
  ['expiry', { exp: Date.now() / 1000 - 60 }],
  ['missing expiry', { exp: undefined }],
  ['nonce', { nonce: 'another-nonce' }],
  ['missing nonce', { nonce: undefined }],
  ['missing subject', { sub: undefined }],
])('refuses a token because of its %s', async (_, overrides) => {
  await expectRefusal(signIn('google', overrides));
  await expectRefusal(signIn('facebook', overrides));
});

test("refuses a token without the provider's signature", async () => {
  const claims = createClaims('google');
  await expectRefusal(sendToken('google', await signToken('facebook', claims)));
  await expectRefusal(sendToken('google', await signToken('google', claims, 'unknown-key')));
  await expectRefusal(sendToken('google', new UnsecuredJWT(claims).encode()));
  await expectRefusal(sendToken('google', 'not-a-jwt'));
});

test('requires a nonce for Facebook, and for Google only if the token has one', async () => {
  await expectRefusal(signIn('facebook', { nonce: undefined }, {}));
  await expectRefusal(signIn('google', {}, {}));
  expect(
    await signIn('google', { iss: 'accounts.google.com', nonce: undefined }, {}),
  ).toMatchObject({ name: '' });
});

test('never merges accounts whose email or subject matches', async () => {
  const { id, email } = await registerByEmail(server);
  const claims = { sub: randomUUID(), email };
  const [google, facebook] = [await signIn('google', claims), await signIn('facebook', claims)];
  expect(new Set([id, google.id, facebook.id]).size).toBe(3);
});

test('omits an unverified email', async () => {
  const claims = { email: 'mere@example.com', email_verified: false };
  expect(await signIn('google', claims)).toMatchObject({ email: null });
});

test('returns 503 while the key server is unavailable', async () => {
  isKeyServerAvailable = false;
  await expect(signIn('google')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  isKeyServerAvailable = true;
  expect(await signIn('google')).toMatchObject({ walletBalance: 0 });
});

test('refuses a provider that is not configured', async () => {
  verifier = createJwksTokenVerifier({ GOOGLE_CLIENT_IDS: [] }, jwksUrls);
  await expectRefusal(signIn('google'));
  await expectRefusal(signIn('facebook'));
});
