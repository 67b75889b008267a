import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow } from '../../components';
import {
  useCurrentAddress,
  useDeviceLocation,
  type SelectedAddress,
} from '../../components/address';

export function CurrentLocationRow({
  onSelect,
}: {
  onSelect: (address: SelectedAddress) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status, refresh } = useDeviceLocation();
  const address = useCurrentAddress();
  if (status === 'denied') return null;
  return (
    <ListRow
      leading={<IconCircle icon={LocateFixed} tone={address ? 'accent' : 'neutral'} />}
      title={t('addresses.picker.currentLocation')}
      subtitle={address?.text ?? t(`addresses.location.${status}`)}
      trailing={null}
      onPress={() => (address ? onSelect(address) : void refresh())}
    />
  );
}
