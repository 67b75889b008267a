import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAddressesQuery } from '../../api/queries/addresses';
import { Card, IconCircle, ListRow, Screen, SearchField } from '../../components';
import {
  AddressList,
  completeAddressSelection,
  LocationBanner,
  type SelectedAddress,
} from '../../components/address';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { AddressSuggestions } from './AddressSuggestions';
import { CurrentLocationRow } from './CurrentLocationRow';
import { PlaceResults } from './PlaceResults';

export function AddressPickerScreen({ route }: ScreenProps<'AddressPicker'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const { data: savedAddresses = [] } = useAddressesQuery();
  const selectAddress = (address: SelectedAddress) =>
    completeAddressSelection(address, () => navigation.pop());

  function openMap() {
    Keyboard.dismiss();
    navigation.navigate('AddressPin', route.params);
  }
  return (
    <Screen
      title={route.params.prompt ?? t(`addresses.prompts.${route.params.purpose}`)}
      toolbar={
        <SearchField
          label={t('addresses.search.label')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={route.params.purpose === 'dropoff'}
        />
      }
    >
      {searchTerm ? (
        <>
          <AddressList
            addresses={savedAddresses.filter(({ label }) =>
              label.toLowerCase().includes(searchTerm),
            )}
            onSelect={selectAddress}
          />
          <PlaceResults searchText={searchText} onSelect={selectAddress} onChooseOnMap={openMap} />
        </>
      ) : (
        <>
          <LocationBanner />
          <Card padding="rows">
            <CurrentLocationRow onSelect={selectAddress} />
            <ListRow
              leading={<IconCircle icon={MapIcon} tone="accent" />}
              title={t('addresses.picker.chooseOnMap')}
              subtitle={t('addresses.picker.chooseOnMapHint')}
              onPress={openMap}
            />
          </Card>
          <AddressSuggestions onSelect={selectAddress} onChooseOnMap={openMap} />
        </>
      )}
    </Screen>
  );
}
