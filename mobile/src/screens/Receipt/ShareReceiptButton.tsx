import type { Order } from '@wantaem/domain';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, joinDetails, showToast } from '../../components';
import { usePriceRows } from '../../components/checkout';
import { useOrderText } from '../../components/order';
import { useFormat } from '../../i18n';
import { usePlatform } from '../../platform';
import { getTotalLabelKey } from './outcome';
import { useSettlementRows } from './useSettlementRows';

function useReceiptText(order: Order): string {
  const { t } = useTranslation();
  const { formatDateTime, formatVatu } = useFormat();
  const { getStatusLabel, getTitle } = useOrderText();
  const formatRow = ({ label, amount }: { label: string; amount: number }) =>
    t('receipt.textRow', { label, value: formatVatu(amount) });
  const itemRows = order.items.map(({ qty, name, unitPrice }) => ({
    label: `${t('orders.quantity', { value: qty })} ${name}`,
    amount: qty * unitPrice,
  }));
  const totalRow = { label: t(getTotalLabelKey(order)), amount: order.total };
  const settlementLines = useSettlementRows(order).map(formatRow);
  const sections = [
    [
      joinDetails(t('common.appName'), t('receipt.title')),
      joinDetails(t('orders.number', { number: order.number }), getStatusLabel(order)),
      formatDateTime(order.createdAt),
    ],
    [
      joinDetails(t(`common.services.${order.service}`), getTitle(order)),
      order.pickup ? `${order.pickup.text} → ${order.dropoff.text}` : order.dropoff.text,
      joinDetails(order.provider?.name, order.provider?.plate),
    ],
    [...itemRows, ...usePriceRows(order), totalRow].map(formatRow),
    [
      ...settlementLines,
      settlementLines.length === 0 && t('receipt.notCharged'),
      t('receipt.footnote'),
    ],
  ];
  return sections.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}

export function ShareReceiptButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const text = useReceiptText(order);
  return (
    <IconButton
      icon={Share}
      label={t('receipt.share')}
      onPress={() => {
        platform.shareText(text).catch(() => showToast(t('errors.unknown'), 'danger'));
      }}
    />
  );
}
