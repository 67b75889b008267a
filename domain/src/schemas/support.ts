import * as z from 'zod';
import { SERVICES } from '../rules/order-status.ts';
import { descriptionSchema, idSchema, timestampSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const ticketIssueSchema = z.enum([
  'wrong_item',
  'missing_item',
  'delay',
  'damage',
  'driver_conduct',
  'other',
]);
export type TicketIssue = z.infer<typeof ticketIssueSchema>;

export const ticketMessageInputSchema = z.object({ text: descriptionSchema.min(1, 'REQUIRED') });
export type TicketMessageInput = z.infer<typeof ticketMessageInputSchema>;

/** `text` is an optional closing message. */
export const resolveTicketInputSchema = ticketMessageInputSchema.partial().default({});
export type ResolveTicketInput = z.infer<typeof resolveTicketInputSchema>;

export const ticketInputSchema = ticketMessageInputSchema.extend({
  orderId: idSchema,
  issue: ticketIssueSchema,
  refundRequested: z.boolean().default(false),
});
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const ticketMessageSchema = z.object({
  id: idSchema,
  author: z.enum(['customer', 'support']),
  text: z.string(),
  /** Set on the message that records a granted refund. */
  refundAmount: z.int().nullable(),
  createdAt: timestampSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema,
  orderNumber: z.string(),
  orderTitle: z.string(),
  orderService: z.enum(SERVICES),
  issue: ticketIssueSchema,
  text: z.string(),
  photoUrl: z.string().nullable(),
  refundRequested: z.boolean(),
  refundedAmount: z.int(),
  status: z.enum(['open', 'answered', 'resolved']),
  /** The replies that follow `text`, oldest first. */
  messages: z.array(ticketMessageSchema),
  createdAt: timestampSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketQuerySchema = pageQuerySchema.extend({
  status: ticketSchema.shape.status.optional(),
});
export type TicketQuery = z.infer<typeof ticketQuerySchema>;
