import { useEffect } from 'react';
import { useApiServices } from '../../api/ApiContext';
import { recoverAttempt } from '../../api/attempts';
import { useAttemptStore } from '../../stores/attemptStore';
import { presentOutcome } from './presentOutcome';

/** Reports the outcome of an attempt that a restart interrupted. */
export function useAttemptRecovery(): void {
  const services = useApiServices();
  useEffect(() => {
    const { attempt, phase } = useAttemptStore.getState();
    if (!attempt || phase !== 'idle') return;
    recoverAttempt(services, attempt).then(
      (outcome) => {
        if (outcome) presentOutcome(outcome);
        else useAttemptStore.setState({ voidedKind: attempt.kind });
      },
      // Only sign-out ends a recovery without an outcome.
      () => undefined,
    );
  }, [services]);
}
