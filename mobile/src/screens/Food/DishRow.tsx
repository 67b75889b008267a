import { countItemUnits, type CatalogItem } from '@wantaem/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, joinLabels, Row, Text, TouchableCard } from '../../components';
import { ItemImage, StockBadge, useStockText } from '../../components/catalog';
import { useFormat } from '../../i18n';
import { useCartStore } from '../../stores/cartStore';
import { spacing } from '../../theme';

interface DishRowProps {
  item: CatalogItem;
  height: number;
  onPress: (itemId: string) => void;
}

export const DishRow = memo(function DishRow({
  item,
  height,
  onPress,
}: DishRowProps): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().formatVatu(item.price);
  const stockText = useStockText(item.stock);
  const qty = useCartStore((state) => countItemUnits(state.lines, item.id));
  return (
    <TouchableCard
      label={joinLabels(
        item.name,
        item.description,
        price,
        stockText,
        qty > 0 && t('catalog.cart.unitCount', { qty }),
      )}
      onPress={() => onPress(item.id)}
      style={[styles.card, { height }]}
    >
      <Column gap="xs" flex={1}>
        {/* One text block, so that a name on two lines takes its second from the description. */}
        <Text variant="caption" numberOfLines={3}>
          <Text variant="label" style={styles.name}>
            {item.name}
          </Text>
          {item.description ? `\n${item.description}` : null}
        </Text>
        <Row gap="sm">
          <Text weight="semibold">{price}</Text>
          <StockBadge stock={item.stock} />
        </Row>
      </Column>
      <ItemImage service="food" imageUrl={item.imageUrl} size={88} />
      {qty > 0 && (
        <Badge tone="accent" label={t('orders.quantity', { value: qty })} style={styles.quantity} />
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 0,
    paddingRight: spacing.md,
  },
  name: { lineHeight: 21 },
  quantity: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
