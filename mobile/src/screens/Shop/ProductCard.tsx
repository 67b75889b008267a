import type { Product } from '@wantaem/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels, RemoteImage, Text, TouchableCard } from '../../components';
import { StockBadge, useStockText } from '../../components/catalog';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { useShippingText } from './useShippingText';

export const ProductCard = memo(function ProductCard({
  product,
}: {
  product: Product;
}): ReactElement {
  const navigation = useAppNavigation();
  const price = useFormat().formatVatu(product.price);
  const shippingText = useShippingText()(product.merchant);
  const stockText = useStockText(product.stock);
  return (
    <TouchableCard
      padding="none"
      label={joinLabels(product.name, price, shippingText, stockText)}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={styles.card}
    >
      <RemoteImage
        imageUrl={product.imageUrl}
        size="medium"
        fallback="shopping"
        style={[styles.image, product.stock === 0 && styles.soldOut]}
      />
      <View style={styles.details}>
        <Text numberOfLines={2}>{product.name}</Text>
        <Text variant="label" weight="semibold">
          {price}
        </Text>
        <Text variant="caption">{shippingText}</Text>
      </View>
      <StockBadge stock={product.stock} style={styles.badge} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { aspectRatio: 1.28 },
  soldOut: { opacity: 0.45 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  details: { padding: spacing.md, paddingTop: 10 },
});
