import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttemptStore } from '../../stores/attemptStore';
import { Banner } from '../Banner';

/** Reports an order, top-up or redemption whose outcome is unknown, or that a restart voided. */
export function AttemptBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { attempt, phase, voidedKind } = useAttemptStore();
  if (voidedKind) {
    const dismissBanner = () => useAttemptStore.setState({ voidedKind: null });
    return (
      <Banner
        tone="warning"
        message={t(`checkout.attempt.${voidedKind}.failed`)}
        action={{ label: t('common.close'), onPress: dismissBanner }}
      />
    );
  }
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
