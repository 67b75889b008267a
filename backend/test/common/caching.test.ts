import { expect, it } from 'vitest';
import { createCustomer } from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

it.each(['/me', '/orders', '/addresses', '/wallet', '/tickets', '/places?q=market'])(
  'keeps %s out of HTTP caches',
  async (path) => {
    const customer = await createCustomer(server);
    const { status, headers } = await customer.request('GET', path);
    expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
  },
);

it.each(['/products', '/services'])('revalidates %s by ETag', async (path) => {
  const customer = await createCustomer(server);
  const { headers } = await customer.request('GET', path);
  expect(headers.get('Cache-Control')).toBe('private, no-cache');

  const { status } = await customer.request('GET', path, undefined, {
    'If-None-Match': headers.get('ETag'),
    // Otherwise fetch adds no-cache to a conditional request, which forces a full response.
    'Cache-Control': 'max-age=0',
  });
  expect(status).toBe(304);
});
