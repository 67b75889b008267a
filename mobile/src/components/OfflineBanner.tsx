import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormat } from '../i18n';
import { useIsOffline } from '../stores/connectionStore';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen. */
  savedAt?: number;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ savedAt, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  if (!useIsOffline()) return null;
  const message = savedAt
    ? t('common.offline.bannerWithTime', { time: formatRecentTime(new Date(savedAt)) })
    : t('common.offline.banner');
  return <Banner tone="warning" icon={WifiOff} message={message} style={style} />;
}
