import type { Order } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, joinLabels, ListRow, SERVICE_ICONS, Sheet } from '../../components';
import { PriceBreakdown } from '../../components/checkout';
import { OrderDetails } from '../../components/order';
import { spacing } from '../../theme';
import { PaymentRow } from './PaymentRow';

/** The lines and the payment in brief. The full details open in a sheet, to leave the map visible. */
export function OrderSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openDetails = () => setIsOpen(true);
  const closeDetails = () => setIsOpen(false);
  const lines = order.items.map(
    ({ qty, name }) => `${t('orders.quantity', { value: qty })} ${name}`,
  );
  return (
    <View style={{ marginTop: -spacing.xs }}>
      <PaymentRow order={order} onShowDetails={openDetails} />
      {lines.length > 0 && (
        <ListRow
          icon={SERVICE_ICONS[order.service]}
          iconColor="textSecondary"
          title={joinLabels(...lines)}
          numberOfLines={1}
          onPress={openDetails}
        />
      )}
      <Sheet
        isOpen={isOpen}
        title={t('orders.details')}
        onClose={closeDetails}
        footer={<Button variant="secondary" label={t('common.close')} onPress={closeDetails} />}
      >
        <OrderDetails order={order} />
        <PriceBreakdown price={order} />
      </Sheet>
    </View>
  );
}
