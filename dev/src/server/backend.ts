import { Clock, createApp, Database, loadConfig, storeMap, type MapData } from '@wantaem/backend';
import { Router } from 'express';
import { createIdentityProvider } from './identity-provider.ts';
import { Inbox } from './inbox.ts';

const DEV_ENVIRONMENT = {
  // Constant, so that a sign-in survives a restart.
  JWT_SECRET: 'development-only-secret-of-32-characters',
  SMS_GATEWAY_URL: 'http://127.0.0.1/unused',
  BANK_NAME: 'Efate Savings Bank',
  BANK_ACCOUNT_NAME: 'Wantaem Ltd',
  BANK_ACCOUNT_NUMBER: '0012 345 678',
  SUPPORT_PHONE: '+67822000',
  SUPPORT_EMAIL: 'help@wantaem.example',
  GOOGLE_CLIENT_IDS: 'stand-in',
  FACEBOOK_APP_ID: 'stand-in',
  DATABASE_POOL_SIZE: '5',
  LOG_LEVEL: 'error',
};

export interface BackendOptions {
  /** Overrides the development settings. */
  environment?: Record<string, string | undefined>;
  clock?: Clock;
  /** Replaces the database's roads and places. */
  mapData?: MapData;
}

export interface DevBackend {
  app: Awaited<ReturnType<typeof createApp>>;
  apiUrl: string;
  inbox: Inbox;
  standInRouter: Router;
}

/** Starts the real backend with stand-in adapters on a free loopback port. */
export async function startBackend(
  databaseUrl: string,
  { environment, clock = new Clock(), mapData }: BackendOptions = {},
): Promise<DevBackend> {
  const inbox = new Inbox();
  const identityProvider = createIdentityProvider();
  const app = await createApp(
    loadConfig({ ...DEV_ENVIRONMENT, ...environment, DATABASE_URL: databaseUrl }),
    { smsGateway: inbox, mailer: inbox, socialTokenVerifier: identityProvider.verifier, clock },
  );
  if (mapData) await storeMap(app.get(Database), mapData);
  await app.listen(0, '127.0.0.1');
  const standInRouter = Router().use(inbox.router, identityProvider.router);
  return { app, apiUrl: await app.getUrl(), inbox, standInRouter };
}
