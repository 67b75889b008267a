import { Inbox, openHttpServer } from '@wantaem/dev';
import { Accounts } from '../stand-in/account.ts';
import { FakeEmitter } from '../stand-in/fake-emitter.ts';
import { createApi } from '../stand-in/routes.ts';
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
