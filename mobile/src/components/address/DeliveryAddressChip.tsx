import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { getAddressName } from './selectedAddress';
import { useDeliveryAddress, useDeliveryAddressPicker } from './useDeliveryAddress';

export function DeliveryAddressChip(): ReactElement {
  const { t } = useTranslation();
  const address = useDeliveryAddress();
  return (
    <Chip
      icon={MapPin}
      trailingIcon={ChevronDown}
      label={address ? getAddressName(address) : t('addresses.chooseShort')}
      accessibilityHint={t('addresses.choose')}
      onPress={useDeliveryAddressPicker()}
      style={{ maxWidth: '52%' }}
    />
  );
}
