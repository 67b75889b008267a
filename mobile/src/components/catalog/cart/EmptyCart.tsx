import type { CartService } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { EmptyState } from '../../EmptyState';
import { Screen } from '../../Screen';

export function EmptyCart({ service }: { service: CartService }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('catalog.cart.title')}>
      <EmptyState
        illustration="cart"
        title={t('catalog.cart.empty')}
        action={{
          label: t(`${service}.browse`),
          onPress: () => navigation.popTo(service === 'food' ? 'Restaurants' : 'Shop'),
        }}
      />
    </Screen>
  );
}
