import { SERVICES, type Service } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/queries/orders';
import { ChipRow, EmptyState, PaginatedList, Screen, SegmentedControl } from '../../components';
import { OrderRow } from '../../components/order';
import { useAppNavigation } from '../../navigation';

const ORDER_STATES = ['active', 'past'] as const;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: activeOrders } = useOrdersQuery({ state: 'active' });
  const [selectedState, setSelectedState] = useState<(typeof ORDER_STATES)[number]>();
  const state = selectedState ?? (activeOrders?.length === 0 ? 'past' : 'active');
  const [service, setService] = useState<Service>();
  const query = useOrdersQuery({ state, service });
  return (
    <Screen
      title={t('common.menu.orders')}
      isScrollable={false}
      savedAt={query.dataUpdatedAt}
      toolbar={
        <>
          <SegmentedControl
            label={t('common.menu.orders')}
            options={ORDER_STATES.map((value) => ({ value, label: t(`orders.tabs.${value}`) }))}
            value={state}
            onChange={setSelectedState}
          />
          <ChipRow
            label={t('orders.filter')}
            options={[
              { value: undefined, label: t('common.all') },
              ...SERVICES.map((value) => ({ value, label: t(`common.services.${value}`) })),
            ]}
            value={service}
            onChange={setService}
          />
        </>
      }
    >
      <PaginatedList
        key={`${state}:${service}`}
        query={query}
        getTimestamp={(order) => order.createdAt}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          <EmptyState
            illustration="receipt"
            title={t(`orders.empty.${state}`)}
            message={t(service ? 'orders.empty.filtered' : `orders.empty.${state}Message`)}
            action={
              service
                ? { label: t('orders.empty.showAll'), onPress: () => setService(undefined) }
                : { label: t('orders.empty.start'), onPress: () => navigation.popToTop() }
            }
          />
        }
      />
    </Screen>
  );
}
