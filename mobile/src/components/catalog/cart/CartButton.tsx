import { calculateItemsSubtotal, sumBy, type CartService } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { selectServiceLines, useCartStore } from '../../../stores/cartStore';
import { Button } from '../../Button';
import { joinDetails } from '../../joinText';

export function CartButton({ service }: { service: CartService }): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const lines = useCartStore(useShallow((state) => selectServiceLines(state, service)));
  const count = sumBy(lines, (line) => line.qty);
  return (
    <Button
      label={joinDetails(t('catalog.cart.view'), t('common.itemCount', { count }))}
      trailingText={formatVatu(calculateItemsSubtotal(lines))}
      onPress={() => navigation.navigate(service === 'food' ? 'FoodCheckout' : 'ShopCart')}
    />
  );
}
