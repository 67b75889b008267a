import type { OrderItem } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, joinDetails, ListRow, QuantityStepper } from '../../components';
import { ItemImage } from '../../components/catalog';
import { useFormat } from '../../i18n';

interface ReturnLineRowProps {
  item: OrderItem;
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
}

export function ReturnLineRow({ item, qty, maxQty, onChange }: ReturnLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  return (
    <>
      <CheckboxRow
        leading={<ItemImage service="shop" imageUrl={item.imageUrl} size={52} />}
        title={item.name}
        subtitle={joinDetails(
          ...item.options.map((option) => option.name),
          maxQty === 0 ? t('returns.form.alreadyReturned') : formatVatu(item.unitPrice),
        )}
        isSelected={qty > 0}
        isDisabled={maxQty === 0 && qty === 0}
        onPress={() => onChange(qty > 0 ? 0 : 1)}
      />
      {qty > 0 && Math.max(qty, maxQty) > 1 && (
        <ListRow
          title={t('returns.form.quantity', { max: maxQty })}
          titleColor="textSecondary"
          trailing={
            <QuantityStepper label={item.name} value={qty} max={maxQty} onChange={onChange} />
          }
        />
      )}
    </>
  );
}
