import { calculateItemsSubtotal, countItemUnits } from '@wantaem/domain';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useProviderLines, type CartProvider } from '../../../stores/cartStore';
import { useDeliveryAddress } from '../../address';
import { useCheckout, type Checkout } from '../../checkout';
import { findLineIssue } from './lineIssue';
import { useCartCatalog } from './useCartCatalog';

interface CartCheckoutState {
  checkout: Checkout;
  hasLineIssue: boolean;
  isClosed: boolean;
  nextOpenAt: string | null;
}

const CartCheckoutContext = createContext<CartCheckoutState | null>(null);

export function useCartCheckout(): CartCheckoutState {
  const state = use(CartCheckoutContext);
  if (!state) throw new Error('useCartCheckout requires a CartCheckoutScope');
  return state;
}

interface CartCheckoutScopeProps {
  provider: CartProvider;
  refreshCatalog: () => Promise<unknown>;
  children: ReactNode;
}

/** Holds what depends on quantities, so that a change reaches the totals but not the screen. */
export function CartCheckoutScope({
  provider,
  refreshCatalog,
  children,
}: CartCheckoutScopeProps): ReactElement {
  const lines = useProviderLines(provider.id);
  const dropoff = useDeliveryAddress();
  const { findItem, restaurant, merchant } = useCartCatalog(provider, lines);
  const items = lines.map(({ refId, qty, options, note }) => ({ refId, qty, options, note }));
  const checkout = useCheckout(
    dropoff && { service: provider.service, providerId: provider.id, dropoff, items },
  );

  // Runs on entry, and whenever the server disagrees with the cart, so that the lines can say why.
  const { error, quote } = checkout;
  const differingSubtotal =
    quote?.subtotal === calculateItemsSubtotal(lines) ? undefined : quote?.subtotal;
  useEffect(() => void refreshCatalog(), [refreshCatalog]);
  useEffect(() => {
    if (error || differingSubtotal !== undefined) void refreshCatalog();
  }, [refreshCatalog, error, differingSubtotal]);

  const state = {
    checkout,
    hasLineIssue: lines.some((line) =>
      findLineIssue(line, findItem(line.refId), countItemUnits(lines, line.refId)),
    ),
    isClosed: (restaurant ?? merchant)?.isOpen === false,
    nextOpenAt: restaurant?.nextOpenAt ?? null,
  };
  return <CartCheckoutContext value={state}>{children}</CartCheckoutContext>;
}
