import type { Product } from '@wantaem/domain';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useProductQuery } from '../../api/queries/catalog';
import {
  Badge,
  Chip,
  Column,
  EmptyState,
  QueryState,
  RemoteImage,
  Row,
  Screen,
  showToast,
  Text,
} from '../../components';
import {
  ItemFooter,
  OptionPicker,
  StockBadge,
  useCategoryName,
  useItemForm,
  useStockText,
} from '../../components/catalog';
import { useFormat } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useCartProviders } from '../../stores/cartStore';
import { useIsOffline } from '../../stores/connectionStore';
import { radii } from '../../theme';
import { MerchantCard } from './MerchantCard';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useProductQuery(route.params.productId);
  if (query.data) {
    return (
      <ProductDetails
        product={query.data}
        savedAt={query.dataUpdatedAt}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={t('common.services.shop')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="shopping"
            title={t('shop.withdrawn')}
            action={{ label: t('shop.browse'), onPress: () => navigation.popTo('Shop') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface ProductDetailsProps {
  product: Product;
  savedAt: number;
  onRefresh: () => Promise<unknown>;
}

function ProductDetails({ product, ...screenProps }: ProductDetailsProps) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const getCategoryName = useCategoryName();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const { merchant, category, stock } = product;
  const form = useItemForm(
    { item: product, provider: { service: 'shop', id: merchant.id, name: merchant.name } },
    scrollRef,
  );
  const isOffline = useIsOffline();
  const isStockLow = useStockText(stock) !== null;
  const hasCart = useCartProviders('shop').length > 0;

  function returnToShop() {
    showToast(t('shop.added', { name: product.name }));
    navigation.goBack();
  }

  return (
    <Screen
      title={category ? getCategoryName(category) : t('common.services.shop')}
      headerRight={
        hasCart && (
          <Chip
            icon={ShoppingCart}
            label={t('catalog.cart.title')}
            onPress={() => navigation.navigate('ShopCart')}
          />
        )
      }
      scrollRef={scrollRef}
      footer={<ItemFooter form={form} isClosed={!merchant.isOpen} onSubmitted={returnToShop} />}
      {...screenProps}
    >
      <RemoteImage
        imageUrl={product.imageUrl}
        // The grid has already cached the medium file.
        size={isOffline ? 'medium' : 'large'}
        fallback="shopping"
        style={styles.image}
      />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {product.name}
        </Text>
        <Row style={styles.priceRow}>
          <Text variant="headline">{formatVatu(product.price)}</Text>
          {isStockLow ? (
            <StockBadge stock={stock} />
          ) : (
            <Badge tone="success" label={t('catalog.stock.available')} />
          )}
        </Row>
        {product.description ? <Text color="textSecondary">{product.description}</Text> : null}
      </Column>
      <OptionPicker form={form} />
      <MerchantCard merchant={merchant} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.1, borderRadius: radii.card },
  priceRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
