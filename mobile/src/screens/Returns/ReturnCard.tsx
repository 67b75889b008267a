import { countReturnedUnits, type Order, type OrderReturn } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Badge, Card, Column, Divider, joinDetails, Row, Text } from '../../components';
import { useFormat } from '../../i18n';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<OrderReturn['status'], Tone> = {
  requested: 'warning',
  approved: 'accent',
  rejected: 'danger',
  refunded: 'success',
};

export function ReturnCard({
  order,
  orderReturn,
}: {
  order: Order;
  orderReturn: OrderReturn;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, items, itemIds, refundAmount, rejectionReason, createdAt } = orderReturn;
  const isRefunded = status === 'refunded';
  return (
    <Card>
      <Row>
        <Column gap="none" flex={1}>
          <Text role="heading" variant="label">
            {t('returns.title')}
          </Text>
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
        </Column>
        <Badge tone={STATUS_TONES[status]} label={t(`returns.status.${status}`)} />
      </Row>
      {order.items
        .filter(({ id }) => itemIds.includes(id))
        .map(({ id, name, options }) => (
          <Text key={id}>
            {t('returns.line', {
              name: joinDetails(name, ...options.map((option) => option.name)),
              qty: countReturnedUnits(items, id),
            })}
          </Text>
        ))}
      <Text aria-live="polite" variant="caption">
        {t(`returns.explanation.${status}`, { merchant: order.title, reason: rejectionReason })}
      </Text>
      {status !== 'rejected' && (
        <>
          <Divider />
          <AmountRow
            label={t(isRefunded ? 'returns.paidRefund' : 'returns.expectedRefund')}
            amount={refundAmount}
            color={isRefunded ? 'success' : undefined}
          />
        </>
      )}
    </Card>
  );
}
