import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { formatAddress } from './selectedAddress';
import { useDeliveryAddress, useDeliveryAddressPicker } from './useDeliveryAddress';

export function DeliveryAddressRow(): ReactElement {
  const { t } = useTranslation();
  const address = useDeliveryAddress();
  return (
    <Card padding="rows" outline={address ? undefined : 'accent'}>
      <ListRow
        icon={address?.label ? House : MapPin}
        iconColor="accent"
        title={address ? formatAddress(address) : t('addresses.choose')}
        subtitle={address ? address.notes || t('addresses.addNotes') : t('addresses.required')}
        numberOfLines={2}
        onPress={useDeliveryAddressPicker()}
      />
    </Card>
  );
}
