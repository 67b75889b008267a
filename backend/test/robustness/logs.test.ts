import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { RevocationsService } from '../../src/auth/credentials/revocations.service.ts';
import { TEST_ENVIRONMENT } from '../support/test-server.ts';
import { sendRequest, useSampleRequests } from './support/requests.ts';
import { selectRoutes } from './support/routes.ts';

const { server, createRequest } = useSampleRequests();

const SECRET_FIELDS = [
  'accessToken',
  'refreshToken',
  'idToken',
  'apiKey',
  'password',
  'code',
  'email',
  'phone',
];

/** These routes read configuration or the road graph in memory. */
const IN_MEMORY_PATH = /^\/(health|config|route)$/;

function listTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return Object.values(value ?? {}).flatMap(listTexts);
}

function runWithoutDatabase(sendSample: () => Promise<unknown>) {
  // Otherwise the guard would refuse the request before the route's own queries fail.
  vi.spyOn(server.app.get(RevocationsService), 'isStale').mockReturnValue(false);
  vi.spyOn(pg.Pool.prototype, 'connect').mockImplementation((callback) => {
    const error = new Error('Connection terminated unexpectedly');
    return callback ? callback(error) : Promise.reject(error);
  });
  return sendSample().finally(() => vi.restoreAllMocks());
}

test.each(selectRoutes())(
  '%s returns 503 without the database, and never logs a secret',
  async (_name, route) => {
    const requestId = randomUUID();
    const request = { ...(await createRequest(route)), headers: { 'X-Request-Id': requestId } };
    // This caches the client's credential.
    await request.client.request('GET', '/route');

    const failure = await runWithoutDatabase(() => sendRequest(route, request));
    const success = await sendRequest(route, request);
    expect([failure.status, success.status]).toEqual([
      IN_MEMORY_PATH.test(route.path) ? 200 : 503,
      route.successStatus,
    ]);

    const readEntries = () => server.logLines.map((line) => JSON.parse(line));
    await expect
      .poll(readEntries)
      .toContainEqual(expect.objectContaining({ requestId, statusCode: success.status }));
    // A number or an id may hold the six digits of a code by chance.
    const logText = listTexts(readEntries())
      .join('\n')
      .replace(/[\da-f]{8}-[\da-f-]{27}/g, '');
    server.logLines.length = 0;
    const secrets = [request.client, request.body, success.body].flatMap((source) =>
      SECRET_FIELDS.flatMap((field) =>
        route.path.includes(`{${field}}`) ? [] : (source?.[field] ?? []),
      ),
    );
    expect(
      [...secrets, TEST_ENVIRONMENT.JWT_SECRET, server.databaseUrl].filter((secret) =>
        logText.includes(secret),
      ),
    ).toEqual([]);
  },
);
