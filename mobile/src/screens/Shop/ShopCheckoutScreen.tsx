import type { ReactElement } from 'react';
import { CartCheckout } from '../../components/catalog';
import type { ScreenProps } from '../../navigation';
import { useCartProviders } from '../../stores/cartStore';
import { ShopCartScreen } from './ShopCartScreen';

export function ShopCheckoutScreen({ route }: ScreenProps<'ShopCheckout'>): ReactElement {
  const merchant = useCartProviders('shop').find(({ id }) => id === route.params.merchantId);
  // Once the merchant's last line is removed, what remains of the cart is shown.
  return merchant ? <CartCheckout key={merchant.id} provider={merchant} /> : <ShopCartScreen />;
}
