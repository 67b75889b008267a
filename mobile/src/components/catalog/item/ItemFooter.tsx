import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { updateCartLine } from '../../../stores/cartStore';
import { useIsOffline } from '../../../stores/connectionStore';
import { Button } from '../../Button';
import { Row } from '../../layout';
import { QuantityStepper } from '../../QuantityStepper';
import { Text } from '../../Text';
import { AddToCartButton } from '../cart/AddToCartButton';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import type { ItemForm } from './useItemForm';

interface ItemFooterProps {
  form: ItemForm;
  isClosed?: boolean;
  onSubmitted: () => void;
}

function findDisabledReason(form: ItemForm, isClosed: boolean, isOffline: boolean) {
  if (isClosed) return 'closed';
  if (form.item.stock === 0) return 'soldOut';
  if (form.maxQty === 0) return 'allInCart';
  return isOffline && !form.editedLine ? 'offline' : null;
}

/** The quantity, and the button that adds the item to the cart or saves the edited line. */
export function ItemFooter({ form, isClosed = false, onSubmitted }: ItemFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const isNarrow = useIsNarrowScreen();
  const { editedLine } = form;
  const disabledReason = findDisabledReason(form, isClosed, useIsOffline());
  const buttonProps = {
    trailingText: formatVatu(form.amount),
    isDisabled: disabledReason !== null,
    style: !isNarrow && { flex: 1 },
  };

  function createLines() {
    const line = form.submitLine();
    return line && [line];
  }

  function saveLine(id: string) {
    const line = form.submitLine();
    if (!line) return;
    updateCartLine(id, line);
    onSubmitted();
  }

  const button = editedLine ? (
    <Button label={t('catalog.update')} onPress={() => saveLine(editedLine.id)} {...buttonProps} />
  ) : (
    <AddToCartButton
      label={t('common.add')}
      provider={form.provider}
      createLines={createLines}
      onAdded={onSubmitted}
      {...buttonProps}
    />
  );

  return (
    <>
      {disabledReason && (
        <Text role="status" variant="caption" color="warning" align="center">
          {t(`catalog.disabled.${disabledReason}`)}
        </Text>
      )}
      <Row gap="sm">
        {isNarrow && (
          <Text variant="label" style={{ flex: 1 }}>
            {t('catalog.quantityTitle')}
          </Text>
        )}
        <QuantityStepper
          isLarge
          label={t('catalog.quantity')}
          value={form.qty}
          max={form.maxQty}
          onChange={form.setQty}
        />
        {!isNarrow && button}
      </Row>
      {isNarrow && button}
    </>
  );
}
