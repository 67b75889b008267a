import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  bankTransferQuerySchema,
  bankTransferSchema,
  topUpInputSchema,
  walletSchema,
  type BankTransfer,
  type BankTransferQuery,
  type Page,
  type TopUpInput,
  type Wallet,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { AcceptsImage, UploadedImage } from '../uploads/upload-decorators.ts';
import { BankTransfersService } from './bank-transfers.service.ts';
import { TopUpsService } from './top-ups.service.ts';

@Controller('wallet')
export class WalletController {
  constructor(
    private readonly database: Database,
    private readonly ledger: LedgerService,
    private readonly topUps: TopUpsService,
    private readonly transfers: BankTransfersService,
  ) {}

  @Get()
  @Returns(walletSchema)
  getWallet(@PrincipalId() userId: string): Promise<Wallet> {
    return this.ledger.getWallet(userId);
  }

  @Post('topups')
  @Returns(bankTransferSchema, 201)
  createTopUp(
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: topUpInputSchema }) input: TopUpInput,
  ): Promise<BankTransfer> {
    return this.topUps.createTopUp(request, input);
  }

  /** Includes the transfers of bank-paid orders. */
  @Get('topups')
  @ReturnsPage(bankTransferSchema)
  listTransfers(
    @PrincipalId() userId: string,
    @Query({ schema: bankTransferQuerySchema }) query: BankTransferQuery,
  ): Promise<Page<BankTransfer>> {
    return this.transfers.listTransfers(query, userId);
  }

  @Get('topups/:id')
  @Returns(bankTransferSchema)
  async getTransfer(@PrincipalId() userId: string, @IdParam() id: string): Promise<BankTransfer> {
    return this.transfers.mapTransfer(await this.transfers.getTransfer(this.database, id, userId));
  }

  @Post('topups/:id/slip')
  @AcceptsImage()
  @Returns(bankTransferSchema)
  attachSlip(
    @PrincipalId() userId: string,
    @IdParam() id: string,
    @UploadedImage() upload: Buffer,
  ): Promise<BankTransfer> {
    return this.transfers.attachSlip(userId, id, upload);
  }

  @Post('topups/:id/cancel')
  @Returns(bankTransferSchema)
  withdrawTopUp(@PrincipalId() userId: string, @IdParam() id: string): Promise<BankTransfer> {
    return this.topUps.withdrawTopUp(userId, id);
  }
}
