import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  ticketInputSchema,
  ticketMessageInputSchema,
  ticketQuerySchema,
  ticketSchema,
  type Page,
  type Ticket,
  type TicketInput,
  type TicketMessageInput,
  type TicketQuery,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Idempotent, type IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { AcceptsImage, UploadedImage } from '../uploads/upload-decorators.ts';
import { CustomerSupportService } from './customer-support.service.ts';
import { TicketsService } from './tickets.service.ts';

@Controller('tickets')
export class CustomerSupportController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly support: CustomerSupportService,
  ) {}

  @Get()
  @ReturnsPage(ticketSchema)
  listTickets(
    @PrincipalId() userId: string,
    @Query({ schema: ticketQuerySchema }) query: TicketQuery,
  ): Promise<Page<Ticket>> {
    return this.tickets.listTickets(query, userId);
  }

  @Get(':id')
  @Returns(ticketSchema)
  getTicket(@PrincipalId() userId: string, @IdParam() id: string): Promise<Ticket> {
    return this.tickets.getTicket({ id, userId });
  }

  @Post()
  @Returns(ticketSchema, 201)
  createTicket(
    @Idempotent() request: IdempotentRequest,
    @Body({ schema: ticketInputSchema }) input: TicketInput,
  ): Promise<Ticket> {
    return this.support.createTicket(request, input);
  }

  @Post(':id/messages')
  @Returns(ticketSchema, 201)
  sendMessage(
    @Idempotent() request: IdempotentRequest,
    @IdParam() id: string,
    @Body({ schema: ticketMessageInputSchema }) input: TicketMessageInput,
  ): Promise<Ticket> {
    return this.support.sendMessage(request, id, input);
  }

  @Post(':id/photo')
  @AcceptsImage()
  @Returns(ticketSchema)
  attachPhoto(
    @PrincipalId() userId: string,
    @IdParam() id: string,
    @UploadedImage() upload: Buffer,
  ): Promise<Ticket> {
    return this.support.attachPhoto(userId, id, upload);
  }
}
