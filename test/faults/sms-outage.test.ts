import type { RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createApiClient } from '../../backend/test/support/api-client.ts';
import { startHttpServer } from '../../backend/test/support/instances.ts';
import { advanceOrder, placeOrder } from '../../backend/test/support/orders.ts';
import { createPhoneNumber, signInByPhone } from '../../backend/test/support/sign-in.ts';
import { registerFundedCustomer, registerProvider } from './support/actors.ts';
import { startCluster } from './support/cluster.ts';
import { expectInvariants } from './support/invariants.ts';

/** More than the pool has connections, so a request that held one would block the ride. */
const SMS_COUNT = 12;

const FAILURES: Record<string, RequestListener> = {
  'never responds': () => undefined,
  'resets the connection': (request) => request.socket.destroy(),
  'responds with 500': (_request, response) => response.writeHead(500).end(),
};

test.for(Object.keys(FAILURES))(
  'returns SMS_UNAVAILABLE and keeps taking orders while the SMS gateway %s',
  async (failure) => {
    let handleRequest = FAILURES[failure];
    const cluster = await startCluster(1, {
      SMS_GATEWAY_URL: await startHttpServer((request, response) =>
        handleRequest(request, response),
      ),
      // The sign-in after the outage fails if an unsent message counts towards this limit.
      SMS_DAILY_LIMIT: String(SMS_COUNT),
    });
    const [{ url }] = cluster.instances;
    const anonymous = createApiClient(url);
    const customer = await registerFundedCustomer(cluster);
    const driver = await registerProvider(cluster, 'driver');

    const phones = Array.from({ length: SMS_COUNT }, createPhoneNumber);
    const outcomes = phones.map((phone) =>
      anonymous.request('POST', '/auth/phone/start', { phone }),
    );
    const ride = await advanceOrder(driver, await placeOrder(customer), 'completed');
    for (const { body } of await Promise.all(outcomes)) {
      expect(body).toMatchObject({ statusCode: 503, code: 'SMS_UNAVAILABLE' });
    }

    const smsMessages: unknown[] = [];
    handleRequest = async (request, response) => {
      smsMessages.push(await json(request));
      response.end();
    };
    const newCustomer = await signInByPhone({ url, anonymous, smsMessages }, phones[0]);
    expect(await newCustomer.get('/me')).toMatchObject({ phone: phones[0] });
    await expectInvariants(cluster, [ride]);
  },
);
