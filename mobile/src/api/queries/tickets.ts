import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Ticket, TicketInput, TicketMessageInput } from '@wantaem/domain';
import type { Photo } from '../../platform';
import { useApi } from '../ApiContext';
import type { ApiError } from '../apiError';
import { findListedItem } from '../listQueries';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { useIdempotentPost } from '../useIdempotentPost';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

type TicketMutation<Input> = UseMutationResult<Ticket, ApiError, Input>;

export function useTicketsQuery(): PagedQueryResult<Ticket> {
  return usePagedQuery({ queryKey: queryKeys.tickets.list, path: '/tickets' });
}

export function useTicketQuery(ticketId: string): UseQueryResult<Ticket> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.tickets.detail(ticketId),
    queryFn: ({ signal }) => api.get<Ticket>(`/tickets/${ticketId}`, { signal }),
    initialData: () => findListedItem<Ticket>(queryClient, queryKeys.tickets.list, ticketId),
    initialDataUpdatedAt: 0,
  });
}

function useTicketMutation<Input>(
  mutationFn: (input: Input) => Promise<Ticket>,
): TicketMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (ticket) => {
      queryClient.setQueryData(queryKeys.tickets.detail(ticket.id), ticket);
      // A replayed response can predate a reply from support.
      refreshQueries(queryClient, queryKeys.tickets.all);
    },
  });
}

export function useCreateTicketMutation(): TicketMutation<TicketInput> {
  const post = useIdempotentPost();
  return useTicketMutation((input) => post('/tickets', input));
}

export function useSendTicketMessageMutation(ticketId: string): TicketMutation<TicketMessageInput> {
  const post = useIdempotentPost();
  return useTicketMutation((input) => post(`/tickets/${ticketId}/messages`, input));
}

export function useUploadTicketPhotoMutation(): TicketMutation<{ ticketId: string; photo: Photo }> {
  const api = useApi();
  return useTicketMutation(({ ticketId, photo }) =>
    api.uploadPhoto(`/tickets/${ticketId}/photo`, photo),
  );
}
