import { Injectable } from '@nestjs/common';
import {
  addMilliseconds,
  calculateBookingDurationMs,
  calculateServicePrice,
  type OrderInputOf,
} from '@wantaem/domain';
import assert from 'node:assert';
import type { Executor, Transaction } from '../../database/database.ts';
import { BookingsService } from '../../scheduling/bookings.service.ts';
import { OffersService } from '../../scheduling/offers.service.ts';
import type { OrderRow } from '../orders.tables.ts';
import type { OrderDraft, ServiceHandler } from './service-handler.ts';

@Injectable()
export class HomeServiceHandler implements ServiceHandler<'service'> {
  constructor(
    private readonly offers: OffersService,
    private readonly bookings: BookingsService,
  ) {}

  async calculatePrice(executor: Executor, input: OrderInputOf<'service'>): Promise<OrderDraft> {
    const { offer, professional } = await this.offers.getOffer(executor, input.offerId);
    const hours = input.hours ?? offer.estimatedHours;
    return {
      title: offer.name,
      imageId: offer.imageId,
      provider: professional,
      offerId: offer.id,
      slotStart: input.slotStart,
      slotEnd: addMilliseconds(
        input.slotStart,
        calculateBookingDurationMs(offer, hours),
      ).toISOString(),
      ...calculateServicePrice(offer, hours),
    };
  }

  reserveResources(
    transaction: Transaction,
    { id, offerId, providerId, slotStart, slotEnd }: OrderRow,
  ): Promise<void> {
    assert(
      offerId && providerId && slotStart && slotEnd,
      `Home service order has no slot: orderId=${id}`,
    );
    return this.bookings.reserveSlot(transaction, offerId, {
      orderId: id,
      providerId,
      startsAt: slotStart,
      endsAt: slotEnd,
    });
  }

  releaseResources(transaction: Transaction, order: OrderRow): Promise<void> {
    return this.bookings.releaseSlot(transaction, order.id);
  }
}
