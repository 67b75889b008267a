import { Database, ProvidersService } from '@wantaem/backend';
import type { Provider, ProviderType } from '@wantaem/domain';
import type { ApiClient } from '../simulator/api-client.ts';
import type { ProviderSeed } from './data/types.ts';
import type { SeedContext } from './seed-context.ts';

const PROVIDER_PHONE = '+6785550150';

/** Through the service, because the API would require a completed order for each rating. */
async function addRatings(
  { backend: { app } }: SeedContext,
  providerId: string,
  [average, count]: ProviderSeed['rating'],
): Promise<void> {
  const providers = app.get(ProvidersService);
  await app.get(Database).runTransaction(async (transaction) => {
    for (let index = 0; index < count; index++) {
      const stars = Math.round(average * (index + 1)) - Math.round(average * index);
      await providers.addRating(transaction, providerId, stars);
    }
  });
}

/** Creates an open provider and returns its API client. */
export async function seedProvider(
  context: SeedContext,
  type: ProviderType,
  { profile, rating }: ProviderSeed,
): Promise<ApiClient> {
  const { id } = await context.operator.post<Provider>('/operator/providers', {
    ...profile,
    type,
    isOpen: true,
    phone: PROVIDER_PHONE,
  });
  await addRatings(context, id, rating);
  return context.connectProvider(id);
}
