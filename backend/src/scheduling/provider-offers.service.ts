import { Injectable } from '@nestjs/common';
import type { ServiceOffer, ServiceOfferInput } from '@wantaem/domain';
import { and, eq } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Database, type Executor } from '../database/database.ts';
import { ProvidersService } from '../providers/providers.service.ts';
import { encodeImage } from '../uploads/image-encoding.ts';
import { ImagesService } from '../uploads/images.service.ts';
import { mapOffer } from './offers.service.ts';
import { serviceOffers, type ServiceOfferRow } from './scheduling.tables.ts';

@Injectable()
export class ProviderOffersService {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
    private readonly images: ImagesService,
  ) {}

  async createOffer(providerId: string, input: ServiceOfferInput): Promise<ServiceOffer> {
    const professional = await this.providers.getProvider(this.database, providerId);
    if (professional.type !== 'professional') {
      throw new ApiError('FORBIDDEN', {
        message: `Only a professional has offers: type=${professional.type}`,
      });
    }
    const rows = await this.database.orm
      .insert(serviceOffers)
      .values({ ...input, providerId })
      .returning();
    return mapOffer({ offer: requireRow(rows, 'Offer'), professional });
  }

  async updateOffer(
    providerId: string,
    id: string,
    changes: Partial<ServiceOfferRow>,
    executor: Executor = this.database,
  ): Promise<ServiceOffer> {
    // Setting `id` to itself keeps the statement valid when `changes` is empty.
    const rows = await executor.orm
      .update(serviceOffers)
      .set({ ...changes, id })
      .where(and(eq(serviceOffers.id, id), eq(serviceOffers.providerId, providerId)))
      .returning();
    return mapOffer({
      offer: requireRow(rows, 'Offer'),
      professional: await this.providers.getProvider(executor, providerId),
    });
  }

  async replaceOfferImage(providerId: string, id: string, upload: Buffer): Promise<ServiceOffer> {
    const image = await encodeImage(upload);
    return this.database.runTransaction(async (transaction) => {
      const rows = await transaction.orm
        .select()
        .from(serviceOffers)
        .where(and(eq(serviceOffers.id, id), eq(serviceOffers.providerId, providerId)))
        .for('no key update');
      const imageId = await this.images.replaceImage(
        transaction,
        requireRow(rows, 'Offer').imageId,
        image,
      );
      return this.updateOffer(providerId, id, { imageId }, transaction);
    });
  }
}
