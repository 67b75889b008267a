import { Module } from '@nestjs/common';
import { ProvidersModule } from '../providers/providers.module.ts';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { BookingsService } from './bookings.service.ts';
import { OffersController } from './offers.controller.ts';
import { OffersService } from './offers.service.ts';
import { ProviderOffersController } from './provider-offers.controller.ts';
import { ProviderOffersService } from './provider-offers.service.ts';

@Module({
  imports: [ProvidersModule, UploadsModule],
  controllers: [OffersController, ProviderOffersController],
  providers: [BookingsService, OffersService, ProviderOffersService],
  exports: [BookingsService, OffersService],
})
export class SchedulingModule {}
