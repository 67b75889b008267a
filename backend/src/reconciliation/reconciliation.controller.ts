import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  assignDepositInputSchema,
  bankDepositInputSchema,
  bankDepositQuerySchema,
  bankDepositSchema,
  bankTransferQuerySchema,
  bankTransferSchema,
  ledgerAuditSchema,
  reasonInputSchema,
  type AssignDepositInput,
  type BankDeposit,
  type BankDepositInput,
  type BankDepositQuery,
  type BankTransfer,
  type BankTransferQuery,
  type LedgerAudit,
  type Page,
  type ReasonInput,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { BankTransfersService } from '../payments/bank-transfers.service.ts';
import { BankDepositsService } from './bank-deposits.service.ts';
import { LedgerAuditService } from './ledger-audit.service.ts';
import { TransferSettlementService } from './transfer-settlement.service.ts';

@Controller('operator')
@AllowRoles('operator')
export class ReconciliationController {
  constructor(
    private readonly transfers: BankTransfersService,
    private readonly settlement: TransferSettlementService,
    private readonly deposits: BankDepositsService,
    private readonly audit: LedgerAuditService,
  ) {}

  @Get('bank-transfers')
  @ReturnsPage(bankTransferSchema)
  listTransfers(
    @Query({ schema: bankTransferQuerySchema }) query: BankTransferQuery,
  ): Promise<Page<BankTransfer>> {
    return this.transfers.listTransfers(query);
  }

  @Post('bank-transfers/:id/reject')
  @Returns(bankTransferSchema)
  rejectTransfer(
    @IdParam() id: string,
    @Body({ schema: reasonInputSchema }) { reason }: ReasonInput,
  ): Promise<BankTransfer> {
    return this.settlement.rejectTransfer(id, reason);
  }

  @Get('bank-deposits')
  @ReturnsPage(bankDepositSchema)
  listDeposits(
    @Query({ schema: bankDepositQuerySchema }) query: BankDepositQuery,
  ): Promise<Page<BankDeposit>> {
    return this.deposits.listDeposits(query);
  }

  @Post('bank-deposits')
  @Returns(bankDepositSchema, 201)
  recordDeposit(
    @Body({ schema: bankDepositInputSchema }) input: BankDepositInput,
  ): Promise<BankDeposit> {
    return this.deposits.recordDeposit(input);
  }

  @Post('bank-deposits/:id/assign')
  @Returns(bankDepositSchema)
  assignDeposit(
    @IdParam() id: string,
    @Body({ schema: assignDepositInputSchema }) { bankTransferId }: AssignDepositInput,
  ): Promise<BankDeposit> {
    return this.deposits.assignDeposit(id, bankTransferId);
  }

  /** The reason is kept with the record of the operator's action. */
  @Post('bank-deposits/:id/reverse')
  @Returns(bankDepositSchema)
  reverseDeposit(
    @IdParam() id: string,
    @Body({ schema: reasonInputSchema }) _input: ReasonInput,
  ): Promise<BankDeposit> {
    return this.deposits.reverseDeposit(id);
  }

  @Get('ledger/audit')
  @Returns(ledgerAuditSchema)
  auditLedger(): Promise<LedgerAudit> {
    return this.audit.auditLedger();
  }
}
