import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components';
import { AddressList, useKnownAddresses, type SelectedAddress } from '../../components/address';
import { PlaceResults } from './PlaceResults';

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
  const { saved, recent } = useKnownAddresses();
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
