import { zodResolver } from '@hookform/resolvers/zod';
import { ticketInputSchema } from '@wantaem/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

const ticketFormSchema = ticketInputSchema.omit({ orderId: true });

export type TicketForm = UseFormReturn<
  z.input<typeof ticketFormSchema>,
  unknown,
  z.output<typeof ticketFormSchema>
>;

export function useTicketForm(): TicketForm {
  return useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: { text: '', refundRequested: false },
  });
}
