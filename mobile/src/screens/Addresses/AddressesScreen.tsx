import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressesQuery } from '../../api/queries/addresses';
import { Button, EmptyState, QueryState, Screen } from '../../components';
import { AddressList } from '../../components/address';
import { useAppNavigation } from '../../navigation';

export function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useAddressesQuery();
  return (
    <Screen
      title={t('common.menu.addresses')}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        <Button
          icon={Plus}
          label={t('addresses.add')}
          onPress={() => navigation.navigate('AddressForm', {})}
        />
      }
    >
      <QueryState query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState
              illustration="house"
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
            />
          ) : (
            <AddressList
              addresses={addresses}
              onSelect={(address) => navigation.navigate('AddressForm', { address })}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
