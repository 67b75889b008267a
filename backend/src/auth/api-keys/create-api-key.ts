import type { ApiKeyResult } from '@wantaem/domain';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import { apiKeys } from '../auth.tables.ts';

/** A key has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashApiKey(apiKey: string): string {
  return hash('sha256', apiKey, 'base64url');
}

/** Creates a provider's key or, without `providerId`, an operator's. Only its hash is stored. */
export function createApiKey(
  database: Database,
  owner: { name: string; providerId?: string },
): Promise<ApiKeyResult> {
  const id = randomUUID();
  const apiKey = `wantaem_${randomBytes(32).toString('base64url')}`;
  return database.runTransaction(async ({ orm, now }) => {
    await orm
      .insert(apiKeys)
      .values({ ...owner, id, keyHash: hashApiKey(apiKey), createdAt: now.toISOString() });
    return { id, apiKey };
  });
}
