import { countItemUnits, resolveItemOptions } from '@wantaem/domain';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n';
import {
  removeCartLine,
  updateCartLine,
  useCartStore,
  type CartLine,
} from '../../../stores/cartStore';
import { spacing } from '../../../theme';
import { Banner } from '../../Banner';
import { joinDetails, joinLabels } from '../../joinText';
import { Column, Row } from '../../layout';
import { QuantityStepper } from '../../QuantityStepper';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { ItemImage } from '../item/ItemImage';
import { ItemSheet } from '../item/ItemSheet';
import { calculateMaxQuantity } from '../item/useItemForm';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { findLineIssue } from './lineIssue';
import { useCartCatalog } from './useCartCatalog';

/** Memoised, and the store keeps unchanged lines, so a quantity change renders only its own row. */
export const CartLineRow = memo(function CartLineRow({ line }: { line: CartLine }): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const isNarrow = useIsNarrowScreen();
  const [isEditing, setIsEditing] = useState(false);
  const { id, name, provider, qty, unitPrice, initialUnitPrice } = line;
  const item = useCartCatalog(provider, [line]).findItem(line.refId);
  const unitCount = useCartStore((state) => countItemUnits(state.lines, line.refId));
  const issue = findLineIssue(line, item, unitCount);

  useEffect(() => {
    const resolution = item && resolveItemOptions(item, line.options);
    if (resolution && 'unitPrice' in resolution && resolution.unitPrice !== line.unitPrice) {
      updateCartLine(line.id, resolution);
    }
  }, [item, line]);

  const details = joinDetails(...line.options.map((option) => option.name), line.note);
  const amount = formatVatu(unitPrice * qty);
  const issueActions = {
    unavailable: { label: t('common.remove'), onPress: () => removeCartLine(id) },
    optionsChanged: { label: t('common.edit'), onPress: () => setIsEditing(true) },
    lowStock: undefined,
  };
  const amountText = <Text weight="medium">{amount}</Text>;
  const stepper = issue !== 'unavailable' && (
    <QuantityStepper
      label={name}
      value={qty}
      max={calculateMaxQuantity(item?.stock ?? null, unitCount - qty)}
      onChange={(value) => updateCartLine(id, { qty: value })}
      onRemove={() => removeCartLine(id)}
    />
  );
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Touchable
          label={joinLabels(name, details, amount)}
          accessibilityHint={t('common.edit')}
          isDisabled={!item}
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        >
          <ItemImage service={provider.service} imageUrl={line.imageUrl} size={52} />
          <Column gap="none" flex={1}>
            <Text numberOfLines={2}>{name}</Text>
            {details ? (
              <Text variant="caption" numberOfLines={3}>
                {details}
              </Text>
            ) : null}
            {!isNarrow && amountText}
          </Column>
        </Touchable>
        {!isNarrow && stepper}
      </Row>
      {isNarrow && (
        <Row style={styles.amountRow}>
          {amountText}
          {stepper}
        </Row>
      )}
      {issue && (
        <Banner
          tone="danger"
          message={t(`catalog.line.${issue}`, { name, stock: item?.stock })}
          action={issueActions[issue]}
        />
      )}
      {!issue && unitPrice !== initialUnitPrice && (
        <Banner
          tone="warning"
          message={t('catalog.line.priceChanged', {
            name,
            previous: formatVatu(initialUnitPrice),
            current: formatVatu(unitPrice),
          })}
        />
      )}
      {isEditing && item && (
        <ItemSheet
          item={item}
          provider={provider}
          editedLine={line}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amountRow: { justifyContent: 'space-between' },
});
