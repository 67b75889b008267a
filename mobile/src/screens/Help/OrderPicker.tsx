import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/queries/orders';
import { EmptyState, PaginatedList, Screen, SectionHeading } from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import { OrderRow } from '../../components/order/OrderRow';

interface OrderPickerProps {
  onSelect: (orderId: string) => void;
}

export function OrderPicker({ onSelect }: OrderPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useOrdersQuery();
  return (
    <Screen title={t('help.report')} isScrollable={false} savedAt={query.dataUpdatedAt}>
      <PaginatedList
        query={query}
        getTimestamp={(order) => order.createdAt}
        renderItem={(order) => <OrderRow order={order} onPress={() => onSelect(order.id)} />}
        header={query.data?.length !== 0 && <SectionHeading title={t('help.form.chooseOrder')} />}
        empty={
          <>
            <EmptyState
              illustration="receipt"
              title={t('help.form.noOrders.title')}
              message={t('help.form.noOrders.message')}
            />
            <SupportContacts />
          </>
        }
      />
    </Screen>
  );
}
