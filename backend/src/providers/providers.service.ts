import { Injectable } from '@nestjs/common';
import type {
  Page,
  Provider,
  ProviderInput,
  ProviderQuery,
  UpdateProviderInput,
} from '@wantaem/domain';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { createValidationError } from '../common/validation.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { isConstraintViolation } from '../database/errors.ts';
import { selectAsJson } from '../database/json-columns.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { mapProvider } from './provider.mapper.ts';
import { providers, SHIPPING_DAYS_CONSTRAINT, type ProviderRow } from './providers.tables.ts';

const selectProvider = definePreparedQuery(
  'select_provider',
  (orm, { id }: Placeholders<{ id: string }>) =>
    orm
      .select({ provider: selectAsJson(getTableColumns(providers)) })
      .from(providers)
      .where(eq(providers.id, id)),
);

function throwWriteError(error: unknown): never {
  if (!isConstraintViolation(error, SHIPPING_DAYS_CONSTRAINT)) throw error;
  throw createValidationError({
    path: 'minShippingDays',
    message: 'Expected at most shippingDays',
  });
}

@Injectable()
export class ProvidersService {
  constructor(private readonly database: Database) {}

  async getProvider(executor: Executor, id: string): Promise<ProviderRow> {
    return requireRow(await selectProvider(executor, { id }), 'Provider').provider;
  }

  async listProviders(query: ProviderQuery): Promise<Page<Provider>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select()
      .from(providers)
      .where(and(lt(providers.sequence, beforeSequence), matchOptional(providers.type, query.type)))
      .orderBy(desc(providers.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapProvider);
  }

  async createProvider(input: ProviderInput): Promise<Provider> {
    const rows = await this.database.orm
      .insert(providers)
      .values(input)
      .returning()
      .catch(throwWriteError);
    return mapProvider(requireRow(rows, 'Provider'));
  }

  async updateProvider(
    executor: Executor,
    id: string,
    changes: UpdateProviderInput | Pick<ProviderRow, 'imageId'>,
  ): Promise<Provider> {
    if (Object.keys(changes).length === 0) return mapProvider(await this.getProvider(executor, id));
    const rows = await executor.orm
      .update(providers)
      .set(changes)
      .where(eq(providers.id, id))
      .returning()
      .catch(throwWriteError);
    return mapProvider(requireRow(rows, 'Provider'));
  }

  async addRating(transaction: Transaction, providerId: string, stars: number): Promise<void> {
    await transaction.orm
      .update(providers)
      .set({
        ratingSum: sql`${providers.ratingSum} + ${stars}`,
        ratingCount: sql`${providers.ratingCount} + 1`,
      })
      .where(eq(providers.id, providerId));
  }
}
