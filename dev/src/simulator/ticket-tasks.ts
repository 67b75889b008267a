import { calculateRefundableAmount, type Order, type Ticket } from '@wantaem/domain';
import type { ApiClient } from './api-client.ts';
import type { Task } from './task.ts';

const REPLY_DELAY_MS = 8000;
const FIRST_REPLY = 'Halo, this is Marie from Wantaem. Sorry about that! I am looking into it now.';
const FOLLOW_UP_REPLY = 'Tankyu tumas. I have added that to your report.';

async function grantRefund(operator: ApiClient, ticket: Ticket, fraction: number): Promise<void> {
  const [order] = await operator.listItems<Order>('/operator/orders', {
    number: ticket.orderNumber,
  });
  const amount = order ? Math.ceil(calculateRefundableAmount(order) * fraction) : 0;
  if (amount === 0) return;
  await operator.post(`/operator/orders/${ticket.orderId}/refunds`, {
    amount,
    reason: 'We checked your order, and the refund is in your wallet.',
    ticketId: ticket.id,
  });
}

function createTicketTask(operator: ApiClient, ticket: Ticket): Task {
  const path = `/operator/tickets/${ticket.id}`;
  const isRefundPending = ticket.refundRequested && ticket.refundedAmount === 0;
  const hasReply = ticket.messages.some(({ author }) => author === 'support');
  const sendReply = () =>
    operator.post(`${path}/messages`, { text: hasReply ? FOLLOW_UP_REPLY : FIRST_REPLY });

  async function answerTicket(): Promise<void> {
    await sendReply();
    if (isRefundPending) await grantRefund(operator, ticket, 1);
  }

  return {
    id: ticket.id,
    title: `Ticket on order ${ticket.orderNumber}`,
    detail: `${ticket.status} · ${ticket.issue}`,
    actions: {
      Reply: sendReply,
      ...(isRefundPending && {
        'Refund all': () => grantRefund(operator, ticket, 1),
        'Refund half': () => grantRefund(operator, ticket, 0.5),
      }),
      Resolve: () => operator.post(`${path}/resolve`, { text: 'Glad we could help. Lukim yu!' }),
    },
    ...(ticket.status === 'open' && {
      automaticStep: { delayMs: REPLY_DELAY_MS, run: answerTicket },
    }),
  };
}

export async function listTicketTasks(operator: ApiClient): Promise<Task[]> {
  const tickets = await operator.listItems<Ticket>('/operator/tickets');
  return tickets
    .filter(({ status }) => status !== 'resolved')
    .map((ticket) => createTicketTask(operator, ticket));
}
