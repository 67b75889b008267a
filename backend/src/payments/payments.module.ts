import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { IdempotencyModule } from '../idempotency/idempotency.module.ts';
import { LedgerModule } from '../ledger/ledger.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { BankTransfersService } from './bank-transfers.service.ts';
import { OperatorPayoutsController } from './operator-payouts.controller.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { PayoutsService } from './payouts.service.ts';
import { TopUpsService } from './top-ups.service.ts';
import { WalletController } from './wallet.controller.ts';
import { WalletService } from './wallet.service.ts';

@Module({
  imports: [EventsModule, IdempotencyModule, LedgerModule, NotificationsModule, UploadsModule],
  controllers: [OperatorPayoutsController, WalletController],
  providers: [
    BankTransfersService,
    OrderPaymentsService,
    PayoutsService,
    TopUpsService,
    WalletService,
  ],
  exports: [WalletService, BankTransfersService, OrderPaymentsService],
})
export class PaymentsModule {}
