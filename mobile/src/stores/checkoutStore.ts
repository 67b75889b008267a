import type { PaymentMethod, Service } from '@wantaem/domain';
import { createCustomerStore } from './createCustomerStore';
import { onOrderPlaced } from './orderPlacedEvents';

interface CheckoutState {
  /** Null until the customer has chosen or used a method. */
  paymentMethod: PaymentMethod | null;
  /** The coupon for each service's next order. */
  couponCodes: Partial<Record<Service, string | null>>;
}

export const useCheckoutStore = createCustomerStore<CheckoutState>(
  () => ({ paymentMethod: null, couponCodes: {} }),
  { name: 'checkout', version: 1 },
);

export function setPaymentMethod(paymentMethod: PaymentMethod): void {
  useCheckoutStore.setState({ paymentMethod });
}

export function setCouponCode(service: Service, code: string | null): void {
  useCheckoutStore.setState(({ couponCodes }) => ({
    couponCodes: { ...couponCodes, [service]: code },
  }));
}

onOrderPlaced((order) => {
  setPaymentMethod(order.paymentMethod);
  setCouponCode(order.service, null);
});
