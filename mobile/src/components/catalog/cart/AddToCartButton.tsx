import { LIMITS } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addCartLine,
  findConflictingProvider,
  selectProviderLines,
  useCartStore,
  type CartLine,
  type CartProvider,
} from '../../../stores/cartStore';
import { Button, type ButtonProps } from '../../Button';
import { ConfirmSheet } from '../../sheet/ConfirmSheet';
import { showToast } from '../../Toast';

interface AddToCartButtonProps extends Omit<ButtonProps, 'onPress'> {
  provider: CartProvider;
  /** Returns null to refuse the press. */
  createLines: () => CartLine[] | null;
  onAdded: () => void;
}

/** Asks first when the food cart holds another restaurant's lines. */
export function AddToCartButton({
  provider,
  createLines,
  onAdded,
  ...buttonProps
}: AddToCartButtonProps): ReactElement {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<{ lines: CartLine[]; currentName: string } | null>(null);

  function addLines(lines: CartLine[]) {
    setPrompt(null);
    lines.forEach(addCartLine);
    onAdded();
  }

  function handlePress() {
    const lines = createLines();
    if (!lines) return;
    const orderLines = [...selectProviderLines(useCartStore.getState(), provider.id), ...lines];
    if (new Set(orderLines.map((line) => line.id)).size > LIMITS.orderLineCount) {
      return showToast(t('errors.api.ORDER_TOO_LARGE'), 'danger');
    }
    const conflictingProvider = findConflictingProvider(provider);
    if (conflictingProvider) setPrompt({ lines, currentName: conflictingProvider.name });
    else addLines(lines);
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      {prompt && (
        <ConfirmSheet
          isOpen
          title={t('food.newCart.title')}
          message={t('food.newCart.message', { current: prompt.currentName, next: provider.name })}
          confirmLabel={t('food.newCart.confirm')}
          cancelLabel={t('food.newCart.cancel')}
          onConfirm={() => addLines(prompt.lines)}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
