import { PORT_VILA, type AddressSnapshot } from '@wantaem/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearchQuery } from '../../api/queries/geo';
import { Card, EmptyState, IconCircle, joinDetails, ListRow, QueryState } from '../../components';
import { createAddress, useDeviceLocation } from '../../components/address';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

interface PlaceResultsProps {
  /** Empty text lists well-known places nearby. */
  searchText: string;
  onSelect: (address: AddressSnapshot) => void;
  onChooseOnMap: () => void;
}

export function PlaceResults({
  searchText,
  onSelect,
  onChooseOnMap,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { position } = useDeviceLocation();
  const query = usePlaceSearchQuery(useDebouncedValue(searchText.trim()), position ?? PORT_VILA);
  return (
    <QueryState query={query}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState
            illustration="search"
            title={t('addresses.search.emptyTitle')}
            message={t('addresses.search.emptyMessage')}
            action={{ label: t('addresses.picker.chooseOnMap'), onPress: onChooseOnMap }}
          />
        ) : (
          <Card padding="rows">
            {places.map((place) => (
              <ListRow
                key={place.id}
                leading={<IconCircle icon={MapPin} />}
                title={place.name}
                subtitle={joinDetails(place.locality, place.island)}
                trailing={null}
                onPress={() => onSelect(createAddress(place))}
              />
            ))}
          </Card>
        )
      }
    </QueryState>
  );
}
