import { Module } from '@nestjs/common';
import { IdempotencyController } from './idempotency.controller.ts';
import { IdempotencyService } from './idempotency.service.ts';

@Module({
  controllers: [IdempotencyController],
  providers: [IdempotencyService],
  exports: [IdempotencyService],
})
export class IdempotencyModule {}
