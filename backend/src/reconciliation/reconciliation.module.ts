import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { ProvidersModule } from '../providers/providers.module.ts';
import { BankDepositsService } from './bank-deposits.service.ts';
import { LedgerAuditService } from './ledger-audit.service.ts';
import { ReconciliationController } from './reconciliation.controller.ts';
import { TransferSettlementService } from './transfer-settlement.service.ts';

@Module({
  imports: [LedgerModule, OrdersModule, PaymentsModule, ProvidersModule],
  controllers: [ReconciliationController],
  providers: [BankDepositsService, LedgerAuditService, TransferSettlementService],
})
export class ReconciliationModule {}
