import { afterAll, beforeAll, inject } from 'vitest';
import { ApiError, createApp, Database, loadConfig, type Adapters } from '../../src/index.ts';
import { createApiClient } from './api-client.ts';
import { createTemporaryDatabase } from './databases.ts';

export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'a-secret-of-32-characters-or-more',
  SMS_GATEWAY_URL: 'http://127.0.0.1/unused',
  BANK_NAME: 'Test Bank',
  BANK_ACCOUNT_NAME: 'Wantaem Ltd',
  BANK_ACCOUNT_NUMBER: '0000 123 456',
  SUPPORT_PHONE: '+67822000',
  SUPPORT_EMAIL: 'support@wantaem.example',
  DATABASE_POOL_SIZE: '5',
  // Tests advance the clock by days without signing in again.
  ACCESS_TOKEN_TTL_SECONDS: String(10 * 365 * 86_400),
};

interface ServerOptions {
  environment?: Record<string, string>;
  adapters?: Partial<Adapters>;
}

function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
    setTime: (time: Date | string) => void (offsetMs = new Date(time).getTime() - Date.now()),
  };
}

export async function startTestServer(databaseUrl: string, options: ServerOptions = {}) {
  const clock = createAdjustableClock();
  const smsMessages: { to: string; text: string }[] = [];
  const emails: { to: string; subject: string; text: string }[] = [];
  const logLines: string[] = [];
  const app = await createApp(
    loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, ...options.environment }),
    {
      clock,
      smsGateway: { sendSms: async (message) => void smsMessages.push(message) },
      mailer: { sendEmail: async (message) => void emails.push(message) },
      socialTokenVerifier: {
        verifyToken: () => Promise.reject(new ApiError('INVALID_SOCIAL_TOKEN')),
      },
      logDestination: { write: (line) => logLines.push(line) },
      ...options.adapters,
    },
  );
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  return {
    app,
    url,
    databaseUrl,
    clock,
    smsMessages,
    emails,
    logLines,
    anonymous: createApiClient(url),
    queryRows: async (text: string, values?: unknown[]) =>
      (await app.get(Database).pool.query(text, values)).rows,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Gives the enclosing file or suite a server on a database of its own. */
export function useTestServer(options?: ServerOptions) {
  const server = {} as TestServer;
  let database: Awaited<ReturnType<typeof createTemporaryDatabase>>;
  beforeAll(async () => {
    database = await createTemporaryDatabase(inject('templateDatabaseName'));
    Object.assign(server, await startTestServer(database.url, options));
  });
  afterAll(async () => {
    await server.app?.close();
    await database.drop();
  });
  return server;
}
