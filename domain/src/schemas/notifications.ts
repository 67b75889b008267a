import * as z from 'zod';
import { idSchema, timestampSchema } from './fields.ts';

/** A tap opens the ticket, the bank transfer or the order, whichever is set first, or the wallet. */
export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(['order_status', 'provider_nearby', 'wallet', 'support', 'return']),
  title: z.string(),
  body: z.string(),
  ticketId: idSchema.nullable(),
  bankTransferId: idSchema.nullable(),
  orderId: idSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
