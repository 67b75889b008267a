import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  providerInputSchema,
  providerQuerySchema,
  providerSchema,
  updateProviderInputSchema,
  type Page,
  type Provider,
  type ProviderInput,
  type ProviderQuery,
  type UpdateProviderInput,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { mapProvider } from './provider.mapper.ts';
import { ProvidersService } from './providers.service.ts';

@Controller('operator/providers')
@AllowRoles('operator')
export class OperatorProvidersController {
  constructor(
    private readonly database: Database,
    private readonly providers: ProvidersService,
  ) {}

  @Get()
  @ReturnsPage(providerSchema)
  listProviders(
    @Query({ schema: providerQuerySchema }) query: ProviderQuery,
  ): Promise<Page<Provider>> {
    return this.providers.listProviders(query);
  }

  @Get(':id')
  @Returns(providerSchema)
  async getProvider(@IdParam() id: string): Promise<Provider> {
    return mapProvider(await this.providers.getProvider(this.database, id));
  }

  @Post()
  @Returns(providerSchema, 201)
  createProvider(@Body({ schema: providerInputSchema }) input: ProviderInput): Promise<Provider> {
    return this.providers.createProvider(input);
  }

  @Patch(':id')
  @Returns(providerSchema)
  updateProvider(
    @IdParam() id: string,
    @Body({ schema: updateProviderInputSchema }) input: UpdateProviderInput,
  ): Promise<Provider> {
    return this.providers.updateProvider(this.database, id, input);
  }
}
