import {
  getCancellationTerms,
  getFreeCancellationDeadline,
  MINUTE_MS,
  POLICY,
} from '@wantaem/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n';

interface CancellationBannerProps {
  slotStart: string;
  total: number;
}

export function CancellationBanner({ slotStart, total }: CancellationBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatVatu } = useFormat();
  const deadline = getFreeCancellationDeadline(slotStart);
  const isFree = useNow(MINUTE_MS) <= deadline;
  const { fee } = getCancellationTerms(
    { service: 'service', status: 'accepted', total, slotStart },
    new Date(slotStart),
  );
  const { serviceFreeHours: hours, serviceFeePercent: percent } = POLICY.cancellation;
  const feeValues = { percent, fee: formatVatu(fee) };

  return isFree ? (
    <Banner
      tone="success"
      icon={ShieldCheck}
      title={t('services.cancellation.freeUntil', {
        date: formatDate(deadline),
        time: formatTime(deadline),
      })}
      message={t('services.cancellation.laterFee', feeValues)}
    />
  ) : (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('services.cancellation.startsSoon', { hours })}
      message={t('services.cancellation.currentFee', feeValues)}
    />
  );
}
