import { Module } from '@nestjs/common';
import { ProvidersModule } from '../providers/providers.module.ts';
import { ProviderStatementService } from './provider-statement.service.ts';
import { StatementsController } from './statements.controller.ts';
import { WalletStatementService } from './wallet-statement.service.ts';

@Module({
  imports: [ProvidersModule],
  controllers: [StatementsController],
  providers: [ProviderStatementService, WalletStatementService],
})
export class StatementsModule {}
