import { Controller, Get, Query } from '@nestjs/common';
import {
  catalogQuerySchema,
  nameSchema,
  serviceOfferSchema,
  slotDayQuerySchema,
  slotDaySchema,
  slotQuerySchema,
  slotSchema,
  type CatalogQuery,
  type Page,
  type ServiceOffer,
  type Slot,
  type SlotDay,
  type SlotDayQuery,
  type SlotQuery,
} from '@wantaem/domain';
import { Cacheable } from '../common/caching.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { BookingsService } from './bookings.service.ts';
import { mapOffer, OffersService } from './offers.service.ts';

@Controller('services')
export class OffersController {
  constructor(
    private readonly database: Database,
    private readonly offers: OffersService,
    private readonly bookings: BookingsService,
  ) {}

  @Get()
  @Cacheable()
  @ReturnsPage(serviceOfferSchema)
  listOffers(
    @Query({ schema: catalogQuerySchema }) query: CatalogQuery,
  ): Promise<Page<ServiceOffer>> {
    return this.offers.listOffers(query);
  }

  @Get('categories')
  @ReturnsPage(nameSchema)
  listCategories(): Promise<Page<string>> {
    return this.offers.listCategories();
  }

  @Get(':id')
  @Cacheable()
  @Returns(serviceOfferSchema)
  async getOffer(@IdParam() id: string): Promise<ServiceOffer> {
    return mapOffer(await this.offers.getOffer(this.database, id));
  }

  @Get(':id/days')
  @ReturnsPage(slotDaySchema)
  listDays(
    @IdParam() id: string,
    @Query({ schema: slotDayQuerySchema }) query: SlotDayQuery,
  ): Promise<Page<SlotDay>> {
    return this.bookings.listDays(id, query);
  }

  @Get(':id/slots')
  @ReturnsPage(slotSchema)
  listSlots(
    @IdParam() id: string,
    @Query({ schema: slotQuerySchema }) query: SlotQuery,
  ): Promise<Page<Slot>> {
    return this.bookings.listDateSlots(id, query);
  }
}
