import type { ReactElement } from 'react';
import { CartCheckout, EmptyCart } from '../../components/catalog';
import { useCartProviders } from '../../stores/cartStore';

export function FoodCheckoutScreen(): ReactElement {
  const [restaurant] = useCartProviders('food');
  return restaurant ? <CartCheckout provider={restaurant} /> : <EmptyCart service="food" />;
}
