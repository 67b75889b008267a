import { authResultSchema, MINUTE_MS } from '@wantaem/domain';
import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import {
  createPhoneNumber,
  createWrongCode,
  readLatestCode,
  requestSignInCode,
  signInByPhone,
} from '../support/sign-in.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const INVALID_CODE = { statusCode: 401, code: 'INVALID_CODE' };

function verifyCode(phone: string, code: string) {
  return server.anonymous.post('/auth/phone/verify', { phone, code });
}

test('creates an account with no name, an empty wallet and the requested language', async () => {
  const phone = createPhoneNumber();
  await server.anonymous.post('/auth/phone/start', { phone, language: 'fr' });
  expect(server.smsMessages.at(-1)?.text).toContain('est votre code Wantaem');
  const code = readLatestCode(server.smsMessages, phone);
  const result = await server.anonymous.post('/auth/phone/verify', { phone, code, language: 'fr' });
  expect(authResultSchema.parse(result)).toEqual(result);
  expect(result.user).toMatchObject({
    name: '',
    phone,
    isPhoneVerified: true,
    language: 'fr',
    walletBalance: 0,
  });
});

test('signs in to one account however the number is typed', async () => {
  const userIds = new Set();
  for (const phone of ['555 0100', '+678 555-0100', '00678 5550100', '6785550100']) {
    await server.anonymous.post('/auth/phone/start', { phone });
    const { user } = await verifyCode(phone, readLatestCode(server.smsMessages, '+6785550100'));
    expect(user.phone).toBe('+6785550100');
    userIds.add(user.id);
  }
  expect(userIds.size).toBe(1);
});

test('stores neither the code nor the number', async () => {
  const phone = createPhoneNumber();
  const code = await requestSignInCode(server, phone);
  const rows = await server.queryRows(
    'SELECT scope_hash || code_hash FROM verification_codes UNION SELECT key FROM rate_limits',
  );
  expect(rows.length).toBeGreaterThan(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(4)}`));
});

test('accepts a code once, also from concurrent requests', async () => {
  const phone = createPhoneNumber();
  const code = await requestSignInCode(server, phone);
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(phone, code)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  await expect(verifyCode(phone, code)).rejects.toMatchObject(INVALID_CODE);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i concurrent wrong attempts the right code returns %i', async (attemptCount, status) => {
  const phone = createPhoneNumber();
  const code = await requestSignInCode(server, phone);
  await Promise.all(
    Array.from({ length: attemptCount }, () =>
      expect(verifyCode(phone, createWrongCode(code))).rejects.toMatchObject(INVALID_CODE),
    ),
  );
  expect(
    await server.anonymous.request('POST', '/auth/phone/verify', { phone, code }),
  ).toMatchObject({ status });
});

test.each([
  [9, 200],
  [10, 401],
])('after %i minutes the right code returns %i', async (minutes, status) => {
  const phone = createPhoneNumber();
  const code = await requestSignInCode(server, phone);
  server.clock.advanceTime(minutes * MINUTE_MS);
  expect(
    await server.anonymous.request('POST', '/auth/phone/verify', { phone, code }),
  ).toMatchObject({ status });
});

test("refuses another number's code", async () => {
  const code = await requestSignInCode(server, createPhoneNumber());
  await expect(verifyCode(createPhoneNumber(), code)).rejects.toMatchObject(INVALID_CODE);
});

test.each([
  ['22123', 'PHONE_NOT_MOBILE'],
  ['+49 1512 3456789', 'SMS_COUNTRY_UNSUPPORTED'],
  ['+1 876 210 1234', 'SMS_COUNTRY_UNSUPPORTED'],
  ['555', 'VALIDATION_FAILED'],
])('sends no SMS to %s and returns %s', async (phone, code) => {
  const messageCount = server.smsMessages.length;
  await expect(server.anonymous.post('/auth/phone/start', { phone })).rejects.toMatchObject({
    statusCode: 400,
    code,
  });
  expect(server.smsMessages).toHaveLength(messageCount);
});

test.each(['+61412345678', '+12015550123', '+687751234'])(
  'signs in the visitor %s',
  async (phone) => {
    const customer = await signInByPhone(server, phone);
    expect(await customer.get('/me')).toMatchObject({ phone });
  },
);

test('does not sign in to an account that has the number as a contact number only', async () => {
  const phone = createPhoneNumber();
  const contact = await createCustomer(server, { phone });
  expect((await signInByPhone(server, phone)).id).not.toBe(contact.id);
  expect(await contact.get('/me')).toMatchObject({ phone, isPhoneVerified: false });
});
