import type { OrderPrice } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, TotalRow } from '../amountRows';
import { Card } from '../Card';
import { usePriceRows } from './usePriceRows';

/** `price` is a quote or an order. */
export function PriceBreakdown({ price }: { price: OrderPrice }): ReactElement {
  const { t } = useTranslation();
  const rows = usePriceRows(price);
  return (
    <Card>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} color={row.amount < 0 ? 'success' : undefined} />
      ))}
      <TotalRow label={t('common.total')} amount={price.total} />
    </Card>
  );
}
