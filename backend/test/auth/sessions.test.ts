import { DAY_MS, MINUTE_MS } from '@wantaem/domain';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { AuthPurgeJob } from '../../src/auth/auth-purge.job.ts';
import { createCustomer, createTokenClient } from '../support/actors.ts';
import {
  createPhoneNumber,
  registerByEmail,
  requestSignInCode,
  signInByEmail,
} from '../support/sign-in.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer({ environment: { ACCESS_TOKEN_TTL_SECONDS: '900' } });
const INVALID_REFRESH_TOKEN = { statusCode: 401, code: 'INVALID_REFRESH_TOKEN' };

function refreshTokens({ refreshToken }: { refreshToken: string }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

async function getProfileStatus({ accessToken }: { accessToken: string }) {
  return (await createTokenClient(server, accessToken).request('GET', '/me')).status;
}

test('refuses a cached access token once it expires, and a refresh replaces it', async () => {
  const customer = await createCustomer(server);
  expect(await getProfileStatus(customer)).toBe(200);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect(await getProfileStatus(customer)).toBe(401);
  const tokens = await refreshTokens(customer);
  expect(tokens.refreshToken).not.toBe(customer.refreshToken);
  expect(await getProfileStatus(tokens)).toBe(200);
});

test('keeps the customer signed in when a refresh response is lost', async () => {
  const customer = await createCustomer(server);
  await refreshTokens(customer);
  server.clock.advanceTime(DAY_MS);
  const tokens = await refreshTokens(await refreshTokens(customer));
  expect(await getProfileStatus(tokens)).toBe(200);
});

test('returns usable tokens to each of five concurrent refreshes', async () => {
  const customer = await createCustomer(server);
  const results = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(customer)));
  for (const tokens of results) {
    expect(await getProfileStatus(await refreshTokens(tokens))).toBe(200);
  }
});

test('ends only that session when a token is reused after its successor', async () => {
  const first = await registerByEmail(server);
  const otherDevice = await signInByEmail(server, first.email);
  const third = await refreshTokens(await refreshTokens(first));
  expect(await getProfileStatus(third)).toBe(200);

  await expect(refreshTokens(first)).rejects.toMatchObject(INVALID_REFRESH_TOKEN);
  expect(await getProfileStatus(third)).toBe(401);
  await expect(refreshTokens(third)).rejects.toMatchObject(INVALID_REFRESH_TOKEN);
  expect(await getProfileStatus(otherDevice)).toBe(200);
});

test('sign-out ends only that session, at once, and can be repeated', async () => {
  const customer = await registerByEmail(server);
  const otherDevice = await signInByEmail(server, customer.email);
  expect(await getProfileStatus(customer)).toBe(200);
  const { refreshToken } = customer;
  await server.anonymous.post('/auth/logout', { refreshToken });
  expect(await getProfileStatus(customer)).toBe(401);
  await expect(refreshTokens(customer)).rejects.toMatchObject(INVALID_REFRESH_TOKEN);
  await server.anonymous.post('/auth/logout', { refreshToken });
  expect(await getProfileStatus(otherDevice)).toBe(200);
});

test('an altered refresh token is refused and does not end the session', async () => {
  const customer = await createCustomer(server);
  const token = customer.refreshToken;
  for (const refreshToken of [
    token.replace('.0.', '.1.'),
    `${token}.`,
    `${token}é`,
    customer.accessToken,
    '..',
  ]) {
    await expect(refreshTokens({ refreshToken })).rejects.toMatchObject(INVALID_REFRESH_TOKEN);
    await server.anonymous.post('/auth/logout', { refreshToken });
  }
  expect(await getProfileStatus(await refreshTokens(customer))).toBe(200);
});

test('refuses an access token that this server did not sign', async () => {
  const customer = await createCustomer(server);
  const claims = decodeJwt(customer.accessToken);
  const foreignToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32, 1));
  for (const accessToken of [
    foreignToken,
    new UnsecuredJWT(claims).encode(),
    customer.refreshToken,
  ]) {
    expect(await getProfileStatus({ accessToken })).toBe(401);
  }
});

test('ends a session after 180 days without a refresh', async () => {
  const [idle, active] = [await createCustomer(server), await createCustomer(server)];
  server.clock.advanceTime(179 * DAY_MS);
  const tokens = await refreshTokens(active);
  server.clock.advanceTime(2 * DAY_MS);
  await expect(refreshTokens(idle)).rejects.toMatchObject(INVALID_REFRESH_TOKEN);
  expect(await getProfileStatus(await refreshTokens(tokens))).toBe(200);
});

test('purges expired codes, sessions, revocations and rate limits, and keeps current rows', async () => {
  const { refreshToken } = await createCustomer(server);
  await server.anonymous.post('/auth/logout', { refreshToken });
  await createCustomer(server);
  await requestSignInCode(server, createPhoneNumber());
  server.clock.advanceTime(181 * DAY_MS);
  await createCustomer(server);
  await requestSignInCode(server, createPhoneNumber());

  await server.app.get(AuthPurgeJob).purgeExpiredRows();
  expect(await server.queryRows('TABLE sessions')).toHaveLength(1);
  expect(await server.queryRows('TABLE verification_codes')).toHaveLength(1);
  expect(await server.queryRows('TABLE revocations')).toEqual([]);
  expect(await server.queryRows('TABLE rate_limits')).toEqual([]);
});
