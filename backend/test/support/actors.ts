import type { AuthResult, ProviderInput } from '@wantaem/domain';
import { SessionsService } from '../../src/auth/sessions/sessions.service.ts';
import { createApiKey, Database } from '../../src/index.ts';
import { ProvidersService } from '../../src/providers/providers.service.ts';
import { UsersService, type NewProfile } from '../../src/users/users.service.ts';
import { createApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

export function createTokenClient(server: TestServer, accessToken: string) {
  return createApiClient(server.url, { Authorization: `Bearer ${accessToken}` });
}

export function createKeyClient(server: TestServer, apiKey: string) {
  return createApiClient(server.url, { 'X-API-Key': apiKey });
}

export function createCustomerClient(server: TestServer, { user, ...tokens }: AuthResult) {
  return { ...createTokenClient(server, tokens.accessToken), ...tokens, id: user.id };
}

/** Calls the services, which skips password hashing and the rate limits of the sign-up routes. */
export async function createCustomer(server: TestServer, profile: NewProfile = {}) {
  const { app } = server;
  const result = await app.get(Database).runTransaction(async (transaction) => {
    const userId = await app
      .get(UsersService)
      .createUser(transaction, { name: 'Mere Kalo', phone: '+6785550100', ...profile });
    return app.get(SessionsService).startSession(transaction, userId);
  });
  return createCustomerClient(server, result);
}

/** `id` is that of the operator's API key. */
export async function createOperator(server: TestServer) {
  const key = await createApiKey(server.app.get(Database), { name: 'Test operator' });
  return { ...createKeyClient(server, key.apiKey), ...key };
}

/** The provider is open, in central Port Vila, unless `input` says otherwise. */
export async function createProvider(
  server: TestServer,
  input: Partial<ProviderInput> & Pick<ProviderInput, 'type'>,
) {
  const { id, name } = await server.app.get(ProvidersService).createProvider({
    name: `Test ${input.type}`,
    isOpen: true,
    lat: -17.7404,
    lng: 168.3147,
    ...input,
  });
  const { id: apiKeyId, apiKey } = await createApiKey(server.app.get(Database), {
    name,
    providerId: id,
  });
  return { ...createKeyClient(server, apiKey), id, apiKey, apiKeyId };
}

export type Customer = Awaited<ReturnType<typeof createCustomer>>;
export type Operator = Awaited<ReturnType<typeof createOperator>>;
export type Provider = Awaited<ReturnType<typeof createProvider>>;
