import type { AddressSnapshot, Order } from '@wantaem/domain';

const MAX_RECENT_COUNT = 5;

/** The distinct addresses that the customer chose for `orders`, other than the saved ones. */
export function listRecentAddresses(
  orders: Order[],
  savedAddresses: AddressSnapshot[],
): AddressSnapshot[] {
  // The pickup of an order with items is the provider's own address.
  const addresses = orders.flatMap(({ pickup, dropoff, items }) =>
    pickup && items.length === 0 ? [dropoff, pickup] : [dropoff],
  );
  return addresses
    .filter(({ text }, index) => addresses.findIndex((other) => other.text === text) === index)
    .filter(
      ({ lat, lng }) => !savedAddresses.some((saved) => saved.lat === lat && saved.lng === lng),
    )
    .slice(0, MAX_RECENT_COUNT);
}
