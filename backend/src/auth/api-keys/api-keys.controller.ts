import { Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  apiKeyResultSchema,
  apiKeySchema,
  pageQuerySchema,
  type ApiKey,
  type ApiKeyResult,
  type Page,
  type PageQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../../common/route-decorators.ts';
import { ApiKeysService } from './api-keys.service.ts';

@Controller('operator')
@AllowRoles('operator')
export class ApiKeysController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Post('providers/:id/api-keys')
  @Returns(apiKeyResultSchema, 201)
  createProviderKey(@IdParam() providerId: string): Promise<ApiKeyResult> {
    return this.apiKeys.createProviderKey(providerId);
  }

  @Get('api-keys')
  @ReturnsPage(apiKeySchema)
  listKeys(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ApiKey>> {
    return this.apiKeys.listKeys(query);
  }

  @Delete('api-keys/:id')
  @HttpCode(204)
  revokeKey(@IdParam() id: string): Promise<void> {
    return this.apiKeys.revokeKey(id);
  }
}
