import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  useAttemptStore,
  type Attempt,
  type AttemptBody,
  type AttemptKind,
  type AttemptResult,
} from '../stores/attemptStore';
import { emitOrderPlaced } from '../stores/orderPlacedEvents';
import { ApiError, isTransientError } from './apiError';
import type { ApiServices } from './apiServices';
import { cacheOrder, refreshOrder } from './orderCache';
import { cacheTransfer } from './queries/bankTransfers';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

const RESOLVE_RETRY_DELAY_MS = 3000;

type AttemptServices = Pick<ApiServices, 'api' | 'queryClient'>;

export interface AttemptOutcome<Kind extends AttemptKind> {
  kind: Kind;
  result: AttemptResult<Kind>;
  /** The response was lost, and `result` came from resolving the idempotency key. */
  isRecovered: boolean;
}

const OPERATIONS: {
  [Kind in AttemptKind]: {
    path: string;
    applyResult: (
      queryClient: QueryClient,
      result: AttemptResult<Kind>,
      body: AttemptBody<Kind>,
    ) => void;
  };
} = {
  order: {
    path: '/orders',
    applyResult: (queryClient, order, input) => {
      if (order.bankTransfer) cacheTransfer(queryClient, order.bankTransfer);
      cacheOrder(queryClient, order);
      // A stored result describes the order as it was at placement.
      refreshOrder(queryClient, order.id);
      emitOrderPlaced(order, input);
    },
  },
  topUp: { path: '/wallet/topups', applyResult: cacheTransfer },
  redemption: {
    path: '/loyalty/redemptions',
    applyResult: (queryClient) =>
      refreshQueries(queryClient, queryKeys.loyalty.all, queryKeys.coupons),
  },
};

/** Returns the stored result, or null once the key is voided. Retries until sign-out. */
function resolveKey<Kind extends AttemptKind>(
  { api, queryClient }: AttemptServices,
  { idempotencyKey }: Attempt<Kind>,
): Promise<AttemptResult<Kind> | null> {
  useAttemptStore.setState({ phase: 'resolving' });
  return queryClient.fetchQuery({
    queryKey: queryKeys.attemptResult(idempotencyKey),
    queryFn: async () => {
      const path = `/idempotency-keys/${idempotencyKey}/resolve`;
      return (await api.post<{ result: AttemptResult<Kind> | null }>(path)).result;
    },
    retry: true,
    retryDelay: RESOLVE_RETRY_DELAY_MS,
  });
}

function completeAttempt<Kind extends AttemptKind>(
  { queryClient }: AttemptServices,
  { kind, body }: Attempt<Kind>,
  result: AttemptResult<Kind> | null,
): void {
  // The key is removed last: a crash in between must not leave an ordered cart without its key.
  if (result) OPERATIONS[kind].applyResult(queryClient, result, body);
  useAttemptStore.getState().endAttempt();
}

/** Determines the outcome of `attempt`. Null means that it had no effect and never will. */
export async function recoverAttempt<Kind extends AttemptKind>(
  services: AttemptServices,
  attempt: Attempt<Kind>,
): Promise<AttemptOutcome<Kind> | null> {
  const result = await resolveKey(services, attempt);
  completeAttempt(services, attempt, result);
  return result && { kind: attempt.kind, result, isRecovered: true };
}

/**
 * Sends `body` under a persisted idempotency key, and settles only when the outcome is certain.
 * Returns null if another attempt is open, in which case nothing is sent, or after sign-out.
 */
export async function sendAttempt<Kind extends AttemptKind>(
  services: AttemptServices,
  kind: Kind,
  body: AttemptBody<Kind>,
): Promise<AttemptOutcome<Kind> | null> {
  const { attempt: openAttempt, beginAttempt, endAttempt } = useAttemptStore.getState();
  if (openAttempt) return null;

  const idempotencyKey = randomUUID();
  const attempt = { kind, body, idempotencyKey };
  await beginAttempt(attempt).catch((storageError: unknown) => {
    endAttempt();
    throw storageError;
  });

  try {
    const result = await services.api.post<AttemptResult<Kind>>(OPERATIONS[kind].path, body, {
      idempotencyKey,
    });
    completeAttempt(services, attempt, result);
    return { kind, result, isRecovered: false };
  } catch (error) {
    const isSignedOut = useAttemptStore.getState().attempt !== attempt;
    if (isSignedOut) return null;
    // A refusal is resolved too: it may answer the retry of a request that succeeded or is delayed.
    const outcome = await recoverAttempt(services, attempt);
    if (outcome) return outcome;
    throw isTransientError(error) ? new ApiError('IDEMPOTENCY_KEY_VOIDED') : error;
  }
}
