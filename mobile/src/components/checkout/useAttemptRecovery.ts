import { useEffect } from 'react';
import { useApiServices } from '../../api/ApiContext';
import { recoverAttempt } from '../../api/attempts';
import { i18n } from '../../i18n';
import { useAttemptStore } from '../../stores/attemptStore';
import { showToast } from '../Toast';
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
        else showToast(i18n.t(`checkout.attempt.${attempt.kind}.failed`), 'warning');
      },
      // Only sign-out ends a recovery without an outcome.
      () => undefined,
    );
  }, [services]);
}
