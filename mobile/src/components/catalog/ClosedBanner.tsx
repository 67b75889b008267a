import type { Restaurant } from '@wantaem/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Banner } from '../Banner';

export function useOpeningText(nextOpenAt: Restaurant['nextOpenAt']): string {
  const { t } = useTranslation();
  const { formatDay, formatPattern, formatTime } = useFormat();
  if (!nextOpenAt) return t('catalog.closed.indefinitely');
  const time = formatTime(nextOpenAt);
  const day = formatDay(nextOpenAt);
  if (day === t('common.today')) return t('catalog.closed.opensToday', { time });
  if (day === t('common.tomorrow')) return t('catalog.closed.opensTomorrow', { time });
  return t('catalog.closed.opensLater', { time, weekday: formatPattern(nextOpenAt, 'dddd') });
}

export function ClosedBanner({ nextOpenAt }: Pick<Restaurant, 'nextOpenAt'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={useOpeningText(nextOpenAt)}
      message={t('catalog.closed.message')}
    />
  );
}
