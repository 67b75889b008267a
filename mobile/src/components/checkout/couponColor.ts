import type { ColorName } from '../../theme';
import type { Checkout } from './useCheckout';

export function getCouponColor({ quote }: Checkout): ColorName {
  if (quote?.couponError) return 'danger';
  return quote?.couponCode ? 'success' : 'text';
}
