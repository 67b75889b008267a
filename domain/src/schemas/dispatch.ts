import * as z from 'zod';
import { ORDER_STATUSES } from '../rules/order-status.ts';
import { idSchema, noteSchema, searchTextSchema } from './fields.ts';
import { parcelSchema } from './order-inputs.ts';
import { orderListQuerySchema, orderSchema } from './orders.ts';
import { pageQuerySchema } from './pagination.ts';

const etaMinutes = z.int().min(0).max(100_000).optional();

export const providerOrderQuerySchema = pageQuerySchema.extend({
  state: z.enum(['available', 'active']).default('active'),
});
export type ProviderOrderQuery = z.infer<typeof providerOrderQuerySchema>;

export const acceptOrderInputSchema = z.object({ etaMinutes }).default({});
export type AcceptOrderInput = z.infer<typeof acceptOrderInputSchema>;

export const rejectOrderInputSchema = z.object({ reason: noteSchema.optional() }).default({});
export type RejectOrderInput = z.infer<typeof rejectOrderInputSchema>;

export const statusInputSchema = z.object({ status: z.enum(ORDER_STATUSES), etaMinutes });
export type StatusInput = z.infer<typeof statusInputSchema>;

export const operatorOrderQuerySchema = orderListQuerySchema.extend({
  number: searchTextSchema.optional(),
  status: z.enum(ORDER_STATUSES).optional(),
});
export type OperatorOrderQuery = z.infer<typeof operatorOrderQuerySchema>;

/** The customer, the receiver and all notes are withheld before acceptance and after the end. */
export const providerOrderSchema = orderSchema
  .pick({
    id: true,
    number: true,
    service: true,
    status: true,
    version: true,
    providerId: true,
    pickup: true,
    dropoff: true,
    rideClass: true,
    offerId: true,
    slotStart: true,
    slotEnd: true,
    items: true,
    subtotal: true,
    deliveryFee: true,
    discount: true,
    total: true,
    paymentMethod: true,
    paymentStatus: true,
    distanceKm: true,
    etaMinutes: true,
    expiresAt: true,
    createdAt: true,
    acceptedAt: true,
  })
  .extend({
    courierId: idSchema.nullable(),
    parcel: parcelSchema.partial({ receiverName: true, receiverPhone: true }).nullable(),
    customer: z.object({ name: z.string(), phone: z.string().nullable() }).nullable(),
  });
export type ProviderOrder = z.infer<typeof providerOrderSchema>;
