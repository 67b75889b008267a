import { ApiError } from '@wantaem/backend';
import {
  API_ERRORS,
  calculateDiscount,
  calculateFoodDeliveryFee,
  calculateItemsSubtotal,
  calculateTaxiFare,
  calculateTotal,
  resolveItemOptions,
  TARIFFS,
  validateCoupon,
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

function applyCoupon(
  { coupons }: Account,
  { couponCode, service }: OrderInput,
  subtotal: number,
): Pick<Quote, 'discount' | 'couponCode' | 'couponError'> {
  if (!couponCode) return { discount: 0, couponCode: null };
  const coupon = coupons.find(({ code }) => code === couponCode);
  const errorCode = coupon && validateCoupon(coupon, { service, subtotal }, new Date());
  if (coupon && !errorCode) return { discount: calculateDiscount(coupon, subtotal), couponCode };
  const code = errorCode ?? 'COUPON_NOT_FOUND';
  return { discount: 0, couponCode: null, couponError: { code, message: API_ERRORS[code][1] } };
}

export function createQuote(account: Account, input: OrderInput): Quote {
  const price = priceOrder(input);
  const amounts = { ...price, ...applyCoupon(account, input, price.subtotal) };
  return {
    ...amounts,
    total: calculateTotal(amounts),
    distanceKm: ROUTE.distanceKm,
    minutes: ROUTE.minutes,
    pickupEtaMinutes: 3,
    expectedDeliveryAt: null,
  };
}
