import { Injectable } from '@nestjs/common';
import type {
  CatalogItem,
  CatalogItemInput,
  Page,
  PageQuery,
  Provider,
  ProviderType,
  UpdateCatalogItemInput,
} from '@wantaem/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { ApiError, requireRow } from '../../common/api-error.ts';
import { createPage, getPageBounds } from '../../common/pagination.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { ProvidersService } from '../../providers/providers.service.ts';
import { providers } from '../../providers/providers.tables.ts';
import { encodeImage } from '../../uploads/image-encoding.ts';
import { ImagesService } from '../../uploads/images.service.ts';
import { catalogItems, type CatalogItemRow } from '../catalog.tables.ts';
import { createSearchColumns, itemColumns, mapItem, type ItemRow } from './item.mapper.ts';

const ITEM_KINDS: Partial<Record<ProviderType, CatalogItemRow['kind']>> = {
  restaurant: 'dish',
  merchant: 'product',
};

type ItemChanges = Partial<Omit<CatalogItemRow, 'sequence'>>;

@Injectable()
export class ProviderCatalogService {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
    private readonly images: ImagesService,
  ) {}

  async listItems(providerId: string, query: PageQuery): Promise<Page<CatalogItem>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select(itemColumns)
      .from(catalogItems)
      .where(
        and(eq(catalogItems.providerId, providerId), lt(catalogItems.sequence, beforeSequence)),
      )
      .orderBy(desc(catalogItems.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapItem);
  }

  async createItem(providerId: string, input: CatalogItemInput): Promise<CatalogItem> {
    const { type } = await this.providers.getProvider(this.database, providerId);
    const kind = ITEM_KINDS[type];
    if (!kind) {
      throw new ApiError('FORBIDDEN', {
        message: `Only a restaurant or a merchant has items: type=${type}`,
      });
    }
    const rows = await this.database.orm
      .insert(catalogItems)
      .values({ optionGroups: [], ...input, ...createSearchColumns(input), providerId, kind })
      .returning(itemColumns);
    return mapItem(requireRow(rows, 'Item'));
  }

  updateItem(providerId: string, id: string, input: UpdateCatalogItemInput): Promise<CatalogItem> {
    return this.applyChanges(providerId, id, (item) => ({
      ...input,
      ...createSearchColumns({ ...item, ...input }),
    }));
  }

  async replaceItemImage(providerId: string, id: string, upload: Buffer): Promise<CatalogItem> {
    const image = await encodeImage(upload);
    return this.applyChanges(providerId, id, async (item, transaction) => ({
      imageId: await this.images.replaceImage(transaction, item.imageId, image),
    }));
  }

  async replaceCoverImage(providerId: string, upload: Buffer): Promise<Provider> {
    const image = await encodeImage(upload, 'cover');
    return this.database.runTransaction(async (transaction) => {
      const rows = await transaction.orm
        .select({ imageId: providers.imageId })
        .from(providers)
        .where(eq(providers.id, providerId))
        .for('no key update');
      const imageId = await this.images.replaceImage(
        transaction,
        requireRow(rows, 'Provider').imageId,
        image,
      );
      return this.providers.updateProvider(transaction, providerId, { imageId });
    });
  }

  private applyChanges(
    providerId: string,
    id: string,
    getChanges: (item: ItemRow, transaction: Transaction) => ItemChanges | Promise<ItemChanges>,
  ): Promise<CatalogItem> {
    const isOwnItem = and(eq(catalogItems.id, id), eq(catalogItems.providerId, providerId));
    return this.database.runTransaction(async (transaction) => {
      const { orm } = transaction;
      const lockedRows = await orm
        .select(itemColumns)
        .from(catalogItems)
        .where(isOwnItem)
        .for('no key update');
      const changes = await getChanges(requireRow(lockedRows, 'Item'), transaction);
      const rows = await orm
        .update(catalogItems)
        .set(changes)
        .where(isOwnItem)
        .returning(itemColumns);
      return mapItem(requireRow(rows, 'Item'));
    });
  }
}
