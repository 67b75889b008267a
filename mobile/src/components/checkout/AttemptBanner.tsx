import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttemptStore } from '../../stores/attemptStore';
import { Banner } from '../Banner';

interface AttemptBannerProps {
  /** For a screen without the button that shows the request's progress. */
  isShownWhileSending?: boolean;
}

/** Reports an order, top-up or redemption whose outcome is unknown, or that a restart voided. */
export function AttemptBanner({ isShownWhileSending }: AttemptBannerProps): ReactElement | null {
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
  if (!attempt || (phase === 'sending' && !isShownWhileSending)) return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t(`checkout.attempt.${attempt.kind}.checking`)}
      message={t('checkout.attempt.checkingHint')}
    />
  );
}
