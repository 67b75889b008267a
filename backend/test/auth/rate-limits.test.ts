import { beforeEach, expect, test } from 'vitest';
import { RateLimitsService } from '../../src/auth/rate-limits.service.ts';
import { createCustomer } from '../support/actors.ts';
import { startInstance } from '../support/instances.ts';
import { createPhoneNumber, registerByEmail, signInByEmail } from '../support/sign-in.ts';
import { useTestServer, type TestServer } from '../support/test-server.ts';

const server = useTestServer();
beforeEach(() => server.queryRows('DELETE FROM rate_limits').then(() => undefined));

async function getSmsStatus(instance: TestServer, phone = createPhoneNumber(), headers = {}) {
  return (await instance.anonymous.request('POST', '/auth/phone/start', { phone }, headers)).status;
}

function countValue(values: number[], expected: number) {
  return values.filter((value) => value === expected).length;
}

test('sends a number 5 codes in all, across concurrent requests to two instances', async () => {
  const [other, phone] = [await startInstance(server.databaseUrl), createPhoneNumber()];
  const statuses = await Promise.all(
    Array.from({ length: 12 }, (_, index) => getSmsStatus(index % 2 ? server : other, phone)),
  );
  expect([countValue(statuses, 204), countValue(statuses, 429)]).toEqual([5, 7]);
  expect(
    [...server.smsMessages, ...other.smsMessages].filter(({ to }) => to === phone),
  ).toHaveLength(5);
  expect(await getSmsStatus(server)).toBe(204);

  const { headers, body } = await server.anonymous.request('POST', '/auth/phone/start', { phone });
  expect(body.details.retryAfterSeconds).toBeGreaterThan(0);
  expect(headers.get('Retry-After')).toBe(String(body.details.retryAfterSeconds));
});

test('allows an email 10 wrong passwords, across concurrent requests to two instances', async () => {
  const other = await startInstance(server.databaseUrl);
  const { email } = await registerByEmail(server);
  const statuses = await Promise.all(
    Array.from({ length: 14 }, (_, index) =>
      signInByEmail(index % 2 ? server : other, email, 'wrong').catch((error) => error.statusCode),
    ),
  );
  expect([countValue(statuses, 401), countValue(statuses, 429)]).toEqual([10, 4]);
});

test('does not count successful sign-ins as wrong passwords', async () => {
  const { id, email } = await registerByEmail(server);
  for (let index = 0; index < 12; index++) expect((await signInByEmail(server, email)).id).toBe(id);
});

test('stops at SMS_DAILY_LIMIT, not counting messages that the gateway refused', async () => {
  const environment = { SMS_DAILY_LIMIT: '2' };
  const smsGateway = { sendSms: () => Promise.reject(new Error('Connection refused')) };
  const failing = await startInstance(server.databaseUrl, {
    environment,
    adapters: { smsGateway },
  });
  const working = await startInstance(server.databaseUrl, { environment });
  const statuses = [];
  for (const instance of [failing, failing, working, working, working]) {
    statuses.push(await getSmsStatus(instance));
  }
  expect(statuses).toEqual([503, 503, 204, 204, 429]);
});

test.each([
  ['1', [204, 429, 204]],
  ['0', [204, 429, 429]],
])('limits sign-ups per client address with TRUST_PROXY=%s', async (TRUST_PROXY, expected) => {
  const instance = await startInstance(server.databaseUrl, {
    environment: { TRUST_PROXY, IP_SIGN_UPS_PER_MINUTE: '1' },
  });
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
    statuses.push(
      await getSmsStatus(instance, createPhoneNumber(), { 'X-Forwarded-For': address }),
    );
  }
  expect(statuses).toEqual(expected);
});

test("refuses a customer's 601st request in a minute, and not another customer's", async () => {
  const [customer, other] = [await createCustomer(server), await createCustomer(server)];
  const rateLimits = server.app.get(RateLimitsService);
  for (let index = 0; index < 599; index++) await rateLimits.consumeRequest(customer.id);
  expect(await customer.get('/me')).toMatchObject({ id: customer.id });
  await expect(customer.get('/me')).rejects.toMatchObject({ statusCode: 429 });
  expect(await other.get('/me')).toMatchObject({ id: other.id });
});
