import { CancelledError } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useApiServices } from '../../api/ApiContext';
import { ApiError } from '../../api/apiError';
import { sendAttempt } from '../../api/attempts';
import { refreshQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { useErrorMessage } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAttemptStore, type AttemptBody, type AttemptKind } from '../../stores/attemptStore';
import { useIsOffline } from '../../stores/connectionStore';
import { showToast } from '../Toast';
import { presentOutcome } from './presentOutcome';

/** A refusal usually means that one of these was out of date. */
const REFUSAL_QUERY_KEYS = [
  queryKeys.quotes.all,
  queryKeys.wallet.all,
  queryKeys.coupons,
  queryKeys.loyalty.all,
  queryKeys.slots.all,
];

interface AttemptControls<Kind extends AttemptKind> {
  sendRequest: (body: AttemptBody<Kind>) => void;
  isPending: boolean;
  /** The app is offline, or the outcome of an earlier attempt is unknown. */
  isBlocked: boolean;
  /** The last request, if it certainly had no effect. */
  failure: { error: ApiError; body: AttemptBody<Kind> } | null;
  clearFailure: () => void;
}

/** Sends a request that moves money, at most once, and opens its result. */
export function useAttempt<Kind extends AttemptKind>(kind: Kind): AttemptControls<Kind> {
  const services = useApiServices();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { attempt, phase } = useAttemptStore();
  const [failure, setFailure] = useState<AttemptControls<Kind>['failure']>(null);
  const clearFailure = useCallback(() => setFailure(null), []);
  const isPending = attempt?.kind === kind;

  function sendRequest(body: AttemptBody<Kind>): void {
    clearFailure();
    sendAttempt(services, kind, body).then(
      (outcome) => outcome && presentOutcome(outcome),
      (cause: unknown) => {
        // Sign-out cancels the resolution of the key.
        if (cause instanceof CancelledError) return;
        const error =
          cause instanceof ApiError ? cause : new ApiError('INTERNAL_ERROR', String(cause));
        refreshQueries(services.queryClient, ...REFUSAL_QUERY_KEYS);
        setFailure({ error, body });
        if (!navigation.isFocused()) showToast(getErrorMessage(error), 'danger');
      },
    );
  }

  return {
    sendRequest,
    isPending,
    isBlocked: isOffline || (attempt !== null && !(isPending && phase === 'sending')),
    failure,
    clearFailure,
  };
}
