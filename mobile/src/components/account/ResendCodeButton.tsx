import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { getServerTime } from '../../api/serverClock';
import { useNow } from '../../hooks/useNow';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { showToast } from '../Toast';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps<Input> {
  mutation: UseMutationResult<void, ApiError, Input>;
  input: Input;
}

export function ResendCodeButton<Input>({
  mutation,
  input,
}: ResendCodeButtonProps<Input>): ReactElement {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(getServerTime);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((useNow(1000).getTime() - sentAt.getTime()) / 1000),
  );
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function resendCode() {
    mutation.mutate(input, {
      onSuccess: () => {
        setSentAt(getServerTime());
        showToast(t('auth.code.resent'));
      },
    });
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
        isDisabled={seconds > 0}
        isLoading={mutation.isPending}
        onPress={resendCode}
      />
      <ErrorBanner error={mutation.error} />
    </>
  );
}
