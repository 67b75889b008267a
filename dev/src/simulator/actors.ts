import { createApiKey, Database } from '@wantaem/backend';
import type { ApiKeyResult } from '@wantaem/domain';
import type { DevBackend } from '../server/backend.ts';
import { ApiClient } from './api-client.ts';

/** API clients for the parties outside the app. */
export interface Actors {
  operator: ApiClient;
  connectProvider: (providerId: string) => Promise<ApiClient>;
}

export async function connectActors({ app, apiUrl }: DevBackend): Promise<Actors> {
  const createClient = ({ apiKey }: ApiKeyResult) => new ApiClient(apiUrl, { 'X-API-Key': apiKey });
  // Keys are stored hashed, so each run issues its own.
  const operator = createClient(await createApiKey(app.get(Database), { name: 'Development' }));
  const providers = new Map<string, ApiClient>();

  async function connectProvider(providerId: string): Promise<ApiClient> {
    const provider =
      providers.get(providerId) ??
      createClient(await operator.post(`/operator/providers/${providerId}/api-keys`));
    providers.set(providerId, provider);
    return provider;
  }

  return { operator, connectProvider };
}
