import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import {
  catalogItemInputSchema,
  catalogItemSchema,
  pageQuerySchema,
  providerSchema,
  updateCatalogItemInputSchema,
  type CatalogItem,
  type CatalogItemInput,
  type Page,
  type PageQuery,
  type Provider,
  type UpdateCatalogItemInput,
} from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../../common/route-decorators.ts';
import { AcceptsImage, UploadedImage } from '../../uploads/upload-decorators.ts';
import { ProviderCatalogService } from './provider-catalog.service.ts';

@Controller('provider')
@AllowRoles('provider')
export class ProviderCatalogController {
  constructor(private readonly catalog: ProviderCatalogService) {}

  @Get('items')
  @ReturnsPage(catalogItemSchema)
  listItems(
    @PrincipalId() providerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CatalogItem>> {
    return this.catalog.listItems(providerId, query);
  }

  @Post('items')
  @Returns(catalogItemSchema, 201)
  createItem(
    @PrincipalId() providerId: string,
    @Body({ schema: catalogItemInputSchema }) input: CatalogItemInput,
  ): Promise<CatalogItem> {
    return this.catalog.createItem(providerId, input);
  }

  @Patch('items/:id')
  @Returns(catalogItemSchema)
  updateItem(
    @PrincipalId() providerId: string,
    @IdParam() id: string,
    @Body({ schema: updateCatalogItemInputSchema }) input: UpdateCatalogItemInput,
  ): Promise<CatalogItem> {
    return this.catalog.updateItem(providerId, id, input);
  }

  @Put('items/:id/image')
  @AcceptsImage()
  @Returns(catalogItemSchema)
  replaceItemImage(
    @PrincipalId() providerId: string,
    @IdParam() id: string,
    @UploadedImage() upload: Buffer,
  ): Promise<CatalogItem> {
    return this.catalog.replaceItemImage(providerId, id, upload);
  }

  @Put('me/image')
  @AcceptsImage()
  @Returns(providerSchema)
  replaceCoverImage(
    @PrincipalId() providerId: string,
    @UploadedImage() upload: Buffer,
  ): Promise<Provider> {
    return this.catalog.replaceCoverImage(providerId, upload);
  }
}
