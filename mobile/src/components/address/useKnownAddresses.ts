import type { Address, AddressSnapshot, Order } from '@wantaem/domain';
import { useAddressesQuery } from '../../api/queries/addresses';
import { useOrdersQuery } from '../../api/queries/orders';

const MAX_RECENT_COUNT = 5;

function listRecentAddresses(orders: Order[], saved: Address[]): AddressSnapshot[] {
  return (
    orders
      // The pickup of an order with items is the provider's own address.
      .flatMap(({ pickup, dropoff, items }) =>
        pickup && items.length === 0 ? [dropoff, pickup] : [dropoff],
      )
      .filter(({ lat, lng }) => !saved.some((other) => other.lat === lat && other.lng === lng))
      .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index)
      .slice(0, MAX_RECENT_COUNT)
  );
}

/** `recent` holds the distinct addresses of the latest orders, other than the saved ones. */
export function useKnownAddresses(): { saved: Address[]; recent: AddressSnapshot[] } {
  const { data: saved = [] } = useAddressesQuery();
  const { data: activeOrders = [] } = useOrdersQuery({ state: 'active' });
  const { data: pastOrders = [] } = useOrdersQuery({ state: 'past' });
  return { saved, recent: listRecentAddresses([...activeOrders, ...pastOrders], saved) };
}
