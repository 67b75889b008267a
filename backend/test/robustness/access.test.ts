import { providerTypeSchema } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  createCustomer,
  createKeyClient,
  createProvider,
  createTokenClient,
} from '../support/actors.ts';
import { LUGANVILLE } from '../support/test-map.ts';
import { sendRequest, useSampleRequests } from './support/requests.ts';
import { ROUTES, selectRoutes, type Route } from './support/routes.ts';

const { server, operator, createRequest } = useSampleRequests();

/** The first match applies. */
const ROLES_BY_PATH = [
  [/^\/(auth|config|health|images)\b/, []],
  [/^\/operator\//, ['operator']],
  [/^\/provider\//, ['provider']],
  [/^\/(places|route)\b/, ['customer', 'provider', 'operator']],
  [/^\/photos\//, ['customer', 'operator']],
  [/^/, ['customer']],
];

/** Every customer may read the catalogue, and has a namespace of idempotency keys. */
const UNOWNED_ID_PATH = /^\/(restaurants|products|services|idempotency-keys)\//;

function takesOwnedId({ roles: [role], path, bodySchema }: Route) {
  const hasId =
    path.includes('{') ||
    Object.values(bodySchema?.properties ?? {}).some(({ format }) => format === 'uuid');
  return hasId && ['customer', 'provider'].includes(role) && !UNOWNED_ID_PATH.test(path);
}

/** These own nothing. */
const clientsByRole = { operator: [operator], customer: [], provider: [] };

beforeAll(async () => {
  clientsByRole.customer.push(await createCustomer(server));
  // A nearby driver is offered the order, and so gets 409 when another driver has taken it.
  const { lat, lng } = LUGANVILLE;
  for (const type of providerTypeSchema.options) {
    clientsByRole.provider.push(await createProvider(server, { type, lat, lng }));
  }
});

test('each route allows the roles that its path implies', () => {
  for (const { name, path, roles } of ROUTES) {
    expect.soft(roles, name).toEqual(ROLES_BY_PATH.find(([pattern]) => pattern.test(path))[1]);
  }
});

test.each(selectRoutes(({ roles }) => roles.length))(
  '%s returns 401 without valid credentials and 403 to other roles',
  async (_name, route) => {
    const unauthenticatedClients = [
      server.anonymous,
      createTokenClient(server, operator.apiKey),
      createTokenClient(server, clientsByRole.customer[0].refreshToken),
      createKeyClient(server, clientsByRole.customer[0].accessToken),
    ];
    const getStatus = async (client) =>
      (await sendRequest(route, { client, id: randomUUID() })).status;
    for (const client of unauthenticatedClients) expect(await getStatus(client)).toBe(401);
    for (const [role, [client]] of Object.entries(clientsByRole)) {
      if (!route.roles.includes(role)) expect(await getStatus(client), role).toBe(403);
    }
  },
);

test.each(selectRoutes(takesOwnedId))(
  "%s returns 404 for another owner's id",
  async (_name, route) => {
    const request = await createRequest(route);
    for (const client of clientsByRole[route.roles[0]]) {
      expect((await sendRequest(route, { ...request, client })).body).toMatchObject({
        statusCode: 404,
        code: 'NOT_FOUND',
      });
    }
    expect((await sendRequest(route, request)).status).toBe(route.successStatus);
  },
);

test.each(selectRoutes(({ path }) => path.startsWith('/idempotency-keys')))(
  "%s neither reveals nor voids another customer's key",
  async (_name, route) => {
    const request = await createRequest(route);
    const { body } = await sendRequest(route, { ...request, client: clientsByRole.customer[0] });
    expect(body).toEqual({ result: null });
    expect((await sendRequest(route, request)).body.result).toMatchObject({ status: 'pending' });
  },
);
