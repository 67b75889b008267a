import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttemptStore } from '../../stores/attemptStore';
import { Banner } from '../Banner';

/** Shown while the outcome of an order, a top-up or a redemption is unknown. */
export function AttemptBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { attempt, phase } = useAttemptStore();
  if (!attempt || phase === 'sending') return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t(`checkout.attempt.${attempt.kind}.checking`)}
      message={t('checkout.attempt.checkingHint')}
    />
  );
}
