import { useAddressesQuery } from '../../api/queries/addresses';
import { createCustomerStore } from '../../stores/createCustomerStore';
import type { SelectedAddress } from './selectedAddress';
import { useAddressPicker } from './useAddressPicker';

const useDeliveryAddressStore = createCustomerStore<{ address: SelectedAddress | null }>(
  () => ({ address: null }),
  { name: 'deliveryAddress', version: 1 },
);

/** The last selection, following edits if it is a saved address; otherwise the oldest saved one. */
export function useDeliveryAddress(): SelectedAddress | null {
  const { address } = useDeliveryAddressStore();
  const { data: savedAddresses } = useAddressesQuery();
  if (!savedAddresses || (address && !address.id)) return address;
  return savedAddresses.find(({ id }) => id === address?.id) ?? savedAddresses.at(-1) ?? null;
}

export function useDeliveryAddressPicker(): () => void {
  const address = useDeliveryAddress();
  const openAddressPicker = useAddressPicker();
  return () =>
    openAddressPicker({
      purpose: 'delivery',
      address,
      onSelect: (selected) => useDeliveryAddressStore.setState({ address: selected }),
    });
}
