import { calculateOrderPoints, type Order } from '@wantaem/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Banner, Card, Row, Text, TotalRow } from '../../components';
import { calculateNetCost } from '../../components/order';
import { useFormat } from '../../i18n';
import { useSettlementRows } from './useSettlementRows';

export function SettlementCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const rows = useSettlementRows(order);
  const points = calculateOrderPoints(order);
  if (rows.length === 0) {
    return <Banner tone="success" icon={CircleCheck} message={t('receipt.notCharged')} />;
  }
  return (
    <Card>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} color={row.amount < 0 ? 'success' : undefined} />
      ))}
      {rows.length > 1 && (
        <TotalRow label={t('receipt.netCost')} amount={calculateNetCost(order)} />
      )}
      {points > 0 && (
        <Row accessible>
          <Text color="textSecondary" style={{ flex: 1 }}>
            {t('receipt.points')}
          </Text>
          <Text color="accent">{formatSignedNumber(points)}</Text>
        </Row>
      )}
    </Card>
  );
}
