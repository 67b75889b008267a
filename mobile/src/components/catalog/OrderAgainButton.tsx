import { isTerminalStatus, type Order } from '@wantaem/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { createCartLine, useCartStore } from '../../stores/cartStore';
import { useIsOffline } from '../../stores/connectionStore';
import { AddToCartButton } from './cart/AddToCartButton';

/** Puts a finished order's lines in the cart. Checkout then names whatever has changed since. */
export function OrderAgainButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { service, providerId, title } = order;
  if (
    (service !== 'food' && service !== 'shop') ||
    !providerId ||
    !isTerminalStatus(order.status)
  ) {
    return null;
  }
  const provider = { service, id: providerId, name: title };
  return (
    <AddToCartButton
      label={t('catalog.orderAgain')}
      icon={RotateCcw}
      isDisabled={isOffline}
      provider={provider}
      // Skipping lines that are in the cart keeps a second press from doubling the order.
      createLines={() =>
        order.items
          .map((item) => createCartLine(provider, item))
          .filter(({ id }) => !useCartStore.getState().lines.some((line) => line.id === id))
      }
      onAdded={() =>
        service === 'food'
          ? navigation.navigate('FoodCheckout')
          : navigation.navigate('ShopCheckout', { merchantId: providerId })
      }
    />
  );
}
