import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { LedgerModule } from '../ledger/ledger.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountDeletionController } from './account-deletion.controller.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Module({
  imports: [AuthModule, LedgerModule, UsersModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService],
})
export class AccountDeletionModule {}
