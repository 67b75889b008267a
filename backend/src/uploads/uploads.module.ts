import { Module } from '@nestjs/common';
import { ImagesService } from './images.service.ts';
import { PhotosService } from './photos.service.ts';
import { UploadsController } from './uploads.controller.ts';

@Module({
  controllers: [UploadsController],
  providers: [ImagesService, PhotosService],
  exports: [ImagesService, PhotosService],
})
export class UploadsModule {}
