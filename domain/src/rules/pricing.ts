import type { ServiceOffer } from '../schemas/services.ts';
import type { PriceLine } from '../schemas/quotes.ts';
import type { RideClass } from '../schemas/providers.ts';
import { roundHalfUp, sumBy } from '../values/numbers.ts';
import type { Tariffs } from './tariffs.ts';

/** `priceLines` always sum to `subtotal`, so a customer can check the receipt. */
export interface ItemizedPrice {
  subtotal: number;
  priceLines: PriceLine[];
}

function createRateLine(kind: PriceLine['kind'], quantity: number, rate: number): PriceLine {
  return { kind, quantity, rate, amount: roundHalfUp(quantity * rate) };
}

function sumLines(priceLines: PriceLine[]): ItemizedPrice {
  return { subtotal: sumBy(priceLines, (line) => line.amount), priceLines };
}

export function calculateTaxiFare(
  route: { distanceKm: number; minutes: number },
  rideClass: RideClass,
  { taxi }: Tariffs,
): ItemizedPrice {
  const lines: PriceLine[] = [
    { kind: 'base', amount: taxi.base },
    createRateLine('distance', route.distanceKm, taxi.perKm),
    createRateLine('time', route.minutes, taxi.perMinute),
  ];
  if (rideClass === 'premium') {
    const amount = roundHalfUp(sumLines(lines).subtotal * (taxi.premiumMultiplier - 1));
    lines.push({ kind: 'premium', rate: taxi.premiumMultiplier, amount });
  }
  const shortfall = taxi.minimum - sumLines(lines).subtotal;
  if (shortfall > 0) lines.push({ kind: 'minimum', rate: taxi.minimum, amount: shortfall });
  return sumLines(lines);
}

export function calculateLocalParcelPrice(
  distanceKm: number,
  { localParcel }: Tariffs,
): ItemizedPrice {
  return sumLines([
    { kind: 'base', amount: localParcel.base },
    createRateLine('distance', distanceKm, localParcel.perKm),
  ]);
}

export function calculateRegionalParcelPrice(
  weightKg: number,
  { regionalParcel }: Tariffs,
): ItemizedPrice {
  return sumLines([
    { kind: 'base', amount: regionalParcel.base },
    createRateLine('weight', weightKg, regionalParcel.perKg),
  ]);
}

export function calculateServicePrice(
  offer: Pick<ServiceOffer, 'priceType' | 'price'>,
  hours: number,
): ItemizedPrice {
  return sumLines([
    offer.priceType === 'hourly'
      ? createRateLine('hours', hours, offer.price)
      : { kind: 'fixed', amount: offer.price },
  ]);
}

export function calculateFoodDeliveryFee(distanceKm: number, { foodDelivery }: Tariffs): number {
  const chargedKm = Math.max(0, distanceKm - foodDelivery.includedKm);
  return roundHalfUp(foodDelivery.base + foodDelivery.perKm * chargedKm);
}

export function calculateItemsSubtotal(
  items: readonly { unitPrice: number; qty: number }[],
): number {
  return sumBy(items, (item) => item.unitPrice * item.qty);
}

export function calculateTotal(amounts: {
  subtotal: number;
  discount: number;
  deliveryFee: number;
}): number {
  return amounts.subtotal - amounts.discount + amounts.deliveryFee;
}
