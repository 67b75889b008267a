import { expect, test } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('reports liveness and readiness', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ok' });
  expect(await server.anonymous.get('/health/ready')).toEqual({ status: 'ok' });
});

test('logs each request as JSON with its request id and without its query', async () => {
  const { headers } = await server.anonymous.request('GET', '/health?phone=5550100');
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({
        requestId: headers.get('X-Request-Id'),
        path: '/health',
        statusCode: 200,
      }),
    );
  expect(server.logLines.join()).not.toContain('phone=');
});

test('returns the error format for an unknown route', async () => {
  await expect(server.anonymous.get('/unknown')).rejects.toMatchObject({
    statusCode: 404,
    code: 'NOT_FOUND',
  });
});

test('returns 400 for malformed JSON', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{',
  });
  expect(await response.json()).toMatchObject({ statusCode: 400, code: 'VALIDATION_FAILED' });
});

test('returns 413 for a JSON body over 256 KB', async () => {
  await expect(
    server.anonymous.post('/auth/login', { email: 'a'.repeat(256 * 1024) }),
  ).rejects.toMatchObject({ statusCode: 413, code: 'PAYLOAD_TOO_LARGE' });
});

test('serves an OpenAPI document with the response schemas', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  expect(paths['/health'].get.responses[200].content['application/json'].schema).toMatchObject({
    required: ['status'],
  });
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])('for Accept-Encoding "%s", encodes a large body as %s', async (accepted, expected) => {
  const customer = await createCustomer(server);
  const address = { label: '家', text: 'é'.repeat(100), lat: -17.74 };
  for (let index = 0; index < 6; index++) {
    await customer.post('/addresses', { ...address, lng: 168 + index / 10 });
  }
  const response = await fetch(`${server.url}/addresses`, {
    headers: { Authorization: `Bearer ${customer.accessToken}`, 'Accept-Encoding': accepted },
  });
  expect(response.headers.get('Content-Encoding')).toBe(expected);
  expect(response.headers.get('Content-Type')).toBe('application/json; charset=utf-8');
  expect(response.headers.get('Vary')).toBe('Accept-Encoding');
  expect((await response.json()).items).toMatchObject(Array(6).fill(address));
});

test('allows scripts on the documentation page only', async () => {
  const getPolicy = async (path: string) =>
    (await fetch(server.url + path)).headers.get('Content-Security-Policy');
  expect(await getPolicy('/health')).toBe("default-src 'none'");
  expect(await getPolicy('/docs')).toContain("script-src 'self'");
});
