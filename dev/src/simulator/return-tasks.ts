import type { OrderReturn } from '@wantaem/domain';
import type { ApiClient } from './api-client.ts';
import type { Task } from './task.ts';

const STEP_DELAY_MS = 12_000;

function createReturnTask(
  operator: ApiClient,
  { id, status, reason, refundAmount }: OrderReturn,
): Task {
  const path = `/operator/returns/${id}`;
  const nextAction = status === 'requested' ? 'Approve' : 'Refund';
  const advanceReturn = () => operator.post(`${path}/${nextAction.toLowerCase()}`);
  return {
    id,
    title: `Return of ${refundAmount} VUV`,
    detail: `${status} · ${reason}`,
    actions: {
      [nextAction]: advanceReturn,
      Reject: () => operator.post(`${path}/reject`, { reason: 'The packaging had been opened.' }),
    },
    automaticStep: { delayMs: STEP_DELAY_MS, run: advanceReturn },
  };
}

export async function listReturnTasks(operator: ApiClient): Promise<Task[]> {
  const returns = await operator.listItems<OrderReturn>('/operator/returns');
  return returns
    .filter(({ status }) => status === 'requested' || status === 'approved')
    .map((orderReturn) => createReturnTask(operator, orderReturn));
}
