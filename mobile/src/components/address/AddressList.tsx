import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { joinDetails } from '../joinText';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import type { SelectedAddress } from './selectedAddress';

interface AddressListProps<Item> {
  title?: string;
  addresses: Item[];
  onSelect: (address: Item) => void;
}

export function AddressList<Item extends SelectedAddress>({
  title,
  addresses,
  onSelect,
}: AddressListProps<Item>): ReactElement | null {
  if (addresses.length === 0) return null;
  return (
    <>
      {title ? <SectionHeading title={title} /> : null}
      <Card padding="rows">
        {addresses.map((address) => (
          <ListRow
            key={address.id ?? address.text}
            leading={<IconCircle icon={address.id ? Star : Clock} />}
            title={address.label ?? address.text}
            subtitle={joinDetails(address.label && address.text, address.notes)}
            numberOfLines={2}
            onPress={() => onSelect(address)}
          />
        ))}
      </Card>
    </>
  );
}
