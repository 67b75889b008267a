import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  orderSchema,
  refundInputSchema,
  resolveTicketInputSchema,
  ticketMessageInputSchema,
  ticketQuerySchema,
  ticketSchema,
  type Order,
  type Page,
  type RefundInput,
  type ResolveTicketInput,
  type Ticket,
  type TicketMessageInput,
  type TicketQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { OperatorSupportService } from './operator-support.service.ts';
import { TicketsService } from './tickets.service.ts';

@Controller('operator')
@AllowRoles('operator')
export class OperatorSupportController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly support: OperatorSupportService,
  ) {}

  @Get('tickets')
  @ReturnsPage(ticketSchema)
  listTickets(@Query({ schema: ticketQuerySchema }) query: TicketQuery): Promise<Page<Ticket>> {
    return this.tickets.listTickets(query);
  }

  @Get('tickets/:id')
  @Returns(ticketSchema)
  getTicket(@IdParam() id: string): Promise<Ticket> {
    return this.tickets.getTicket({ id });
  }

  @Post('tickets/:id/messages')
  @Returns(ticketSchema, 201)
  sendReply(
    @IdParam() id: string,
    @Body({ schema: ticketMessageInputSchema }) input: TicketMessageInput,
  ): Promise<Ticket> {
    return this.support.sendReply(id, input.text);
  }

  @Post('tickets/:id/resolve')
  @Returns(ticketSchema)
  resolveTicket(
    @IdParam() id: string,
    @Body({ schema: resolveTicketInputSchema }) input: ResolveTicketInput,
  ): Promise<Ticket> {
    return this.support.resolveTicket(id, input.text);
  }

  @Post('orders/:id/refunds')
  @Returns(orderSchema, 201)
  grantRefund(
    @Idempotent() request: IdempotentRequest,
    @IdParam() orderId: string,
    @Body({ schema: refundInputSchema }) input: RefundInput,
  ): Promise<Order> {
    return this.support.grantRefund(request, orderId, input);
  }
}
