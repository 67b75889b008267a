import { sql } from 'drizzle-orm';
import { isEligibleDriver } from '../orders/driver-eligibility.ts';
import { orders } from '../orders/orders.tables.ts';
import { providers } from '../providers/providers.tables.ts';

// Conditions over one `orders` row and one `providers` row.

/** Stays true after another driver took the order, so that a late accept gets 409, not 404. */
export const isOfferedToDriver = sql`(${isEligibleDriver(orders)}
  AND ${providers.id} <> ALL (${orders.declinedDriverIds})
  AND (${orders.service} IN ('taxi', 'parcel')
    OR ${orders.service} = 'food' AND ${orders.acceptedAt} IS NOT NULL))`;

/** A bank order that is or ended unpaid was never shown to a provider. */
const wasPlaced = sql`(${orders.paymentMethod} <> 'bank'
  OR ${orders.paymentStatus} IN ('paid', 'refunded'))`;

export const isVisibleToProvider = sql`(${wasPlaced}
  AND (${providers.id} IN (${orders.providerId}, ${orders.courierId}) OR ${isOfferedToDriver}))`;

export const isAvailableToProvider = sql`(${orders.status} IN ('placed', 'accepted', 'preparing') AND CASE
  WHEN ${orders.providerId} IS NULL THEN ${isOfferedToDriver}
  WHEN ${orders.status} = 'placed' THEN ${orders.providerId} = ${providers.id}
  ELSE ${orders.service} = 'food' AND ${orders.courierId} IS NULL AND ${isOfferedToDriver} END)`;

export const isActiveForProvider = sql`(${orders.busyDriverId} = ${providers.id}
  OR ${orders.providerId} = ${providers.id}
    AND ${orders.acceptedAt} IS NOT NULL AND ${orders.endedAt} IS NULL)`;
