import { Controller, Param, Post } from '@nestjs/common';
import { idempotencyKeySchema } from '@wantaem/domain';
import * as z from 'zod';
import { PrincipalId } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { IdempotencyService } from './idempotency.service.ts';

@Controller('idempotency-keys')
export class IdempotencyController {
  constructor(private readonly idempotency: IdempotencyService) {}

  @Post(':key/resolve')
  @Returns(z.object({ result: z.unknown() }))
  async resolveKey(
    @PrincipalId() userId: string,
    @Param('key', { schema: idempotencyKeySchema }) key: string,
  ): Promise<{ result: unknown }> {
    return { result: await this.idempotency.resolveKey(userId, key) };
  }
}
