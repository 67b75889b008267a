import { Module } from '@nestjs/common';
import { OperatorProvidersController } from './operator-providers.controller.ts';
import { ProviderProfileController } from './provider-profile.controller.ts';
import { ProvidersService } from './providers.service.ts';

@Module({
  controllers: [ProviderProfileController, OperatorProvidersController],
  providers: [ProvidersService],
  exports: [ProvidersService],
})
export class ProvidersModule {}
