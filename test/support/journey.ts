import { startBackend } from '@wantaem/dev';
import { inject } from 'vitest';
import { createKeyClient, createOperator } from '../../backend/test/support/actors.ts';
import { createApiClient } from '../../backend/test/support/api-client.ts';
import { createTemporaryDatabase } from '../../backend/test/support/databases.ts';
import { createBrowserTest } from './browser-test.ts';
import { serveApp } from './serve-app.ts';

export { expect } from 'vitest';
export { createCustomer, createProvider } from '../../backend/test/support/actors.ts';
export { advanceOrder, placeOrder } from '../../backend/test/support/orders.ts';
export { createCoupon, creditWallet, recordDeposit } from '../../backend/test/support/payments.ts';
export * from './page-checks.ts';

/** The real backend on a copy of the seeded database. No simulator runs: tests play its roles. */
async function startJourneyServer() {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const { app, apiUrl: url, inbox, standInRouter } = await startBackend(database.url);
  const gateway = await serveApp(url, standInRouter);
  return {
    app,
    url,
    inbox,
    appUrl: gateway.url,
    anonymous: createApiClient(url),
    operator: await createOperator({ app, url }),
    close: async () => {
      gateway.close();
      await app.close();
      await database.drop();
    },
  };
}

type JourneyServer = Awaited<ReturnType<typeof startJourneyServer>>;

export const test = createBrowserTest(startJourneyServer);

/** Returns an API client for an existing provider, such as a seeded restaurant. */
export async function connectProvider(server: JourneyServer, providerId: string) {
  const { apiKey } = await server.operator.post(`/operator/providers/${providerId}/api-keys`);
  return createKeyClient(server, apiKey);
}
