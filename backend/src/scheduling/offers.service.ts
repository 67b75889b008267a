import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  type CatalogQuery,
  type Page,
  type PageQuery,
  type ServiceOffer,
} from '@wantaem/domain';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { createSearchVector, findBestMatches, matchesPattern } from '../catalog/search-terms.ts';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { Database, type Executor } from '../database/database.ts';
import { mapProviderSummary } from '../providers/provider.mapper.ts';
import { providers, type ProviderRow } from '../providers/providers.tables.ts';
import { getImageUrl } from '../uploads/upload-urls.ts';
import { serviceOffers, type ServiceOfferRow } from './scheduling.tables.ts';

export interface OfferRecord {
  offer: ServiceOfferRow;
  professional: ProviderRow;
}

const isListedOffer = and(eq(serviceOffers.active, true), eq(providers.isOpen, true));
const categoryKey = sql`lower(${serviceOffers.category})`;

export function mapOffer({
  offer: { sequence, imageId, ...offer },
  professional,
}: OfferRecord): ServiceOffer {
  return {
    ...offer,
    imageUrl: getImageUrl(imageId),
    professional: mapProviderSummary(professional),
  };
}

@Injectable()
export class OffersService {
  constructor(private readonly database: Database) {}

  async listOffers(query: CatalogQuery): Promise<Page<ServiceOffer>> {
    const { q, category } = query;
    const condition = and(
      isListedOffer,
      category ? eq(categoryKey, sql`lower(${category})`) : undefined,
    );
    return this.selectPage(
      q ? inArray(serviceOffers.id, await this.findMatchingIds(q, condition)) : condition,
      query,
    );
  }

  listOwnOffers(providerId: string, query: PageQuery): Promise<Page<ServiceOffer>> {
    return this.selectPage(eq(serviceOffers.providerId, providerId), query);
  }

  /** The categories with the most offers come first. */
  async listCategories(): Promise<Page<string>> {
    const rows = await this.database.orm
      .select({ category: sql<string>`min(${serviceOffers.category})` })
      .from(serviceOffers)
      .innerJoin(providers, eq(providers.id, serviceOffers.providerId))
      .where(isListedOffer)
      .groupBy(categoryKey)
      .orderBy(sql`count(*) DESC`, categoryKey)
      .limit(LIMITS.pageSize);
    return { items: rows.map(({ category }) => category), nextCursor: null };
  }

  async getOffer({ orm }: Executor, id: string): Promise<OfferRecord> {
    const rows = await orm
      .select({ offer: serviceOffers, professional: providers })
      .from(serviceOffers)
      .innerJoin(providers, eq(providers.id, serviceOffers.providerId))
      .where(and(eq(serviceOffers.id, id), eq(serviceOffers.active, true)));
    return requireRow(rows, 'Offer');
  }

  /** Offers number in the hundreds at most, so they are matched in memory, without an index. */
  private async findMatchingIds(text: string, condition: SQL | undefined): Promise<string[]> {
    const rows = await this.database.orm
      .select({
        id: serviceOffers.id,
        title: sql<string>`concat_ws(' ', ${serviceOffers.name}, ${serviceOffers.category}, ${providers.name})`,
        description: serviceOffers.description,
      })
      .from(serviceOffers)
      .innerJoin(providers, eq(providers.id, serviceOffers.providerId))
      .where(condition);
    const entries = rows.map(({ id, title, description }) => ({
      id,
      searchVector: createSearchVector(title, description),
    }));
    const matches = await findBestMatches(text, (pattern) =>
      Promise.resolve(entries.filter(({ searchVector }) => matchesPattern(searchVector, pattern))),
    );
    return matches.map(({ id }) => id);
  }

  private async selectPage(
    condition: SQL | undefined,
    query: PageQuery,
  ): Promise<Page<ServiceOffer>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select({ sequence: serviceOffers.sequence, offer: serviceOffers, professional: providers })
      .from(serviceOffers)
      .innerJoin(providers, eq(providers.id, serviceOffers.providerId))
      .where(and(condition, lt(serviceOffers.sequence, beforeSequence)))
      .orderBy(desc(serviceOffers.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapOffer);
  }
}
