import { Inbox, openHttpServer } from '@wantaem/dev';
import type { PaymentMethod } from '@wantaem/domain';
import { Accounts, type Account } from '../stand-in/account.ts';
import { FakeEmitter } from '../stand-in/fake-emitter.ts';
import { placeOrder } from '../stand-in/orders.ts';
import { createApi } from '../stand-in/routes.ts';
import { AIRPORT, MARKET } from '../stand-in/sample-data.ts';
import { createBrowserTest } from './browser-test.ts';
import { serveApp } from './serve-app.ts';

export { expect } from 'vitest';

async function startStandInServer() {
  const accounts = new Accounts();
  const inbox = new Inbox();
  const api = await openHttpServer();
  api.server.on('request', createApi(accounts, inbox));
  const emitter = new FakeEmitter(api.server, accounts);
  const gateway = await serveApp(api.url, inbox.router);
  return {
    accounts,
    inbox,
    emitter,
    appUrl: gateway.url,
    close: async () => {
      emitter.disconnectSockets();
      gateway.close();
      api.close();
    },
  };
}

export const test = createBrowserTest(startStandInServer);

/** Places a standard ride of 1,020 VUV. */
export function placeRide(account: Account, paymentMethod: PaymentMethod = 'cash') {
  return placeOrder(account, {
    service: 'taxi',
    rideClass: 'standard',
    pickup: { ...MARKET, text: MARKET.name },
    dropoff: { ...AIRPORT, text: AIRPORT.name },
    paymentMethod,
    expectedTotal: 1020,
  });
}
