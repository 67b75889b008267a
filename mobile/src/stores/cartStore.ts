import { LIMITS, type CartService, type OrderLineInput, type QuoteItem } from '@wantaem/domain';
import { useShallow } from 'zustand/react/shallow';
import { createCustomerStore } from './createCustomerStore';
import { onOrderPlaced } from './orderPlacedEvents';

/** The restaurant or merchant that a line is ordered from. */
export interface CartProvider {
  service: CartService;
  id: string;
  name: string;
}

export interface CartLine extends QuoteItem {
  /** Equal for lines with the same item, options and note. */
  id: string;
  provider: CartProvider;
  /** `unitPrice` follows the catalogue; this is what it was when the customer chose the item. */
  initialUnitPrice: number;
}

export interface CartState {
  lines: CartLine[];
}

/** Holds both carts: the food lines, all of one restaurant, and the shop lines. */
export const useCartStore = createCustomerStore<CartState>(() => ({ lines: [] }), {
  name: 'cart',
  version: 1,
});

function getLineId({ refId, options = [], note }: OrderLineInput): string {
  return JSON.stringify([
    refId,
    options.map(({ group, name }) => [group, name]).sort(),
    note || null,
  ]);
}

export function createCartLine(provider: CartProvider, item: QuoteItem): CartLine {
  return { ...item, id: getLineId(item), provider, initialUnitPrice: item.unitPrice };
}

export function selectProviderLines({ lines }: CartState, providerId: string): CartLine[] {
  return lines.filter((line) => line.provider.id === providerId);
}

export function selectServiceLines({ lines }: CartState, service: CartService): CartLine[] {
  return lines.filter((line) => line.provider.service === service);
}

export function useProviderLines(providerId: string): CartLine[] {
  return useCartStore(useShallow((state) => selectProviderLines(state, providerId)));
}

/** Keeps its identity when only quantities change. */
export function useCartProviders(service: CartService): CartProvider[] {
  return useCartStore(
    useShallow((state) => {
      const providers = selectServiceLines(state, service).map((line) => line.provider);
      return [...new Map(providers.map((provider) => [provider.id, provider])).values()];
    }),
  );
}

/** The restaurant whose lines would be discarded by adding a line of `provider`. */
export function findConflictingProvider(provider: CartProvider): CartProvider | undefined {
  const [line] = selectServiceLines(useCartStore.getState(), 'food');
  return provider.service === 'food' && line?.provider.id !== provider.id
    ? line?.provider
    : undefined;
}

function updateLines(update: (lines: CartLine[]) => CartLine[]): void {
  const linesById = new Map<string, CartLine>();
  for (const line of update(useCartStore.getState().lines)) {
    const duplicate = linesById.get(line.id);
    if (duplicate) {
      linesById.set(line.id, { ...line, qty: Math.min(LIMITS.quantity, duplicate.qty + line.qty) });
    } else if (line.qty > 0) linesById.set(line.id, line);
  }
  useCartStore.setState({ lines: [...linesById.values()] });
}

export function addCartLine(line: CartLine): void {
  const conflictingProvider = findConflictingProvider(line.provider);
  updateLines((lines) => [
    ...lines.filter(({ provider }) => provider.id !== conflictingProvider?.id),
    line,
  ]);
}

export function updateCartLine(id: string, changes: Partial<CartLine>): void {
  updateLines((lines) => lines.map((line) => (line.id === id ? { ...line, ...changes } : line)));
}

export function removeCartLine(id: string): void {
  updateCartLine(id, { qty: 0 });
}

// An order may be confirmed long after it was sent, so units added meanwhile must stay.
onOrderPlaced((_order, input) => {
  if (!('items' in input)) return;
  const orderedQuantities = new Map(input.items.map((item) => [getLineId(item), item.qty]));
  updateLines((lines) =>
    lines.map((line) => ({ ...line, qty: line.qty - (orderedQuantities.get(line.id) ?? 0) })),
  );
});
