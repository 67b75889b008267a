import type { AddressSnapshot } from '@wantaem/domain';

export type OrderParamList = {
  Addresses: undefined;
  AddressForm: { addressId?: string };
  TaxiBooking: { pickup?: AddressSnapshot; dropoff?: AddressSnapshot };
  OrderTracking: { orderId: string };
  Receipt: { orderId: string };
  Orders: undefined;
};
