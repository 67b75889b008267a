import { randomUUID } from 'node:crypto';
import { createCustomer, type Customer } from '../../support/actors.ts';
import { createMerchant } from '../../support/catalog.ts';
import { useAuditingOperator } from '../../support/payments.ts';
import { createPhotoForm } from '../../support/photos.ts';
import { useTestServer } from '../../support/test-server.ts';
import { ACCOUNT_SAMPLES } from '../samples/account-samples.ts';
import { CUSTOMER_SAMPLES } from '../samples/customer-samples.ts';
import { OPERATOR_SAMPLES } from '../samples/operator-samples.ts';
import { PROVIDER_SAMPLES } from '../samples/provider-samples.ts';
import type { SampleRequest, Samples } from '../samples/sample-types.ts';
import type { Route } from './routes.ts';

const SAMPLES: Samples = {
  ...ACCOUNT_SAMPLES,
  ...CUSTOMER_SAMPLES,
  ...PROVIDER_SAMPLES,
  ...OPERATOR_SAMPLES,
};

export function sendRequest(route: Route, { client, id, query, body, headers }: SampleRequest) {
  const path = route.path.replace(/\{\w+\}/, () => encodeURIComponent(String(id).toWellFormed()));
  const queryEntries = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, item]),
  );
  return client.request(route.method, `${path}?${new URLSearchParams(queryEntries)}`, body, {
    'Idempotency-Key': randomUUID(),
    ...headers,
  });
}

/** Gives the enclosing file a server, and valid requests for each route of it. */
export function useSampleRequests() {
  const server = useTestServer({
    environment: {
      // A route that asks for a second connection while it holds one fails with this pool size.
      DATABASE_POOL_SIZE: '1',
      CUSTOMER_REQUESTS_PER_MINUTE: '100000',
      IP_SIGN_UPS_PER_MINUTE: '100000',
      LOG_LEVEL: 'trace',
    },
    adapters: {
      socialTokenVerifier: { verifyToken: async () => ({ subject: '1', name: null, email: null }) },
    },
  });
  const operator = useAuditingOperator(server);

  function selectClient({ roles: [role] }: Route, customer: Customer) {
    if (role === 'provider') return createMerchant(server);
    return { customer, operator }[role] ?? server.anonymous;
  }

  /** Each factory creates a request with new entities. A route without input needs no sample. */
  function listFactories(route: Route) {
    return [SAMPLES[route.name] ?? (() => ({}))].flat().map((createSample) => async () => {
      const customer = await createCustomer(server);
      const sample = await createSample({ server, operator, customer });
      return {
        ...sample,
        client: sample.client ?? (await selectClient(route, customer)),
        body: route.isUpload ? await createPhotoForm() : sample.body,
      };
    });
  }

  return {
    server,
    operator,
    listFactories,
    createRequest: (route: Route) => listFactories(route)[0](),
  };
}
