import {
  countItemUnits,
  LIMITS,
  resolveItemOptions,
  sumBy,
  type CatalogItem,
  type OptionChoice,
  type OptionGroup,
  type PricedOption,
} from '@wantaem/domain';
import { useRef, useState, type RefObject } from 'react';
import {
  createCartLine,
  useCartStore,
  type CartLine,
  type CartProvider,
} from '../../../stores/cartStore';
import { spacing } from '../../../theme';

export interface ItemFormOptions {
  item: CatalogItem;
  provider: CartProvider;
  /** The cart line that the form changes. Without it, the form adds a line. */
  editedLine?: CartLine;
}

export interface ItemForm extends ItemFormOptions {
  /** The chosen options, in the item's order. */
  options: PricedOption[];
  toggleOption: (group: OptionGroup, name: string) => void;
  qty: number;
  /** 0 when the cart already holds every available unit. */
  maxQty: number;
  setQty: (qty: number) => void;
  note: string;
  setNote: (note: string) => void;
  amount: number;
  /** The first group that blocked a submission and still does. */
  invalidGroup: string | null;
  setGroupOffset: (group: string, y: number) => void;
  /** Returns the line, or scrolls to the first invalid group and returns null. */
  submitLine: () => CartLine | null;
}

export function calculateMaxQuantity(
  stock: CatalogItem['stock'],
  otherLinesUnitCount: number,
): number {
  return Math.max(0, Math.min(stock ?? Infinity, LIMITS.quantity) - otherLinesUnitCount);
}

export function useItemForm(
  formOptions: ItemFormOptions,
  scrollRef: RefObject<{ scrollTo: (offset: { y: number }) => void } | null>,
): ItemForm {
  const { item, provider, editedLine } = formOptions;
  const [choices, setChoices] = useState<OptionChoice[]>(editedLine?.options ?? []);
  const [requestedQty, setQty] = useState(editedLine?.qty ?? 1);
  const [note, setNote] = useState(editedLine?.note ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const groupOffsetsRef = useRef(new Map<string, number>());
  const cartUnitCount = useCartStore((state) => countItemUnits(state.lines, item.id));

  const maxQty = calculateMaxQuantity(item.stock, cartUnitCount - (editedLine?.qty ?? 0));
  const qty = Math.max(1, Math.min(requestedQty, maxQty));
  // Derived from the item, which drops any choice that the provider has removed.
  const options = item.optionGroups
    .flatMap((group) => group.options.map((option) => ({ group: group.name, ...option })))
    .filter(({ group, name }) =>
      choices.some((choice) => choice.group === group && choice.name === name),
    );
  const resolution = resolveItemOptions(item, options);

  function toggleOption({ name: group, max, required }: OptionGroup, name: string) {
    const isChosen = options.some((option) => option.group === group && option.name === name);
    if (isChosen && required && max === 1) return;
    const otherOptions = options.filter(
      (option) => option.group !== group || (max > 1 && option.name !== name),
    );
    setChoices(isChosen ? otherOptions : [...otherOptions, { group, name }]);
  }

  function submitLine() {
    setIsSubmitted(true);
    if ('error' in resolution) {
      const y = groupOffsetsRef.current.get(resolution.error.group) ?? 0;
      scrollRef.current?.scrollTo({ y: y - spacing.md });
      return null;
    }
    const { id: refId, name, imageUrl } = item;
    return createCartLine(provider, {
      refId,
      name,
      imageUrl,
      qty,
      note: note.trim() || null,
      ...resolution,
    });
  }

  return {
    ...formOptions,
    options,
    toggleOption,
    qty,
    maxQty,
    setQty,
    note,
    setNote,
    amount: (item.price + sumBy(options, (option) => option.price)) * qty,
    invalidGroup: isSubmitted && 'error' in resolution ? resolution.error.group : null,
    setGroupOffset: (group, y) => groupOffsetsRef.current.set(group, y),
    submitLine,
  };
}
