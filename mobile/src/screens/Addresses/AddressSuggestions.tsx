import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressesQuery } from '../../api/queries/addresses';
import { useOrdersQuery } from '../../api/queries/orders';
import { SectionHeading } from '../../components';
import type { SelectedAddress } from '../../components/address';
import { AddressList } from './AddressList';
import { PlaceResults } from './PlaceResults';
import { listRecentAddresses } from './recentAddresses';

interface AddressSuggestionsProps {
  onSelect: (address: SelectedAddress) => void;
  onChooseOnMap: () => void;
}

/** Saved and recent addresses, or nearby places for a customer who has neither. */
export function AddressSuggestions({
  onSelect,
  onChooseOnMap,
}: AddressSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: saved = [] } = useAddressesQuery();
  const { data: activeOrders = [] } = useOrdersQuery({ state: 'active' });
  const { data: pastOrders = [] } = useOrdersQuery({ state: 'past' });
  const recent = listRecentAddresses([...activeOrders, ...pastOrders], saved);
  if (saved.length + recent.length === 0) {
    return (
      <>
        <SectionHeading title={t('addresses.picker.nearby')} />
        <PlaceResults searchText="" onSelect={onSelect} onChooseOnMap={onChooseOnMap} />
      </>
    );
  }
  return (
    <>
      <AddressList title={t('addresses.picker.saved')} addresses={saved} onSelect={onSelect} />
      <AddressList title={t('addresses.picker.recent')} addresses={recent} onSelect={onSelect} />
    </>
  );
}
