import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFailedRefetches } from '../api/useFailedRefetches';
import { useFormat } from '../i18n';
import { useIsOffline } from '../stores/connectionStore';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen. */
  savedAt?: number;
  style?: StyleProp<ViewStyle>;
}

/** Says that the data on screen may be out of date: offline, or after a failed refetch. */
export function OfflineBanner({ savedAt, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  if (!useIsOffline()) return <FailedRefetchBanner style={style} />;
  const message = savedAt
    ? t('common.offline.bannerWithTime', { time: formatRecentTime(new Date(savedAt)) })
    : t('common.offline.banner');
  return <Banner tone="warning" icon={WifiOff} message={message} style={style} />;
}

function FailedRefetchBanner({ style }: Pick<OfflineBannerProps, 'style'>) {
  const { t } = useTranslation();
  const { hasFailed, isRetrying, retry } = useFailedRefetches();
  if (!hasFailed) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.offline.refetchFailed')}
      action={isRetrying ? undefined : { label: t('common.retry'), onPress: retry }}
      style={style}
    />
  );
}
