import { useAppNavigation } from '../../navigation';
import type { AddressPurpose, SelectedAddress } from './selectedAddress';

interface AddressRequest {
  purpose: AddressPurpose;
  /** Replaces the purpose's title. */
  prompt?: string;
  /** The current value, whose pin and notes the customer can adjust. */
  address: SelectedAddress | null;
  onSelect: (address: SelectedAddress) => void;
}

// Route params must be serialisable, so the callback is kept here. One picker is open at a time.
let pendingCallback: AddressRequest['onSelect'] | null = null;

/** Returns the function that opens the address picker. */
export function useAddressPicker(): (request: AddressRequest) => void {
  const navigation = useAppNavigation();
  return ({ onSelect, ...params }) => {
    pendingCallback = onSelect;
    navigation.navigate('AddressPicker', params);
  };
}

/** Closes the picker before the callback runs, which may navigate. A second call does nothing. */
export function completeAddressSelection(address: SelectedAddress, closePicker: () => void): void {
  const callback = pendingCallback;
  if (!callback) return;
  pendingCallback = null;
  closePicker();
  callback(address);
}
