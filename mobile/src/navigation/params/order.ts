import type { Address } from '@wantaem/domain';
import type { AddressPurpose, SelectedAddress } from '../../components/address/selectedAddress';

type AddressPickerParams = {
  purpose: AddressPurpose;
  address: SelectedAddress | null;
  prompt?: string;
};

export type OrderParamList = {
  Addresses: undefined;
  AddressForm: { address?: Address };
  AddressPicker: AddressPickerParams;
  AddressPin: AddressPickerParams;
  TaxiBooking: { pickup?: SelectedAddress | null; dropoff?: SelectedAddress };
  /** Shows the outcome and the receipt once the order has ended. */
  OrderTracking: { orderId: string };
  Orders: undefined;
};
