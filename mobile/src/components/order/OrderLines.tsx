import type { OrderItem } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { joinDetails } from '../joinText';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

export function OrderLines({ items }: { items: OrderItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  if (items.length === 0) return null;
  return (
    <Card padding="rows">
      {items.map((item) => (
        <ListRow
          key={item.id}
          leading={<Badge label={t('orders.quantity', { value: item.qty })} />}
          title={item.name}
          subtitle={joinDetails(...item.options.map((option) => option.name), item.note)}
          trailing={<Text>{formatVatu(item.unitPrice * item.qty)}</Text>}
        />
      ))}
    </Card>
  );
}
