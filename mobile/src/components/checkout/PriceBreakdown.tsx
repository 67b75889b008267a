import type { OrderPrice } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, TotalRow } from '../amountRows';
import { Card } from '../Card';
import { usePriceRows } from './usePriceRows';

interface PriceBreakdownProps {
  /** A quote or an order. */
  price: OrderPrice;
  totalLabel?: string;
}

export function PriceBreakdown({ price, totalLabel }: PriceBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const rows = usePriceRows(price);
  return (
    <Card>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} color={row.amount < 0 ? 'success' : undefined} />
      ))}
      <TotalRow label={totalLabel ?? t('common.total')} amount={price.total} />
    </Card>
  );
}
