import { Controller, Get, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  providerStatementSchema,
  statementQuerySchema,
  walletTransactionSchema,
  type Page,
  type PageQuery,
  type ProviderStatement,
  type StatementQuery,
  type WalletTransaction,
} from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { ProviderStatementService } from './provider-statement.service.ts';
import { WalletStatementService } from './wallet-statement.service.ts';

@Controller()
export class StatementsController {
  constructor(
    private readonly walletStatement: WalletStatementService,
    private readonly providerStatement: ProviderStatementService,
  ) {}

  @Get('wallet/transactions')
  @ReturnsPage(walletTransactionSchema)
  listWalletTransactions(
    @PrincipalId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<WalletTransaction>> {
    return this.walletStatement.listTransactions(userId, query);
  }

  @Get('wallet/transactions/:id')
  @Returns(walletTransactionSchema)
  getWalletTransaction(
    @PrincipalId() userId: string,
    @IdParam() id: string,
  ): Promise<WalletTransaction> {
    return this.walletStatement.getTransaction(userId, id);
  }

  @Get('operator/providers/:id/statement')
  @AllowRoles('operator')
  @Returns(providerStatementSchema)
  getProviderStatement(
    @IdParam() providerId: string,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<ProviderStatement> {
    return this.providerStatement.getStatement(providerId, query);
  }
}
