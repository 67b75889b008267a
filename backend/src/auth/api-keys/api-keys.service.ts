import { Injectable } from '@nestjs/common';
import type { ApiKey, ApiKeyResult, Page, PageQuery } from '@wantaem/domain';
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { requireRow } from '../../common/api-error.ts';
import { createPage, getPageBounds } from '../../common/pagination.ts';
import { Database } from '../../database/database.ts';
import { ProvidersService } from '../../providers/providers.service.ts';
import { apiKeys } from '../auth.tables.ts';
import type { Credential } from '../credentials/credential.ts';
import { RevocationsService } from '../credentials/revocations.service.ts';
import { createApiKey, hashApiKey } from './create-api-key.ts';

@Injectable()
export class ApiKeysService {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
    private readonly revocations: RevocationsService,
  ) {}

  async createProviderKey(providerId: string): Promise<ApiKeyResult> {
    const { name } = await this.providers.getProvider(this.database, providerId);
    return createApiKey(this.database, { name, providerId });
  }

  async listKeys(query: PageQuery): Promise<Page<ApiKey>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(apiKeys)
      .where(lt(apiKeys.sequence, beforeSequence))
      .orderBy(desc(apiKeys.sequence))
      .limit(rowLimit);
    return createPage(rows, query, ({ sequence, keyHash, ...key }) => key);
  }

  revokeKey(id: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const revokedAt = sql`coalesce(${apiKeys.revokedAt}, ${transaction.now.toISOString()})`;
      requireRow(
        await transaction.orm
          .update(apiKeys)
          .set({ revokedAt })
          .where(eq(apiKeys.id, id))
          .returning(),
        'API key',
      );
      await this.revocations.revokeCredentials(transaction, [id]);
    });
  }

  async findCredential(apiKey: string): Promise<Credential | undefined> {
    const [key] = await this.database.orm
      .select()
      .from(apiKeys)
      .where(and(eq(apiKeys.keyHash, hashApiKey(apiKey)), isNull(apiKeys.revokedAt)));
    if (!key) return undefined;
    const { id, providerId } = key;
    return {
      id,
      principal: providerId ? { role: 'provider', id: providerId } : { role: 'operator', id },
      expiresAtMs: Infinity,
    };
  }
}
