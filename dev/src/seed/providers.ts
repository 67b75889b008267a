import { Database } from '@wantaem/backend';
import type { Provider, ProviderType } from '@wantaem/domain';
import type { ApiClient } from '../simulator/api-client.ts';
import type { ProviderSeed } from './data/types.ts';
import type { SeedContext } from './seed-context.ts';

const PROVIDER_PHONE = '+6785550150';

/** In SQL, because the API would require a completed order for each rating. */
async function setRating(
  { backend: { app } }: SeedContext,
  providerId: string,
  [average, count]: ProviderSeed['rating'],
): Promise<void> {
  const { pool } = app.get(Database);
  await pool.query('UPDATE providers SET rating_sum = $2, rating_count = $3 WHERE id = $1', [
    providerId,
    Math.round(average * count),
    count,
  ]);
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
  await setRating(context, id, rating);
  return context.connectProvider(id);
}
