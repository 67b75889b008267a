import { ApiError } from '@wantaem/backend';
import {
  calculateDiscount,
  calculateFoodDeliveryFee,
  calculateItemsSubtotal,
  calculateTaxiFare,
  calculateTotal,
  resolveItemOptions,
  TARIFFS,
  validateCouponAvailability,
  type CustomerCoupon,
  type OrderInput,
  type OrderLineInput,
  type Quote,
  type QuoteItem,
} from '@wantaem/domain';
import type { Account } from './account.ts';
import { MENUS, ROUTE } from './sample-data.ts';

function priceItem({ refId, qty, options = [], note = null }: OrderLineInput): QuoteItem {
  const item = MENUS.flatMap((menu) => menu.items).find(({ id }) => id === refId);
  if (!item) throw new ApiError('ITEM_UNAVAILABLE');
  const resolution = resolveItemOptions(item, options);
  if ('error' in resolution) throw new ApiError('INVALID_OPTIONS');
  return { ...resolution, refId, qty, note, name: item.name, imageUrl: null };
}

function priceOrder(
  input: OrderInput,
): Pick<Quote, 'subtotal' | 'deliveryFee' | 'priceLines' | 'items'> {
  if (input.service === 'taxi') {
    return { ...calculateTaxiFare(ROUTE, input.rideClass, TARIFFS), deliveryFee: 0, items: [] };
  }
  if (input.service !== 'food') throw new Error(`The stand-in has no service=${input.service}`);
  const items = input.items.map(priceItem);
  const deliveryFee = calculateFoodDeliveryFee(ROUTE.distanceKm, TARIFFS);
  return { subtotal: calculateItemsSubtotal(items), deliveryFee, priceLines: [], items };
}

export function getUsableCoupon({ coupons }: Account, code: string): CustomerCoupon {
  const coupon = coupons.find((candidate) => candidate.code === code);
  if (!coupon) throw new ApiError('COUPON_NOT_FOUND');
  const errorCode = validateCouponAvailability(coupon, new Date());
  if (errorCode) throw new ApiError(errorCode);
  return coupon;
}

export function createQuote(account: Account, input: OrderInput): Quote {
  const price = priceOrder(input);
  const couponCode = input.couponCode ?? null;
  const discount = couponCode
    ? calculateDiscount(getUsableCoupon(account, couponCode), price.subtotal)
    : 0;
  const amounts = { ...price, couponCode, discount };
  return {
    ...amounts,
    total: calculateTotal(amounts),
    distanceKm: ROUTE.distanceKm,
    minutes: ROUTE.minutes,
    pickupEtaMinutes: 3,
    expectedDeliveryAt: null,
  };
}
