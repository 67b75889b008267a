import { Controller, Get, Header, Query, StreamableFile } from '@nestjs/common';
import { imageSizeSchema, type ImageSize } from '@wantaem/domain';
import * as z from 'zod';
import { AllowRoles, CurrentPrincipal, type Principal } from '../common/access.ts';
import { IdParam } from '../common/route-decorators.ts';
import { ImagesService } from './images.service.ts';
import { PhotosService } from './photos.service.ts';

const imageQuerySchema = z.object({ size: imageSizeSchema.default('medium') });

@Controller()
export class UploadsController {
  constructor(
    private readonly photos: PhotosService,
    private readonly images: ImagesService,
  ) {}

  @Get('photos/:id')
  @AllowRoles('customer', 'operator')
  async getPhoto(
    @CurrentPrincipal() principal: Principal,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.getPhoto(principal, id), { type: 'image/jpeg' });
  }

  @Get('images/:id')
  @AllowRoles('public')
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  async getImage(
    @IdParam() id: string,
    @Query({ schema: imageQuerySchema }) { size }: { size: ImageSize },
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.images.getImage(id, size), { type: 'image/webp' });
  }
}
