import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  providerSchema,
  providerSelfUpdateSchema,
  type Provider,
  type ProviderSelfUpdate,
} from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { mapProvider } from './provider.mapper.ts';
import { ProvidersService } from './providers.service.ts';

@Controller('provider/me')
@AllowRoles('provider')
export class ProviderProfileController {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
  ) {}

  @Get()
  @Returns(providerSchema)
  async getProfile(@PrincipalId() providerId: string): Promise<Provider> {
    return mapProvider(await this.providers.getProvider(this.database, providerId));
  }

  @Patch()
  @Returns(providerSchema)
  updateProfile(
    @PrincipalId() providerId: string,
    @Body({ schema: providerSelfUpdateSchema }) input: ProviderSelfUpdate,
  ): Promise<Provider> {
    return this.providers.updateProvider(this.database, providerId, input);
  }
}
