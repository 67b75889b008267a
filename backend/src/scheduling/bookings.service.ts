import { Injectable } from '@nestjs/common';
import {
  getVanuatuDate,
  HOUR_MS,
  listBookableDates,
  listSlots,
  type Page,
  type Slot,
  type SlotDay,
  type SlotDayQuery,
  type SlotQuery,
  type SlotRequest,
} from '@wantaem/domain';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { Database, type Transaction } from '../database/database.ts';
import { OffersService } from './offers.service.ts';
import { bookings } from './scheduling.tables.ts';

type Booking = typeof bookings.$inferSelect;

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly offers: OffersService,
  ) {}

  async listDateSlots(offerId: string, { date, hours }: SlotQuery): Promise<Page<Slot>> {
    const now = this.clock.now();
    return {
      items: listSlots({ ...(await this.loadSchedule(offerId, hours, now)), date }, now),
      nextCursor: null,
    };
  }

  async listDays(offerId: string, { hours }: SlotDayQuery): Promise<Page<SlotDay>> {
    const now = this.clock.now();
    const schedule = await this.loadSchedule(offerId, hours, now);
    const items = listBookableDates(now).map((date) => ({
      date,
      isAvailable: listSlots({ ...schedule, date }, now).some((slot) => slot.isAvailable),
    }));
    return { items, nextCursor: null };
  }

  async reserveSlot(transaction: Transaction, offerId: string, booking: Booking): Promise<void> {
    const { offer, professional } = await this.offers.getOffer(transaction, offerId);
    if (!professional.isOpen) throw new ApiError('PROVIDER_CLOSED');
    const hours = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / HOUR_MS;
    // Other bookings are left to the exclusion constraint, which also sees concurrent ones.
    const slots = listSlots(
      {
        offer,
        hours,
        date: getVanuatuDate(booking.startsAt),
        openingHours: professional.openingHours,
        bookings: [],
      },
      transaction.now,
    );
    if (!slots.some(({ start, isAvailable }) => isAvailable && start === booking.startsAt)) {
      throw new ApiError('SLOT_UNAVAILABLE');
    }
    const { rowCount } = await transaction.orm
      .insert(bookings)
      .values(booking)
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('SLOT_UNAVAILABLE');
  }

  async releaseSlot({ orm }: Transaction, orderId: string): Promise<void> {
    await orm.delete(bookings).where(eq(bookings.orderId, orderId));
  }

  private async loadSchedule(
    offerId: string,
    hours: number | undefined,
    now: Date,
  ): Promise<Omit<SlotRequest, 'date'>> {
    const { offer, professional } = await this.offers.getOffer(this.database, offerId);
    const rows = await this.database.orm
      .select()
      .from(bookings)
      .where(
        and(
          eq(bookings.providerId, professional.id),
          sql`tstzrange(${bookings.startsAt}, ${bookings.endsAt}) && tstzrange(${now.toISOString()}, NULL)`,
        ),
      );
    return {
      offer,
      hours: hours ?? offer.estimatedHours,
      openingHours: professional.isOpen ? professional.openingHours : [],
      bookings: rows.map(({ startsAt, endsAt }) => ({
        start: new Date(startsAt),
        end: new Date(endsAt),
      })),
    };
  }
}
