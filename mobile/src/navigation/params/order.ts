import type { Address } from '@wantaem/domain';
import type { AddressPurpose, SelectedAddress } from '../../components/address/selectedAddress';

type AddressPickerParams = { purpose: AddressPurpose; address: SelectedAddress | null };

export type OrderParamList = {
  Addresses: undefined;
  AddressForm: { address?: Address };
  AddressPicker: AddressPickerParams;
  AddressPin: AddressPickerParams;
  TaxiBooking: { pickup?: SelectedAddress | null; dropoff?: SelectedAddress };
  OrderTracking: { orderId: string };
  Receipt: { orderId: string };
  Orders: undefined;
};
