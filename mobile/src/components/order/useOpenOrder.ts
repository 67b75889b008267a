import type { Order } from '@wantaem/domain';
import { useAppNavigation } from '../../navigation';

/** A completed order opens its receipt. Tracking shows any other, including its outcome. */
export function useOpenOrder(): (order: Order) => void {
  const navigation = useAppNavigation();
  return ({ id: orderId, status }) =>
    navigation.navigate(status === 'completed' ? 'Receipt' : 'OrderTracking', { orderId });
}
