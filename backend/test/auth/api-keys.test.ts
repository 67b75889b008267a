import { operatorActionSchema } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createCustomer,
  createKeyClient,
  createOperator,
  createProvider,
  createTokenClient,
} from '../support/actors.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test('admits each role to its own routes only', async () => {
  const clients = [
    await createCustomer(server),
    await createProvider(server, { type: 'driver' }),
    await createOperator(server),
    server.anonymous,
    createKeyClient(server, 'wantaem_unknown'),
  ];
  const getStatuses = (path: string) =>
    Promise.all(clients.map(async (client) => (await client.request('GET', path)).status));
  expect(await getStatuses('/me')).toEqual([200, 403, 403, 401, 401]);
  expect(await getStatuses('/provider/me')).toEqual([403, 200, 403, 401, 401]);
  expect(await getStatuses('/operator/users')).toEqual([403, 403, 200, 401, 401]);
  expect(await getStatuses('/config')).toEqual([200, 200, 200, 200, 200]);
});

test('refuses a cached credential in the header of the other type', async () => {
  const [customer, operator] = [await createCustomer(server), await createOperator(server)];
  await Promise.all([customer.get('/me'), operator.get('/operator/users')]);
  await expect(createKeyClient(server, customer.accessToken).get('/me')).rejects.toMatchObject({
    statusCode: 401,
  });
  await expect(
    createTokenClient(server, operator.apiKey).get('/operator/users'),
  ).rejects.toMatchObject({ statusCode: 401 });
});

test('shows a provider key once, stores its hash, and revokes it at once', async () => {
  const operator = await createOperator(server);
  const driver = await createProvider(server, { type: 'driver' });
  const { id, apiKey } = await operator.post(`/operator/providers/${driver.id}/api-keys`);
  const client = createKeyClient(server, apiKey);
  expect(await client.get('/provider/me')).toMatchObject({ id: driver.id });
  const storedText = JSON.stringify([
    await server.queryRows('TABLE api_keys'),
    await server.queryRows('TABLE operator_actions'),
    server.logLines,
  ]);
  expect(storedText).not.toContain(apiKey);

  await operator.delete(`/operator/api-keys/${id}`);
  await expect(client.get('/provider/me')).rejects.toMatchObject({ statusCode: 401 });
  expect(await driver.get('/provider/me')).toMatchObject({ id: driver.id });
  await operator.delete(`/operator/api-keys/${id}`);
  expect((await operator.get('/operator/api-keys')).items[0]).toEqual({
    id,
    name: 'Test driver',
    providerId: driver.id,
    createdAt: expect.any(String),
    revokedAt: expect.any(String),
  });
});

test('records each operator action with its key, outcome and entity', async () => {
  const [first, second] = [await createOperator(server), await createOperator(server)];
  const provider = await first.post('/operator/providers', { type: 'driver', name: 'Tom' });
  await first.get('/operator/providers');
  const unknownKeyPath = `/operator/api-keys/${randomUUID()}`;
  await expect(second.delete(unknownKeyPath)).rejects.toMatchObject({ statusCode: 404 });

  const { items } = await first.get('/operator/actions?limit=2');
  expect(operatorActionSchema.strict().array().parse(items)).toMatchObject([
    { apiKeyId: second.id, method: 'DELETE', path: unknownKeyPath, outcome: 'failed' },
    {
      apiKeyId: first.id,
      path: '/operator/providers',
      outcome: 'succeeded',
      resultId: provider.id,
    },
  ]);
});
