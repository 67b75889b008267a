import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  acceptOrderInputSchema,
  providerOrderQuerySchema,
  providerOrderSchema,
  rejectOrderInputSchema,
  statusInputSchema,
  type AcceptOrderInput,
  type Page,
  type ProviderOrder,
  type ProviderOrderQuery,
  type RejectOrderInput,
  type StatusInput,
} from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { DispatchService } from './dispatch.service.ts';
import { ProviderOrdersService } from './provider-orders.service.ts';

@Controller('provider/orders')
@AllowRoles('provider')
export class ProviderOrdersController {
  constructor(
    private readonly providerOrders: ProviderOrdersService,
    private readonly dispatch: DispatchService,
  ) {}

  @Get()
  @ReturnsPage(providerOrderSchema)
  listOrders(
    @PrincipalId() providerId: string,
    @Query({ schema: providerOrderQuerySchema }) query: ProviderOrderQuery,
  ): Promise<Page<ProviderOrder>> {
    return this.providerOrders.listOrders(providerId, query);
  }

  @Post(':id/accept')
  @Returns(providerOrderSchema)
  acceptOrder(
    @PrincipalId() providerId: string,
    @IdParam() orderId: string,
    @Body({ schema: acceptOrderInputSchema }) input: AcceptOrderInput,
  ): Promise<ProviderOrder> {
    return this.dispatch.acceptOrder(providerId, orderId, input);
  }

  @Post(':id/claim')
  @Returns(providerOrderSchema)
  claimOrder(
    @PrincipalId() providerId: string,
    @IdParam() orderId: string,
  ): Promise<ProviderOrder> {
    return this.dispatch.claimOrder(providerId, orderId);
  }

  @Post(':id/reject')
  @Returns(providerOrderSchema)
  declineOrder(
    @PrincipalId() providerId: string,
    @IdParam() orderId: string,
    @Body({ schema: rejectOrderInputSchema }) input: RejectOrderInput,
  ): Promise<ProviderOrder> {
    return this.dispatch.declineOrder(providerId, orderId, input);
  }

  @Post(':id/status')
  @Returns(providerOrderSchema)
  reportStatus(
    @PrincipalId() providerId: string,
    @IdParam() orderId: string,
    @Body({ schema: statusInputSchema }) input: StatusInput,
  ): Promise<ProviderOrder> {
    return this.dispatch.reportStatus(providerId, orderId, input);
  }
}
