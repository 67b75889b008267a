import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  serviceOfferInputSchema,
  serviceOfferSchema,
  updateServiceOfferInputSchema,
  type Page,
  type PageQuery,
  type ServiceOffer,
  type ServiceOfferInput,
  type UpdateServiceOfferInput,
} from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { AcceptsImage, UploadedImage } from '../uploads/upload-decorators.ts';
import { OffersService } from './offers.service.ts';
import { ProviderOffersService } from './provider-offers.service.ts';

@Controller('provider/offers')
@AllowRoles('provider')
export class ProviderOffersController {
  constructor(
    private readonly offers: OffersService,
    private readonly providerOffers: ProviderOffersService,
  ) {}

  @Get()
  @ReturnsPage(serviceOfferSchema)
  listOffers(
    @PrincipalId() providerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ServiceOffer>> {
    return this.offers.listOwnOffers(providerId, query);
  }

  @Post()
  @Returns(serviceOfferSchema, 201)
  createOffer(
    @PrincipalId() providerId: string,
    @Body({ schema: serviceOfferInputSchema }) input: ServiceOfferInput,
  ): Promise<ServiceOffer> {
    return this.providerOffers.createOffer(providerId, input);
  }

  @Patch(':id')
  @Returns(serviceOfferSchema)
  updateOffer(
    @PrincipalId() providerId: string,
    @IdParam() id: string,
    @Body({ schema: updateServiceOfferInputSchema }) input: UpdateServiceOfferInput,
  ): Promise<ServiceOffer> {
    return this.providerOffers.updateOffer(providerId, id, input);
  }

  @Put(':id/image')
  @AcceptsImage()
  @Returns(serviceOfferSchema)
  replaceOfferImage(
    @PrincipalId() providerId: string,
    @IdParam() id: string,
    @UploadedImage() upload: Buffer,
  ): Promise<ServiceOffer> {
    return this.providerOffers.replaceOfferImage(providerId, id, upload);
  }
}
