import { Injectable } from '@nestjs/common';
import {
  calculateTotal,
  MAX_AMOUNT,
  quoteSchema,
  type OrderInput,
  type Quote,
  type RideClass,
} from '@wantaem/domain';
import { and, eq, notExists } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { Database, type Executor } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { RoutingService } from '../geo/routing.service.ts';
import { isEligibleDriver, measureProviderDistanceKm } from '../orders/driver-eligibility.ts';
import type { OrderDraft } from '../orders/handlers/service-handler.ts';
import { ServiceHandlers } from '../orders/handlers/service-handlers.ts';
import { orders } from '../orders/orders.tables.ts';
import { CouponsService, type CouponEvaluation } from '../promotions/coupons.service.ts';
import { getProviderPosition } from '../providers/provider.mapper.ts';
import { providers } from '../providers/providers.tables.ts';

export type PricedOrder = Required<OrderDraft> &
  CouponEvaluation &
  Pick<Quote, 'total' | 'couponCode'>;

const DRAFT_DEFAULTS: Omit<Required<OrderDraft>, 'title' | 'subtotal'> = {
  provider: null,
  imageId: null,
  pickup: null,
  distanceKm: null,
  minutes: null,
  rideClass: null,
  parcel: null,
  offerId: null,
  slotStart: null,
  slotEnd: null,
  items: [],
  priceLines: [],
  deliveryFee: 0,
  expectedDeliveryAt: null,
};

const selectNearestFreeDriver = definePreparedQuery(
  'select_nearest_free_driver',
  (
    orm,
    { pickupJson, rideClass }: Placeholders<{ pickupJson: string; rideClass: RideClass | null }>,
  ) =>
    orm
      .select({ lat: providers.lat, lng: providers.lng })
      .from(providers)
      .where(
        and(
          isEligibleDriver({ pickup: pickupJson, rideClass }),
          notExists(
            orm.select({ id: orders.id }).from(orders).where(eq(orders.busyDriverId, providers.id)),
          ),
        ),
      )
      .orderBy(measureProviderDistanceKm(pickupJson))
      .limit(1),
);

@Injectable()
export class QuotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly handlers: ServiceHandlers,
    private readonly coupons: CouponsService,
    private readonly routing: RoutingService,
  ) {}

  /** The one computation behind both the price that is shown and the price that is charged. */
  async priceOrder(
    executor: Executor,
    userId: string,
    input: OrderInput,
    now: Date,
  ): Promise<PricedOrder> {
    const draft = {
      ...DRAFT_DEFAULTS,
      ...(await this.handlers.getHandler(input.service).calculatePrice(executor, input, now)),
    };
    const { subtotal, deliveryFee } = draft;
    if (subtotal + deliveryFee > MAX_AMOUNT) throw new ApiError('ORDER_TOO_LARGE');
    const evaluation = await this.coupons.evaluateCoupon(
      executor,
      userId,
      { service: input.service, couponCode: input.couponCode, subtotal },
      now,
    );
    const total = calculateTotal({ subtotal, deliveryFee, discount: evaluation.discount });
    return { ...draft, ...evaluation, total, couponCode: evaluation.coupon?.code ?? null };
  }

  async createQuote(userId: string, input: OrderInput): Promise<Quote> {
    const pricedOrder = await this.priceOrder(this.database, userId, input, this.clock.now());
    const pickupEtaMinutes = await this.estimatePickupMinutes(pricedOrder);
    // Parsing drops the fields that only the order needs.
    return quoteSchema.parse({ ...pricedOrder, pickupEtaMinutes });
  }

  private async estimatePickupMinutes({
    provider,
    pickup,
    rideClass,
  }: PricedOrder): Promise<number | null> {
    if (provider || !pickup) return null;
    const [driver] = await selectNearestFreeDriver(this.database, {
      pickupJson: JSON.stringify(pickup),
      rideClass,
    });
    const position = driver && getProviderPosition(driver);
    return (position && this.routing.measureRoute(position, pickup)?.minutes) ?? null;
  }
}
