import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { useDeviceLocation } from './useDeviceLocation';

export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, openSettings } = useDeviceLocation();
  if (status !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={t('addresses.location.denied')}
      action={{ label: t('addresses.location.allow'), onPress: openSettings }}
    />
  );
}
