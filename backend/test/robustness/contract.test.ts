import { beforeAll, describe, expect, test } from 'vitest';
import { createCustomerHistory } from '../account-deletion/customer-history.ts';
import { createCustomer, createKeyClient } from '../support/actors.ts';
import { createMerchant } from '../support/catalog.ts';
import { createCoupon } from '../support/payments.ts';
import { sendRequest, useSampleRequests } from './support/requests.ts';
import { createResponseCheck } from './support/responses.ts';
import { listParameters, ROUTES, selectRoutes } from './support/routes.ts';

const { server, operator, listFactories, createRequest } = useSampleRequests();

test('the OpenAPI document lists every route that Express serves', () => {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  const routeNames = stack
    .flatMap(({ route }) => (route && !/^\/(docs|openapi)/.test(route.path) ? [route] : []))
    .map(
      ({ methods, path }) =>
        `${Object.keys(methods)[0].toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
    );
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(routeNames.sort());
});

test.each(selectRoutes())(
  '%s accepts a minimal request and responds as documented',
  async (_name, route) => {
    for (const createVariant of listFactories(route)) {
      const response = await sendRequest(route, await createVariant());
      expect(response.status, `Missing or invalid sample: ${response.body.message}`).toBe(
        route.successStatus,
      );
      createResponseCheck(route)(response);
    }
  },
);

test.each(
  selectRoutes(
    ({ method, isUpload, bodySchema }) =>
      method === 'POST' && !isUpload && !bodySchema?.required && !bodySchema?.oneOf,
  ),
)('%s accepts an empty body and an empty object', async (_name, route) => {
  for (const body of [new Blob([], { type: 'application/json' }), {}]) {
    expect(await sendRequest(route, { ...(await createRequest(route)), body })).toMatchObject({
      status: route.successStatus,
    });
  }
});

test.each(selectRoutes((route) => listParameters(route, 'header').length))(
  '%s requires Idempotency-Key, and returns the first result for a repeated one',
  async (_name, route) => {
    const request = await createRequest(route);
    const sendWithKey = (key: string) =>
      sendRequest(route, { ...request, headers: { 'Idempotency-Key': key } });
    for (const key of ['', 'a b', 'é', 'a'.repeat(201)]) {
      expect((await sendWithKey(key)).body).toMatchObject({
        statusCode: 400,
        details: { fields: [{ path: 'Idempotency-Key' }] },
      });
    }
    const [first, second] = await Promise.all([sendWithKey(route.path), sendWithKey(route.path)]);
    expect(first.status).toBe(route.successStatus);
    expect(second.body).toEqual(first.body);
  },
);

describe('lists', () => {
  const listRoutes = selectRoutes(
    ({ path, responseSchema }) => !path.includes('{') && responseSchema?.properties?.nextCursor,
  );
  const owners = { operator: [operator], customer: [], provider: [] };
  let privateIds: string[];

  beforeAll(async () => {
    const { customer } = await createCustomerHistory(server, operator);
    await createCoupon(operator, { isPublic: true });
    owners.customer.push(customer);
    for (const { providerId } of (await customer.get('/orders')).items) {
      if (!providerId) continue;
      const { apiKey } = await operator.post(`/operator/providers/${providerId}/api-keys`);
      owners.provider.push(createKeyClient(server, apiKey));
    }
    const rows = await server.queryRows(`
      SELECT id::text FROM orders UNION SELECT id::text FROM notifications UNION SELECT id::text FROM users
      UNION SELECT id::text FROM bank_transfers UNION SELECT code FROM coupons WHERE NOT is_public`);
    privateIds = rows.map(({ id }) => id);
  });

  test.each(listRoutes)('%s responds as documented when it has items', async (_name, route) => {
    for (const client of owners[route.roles[0]]) {
      createResponseCheck(route)({ status: 200, body: await client.get(route.path) });
    }
  });

  test.each(listRoutes.filter(([, { roles }]) => roles[0] === 'customer'))(
    "%s holds nothing of another customer's",
    async (_name, { path }) => {
      const text = JSON.stringify(await (await createCustomer(server)).get(path));
      expect(privateIds.filter((id) => text.includes(id))).toEqual([]);
    },
  );

  test.each(listRoutes.filter(([, { roles }]) => roles[0] === 'provider'))(
    "%s holds nothing of another provider's",
    async (_name, { path }) => {
      const merchant = await createMerchant(server);
      for (const query of ['', '?state=available']) {
        expect((await merchant.get(path + query)).items).toEqual([]);
      }
    },
  );
});
