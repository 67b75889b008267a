import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMenuQuery } from '../../api/queries/catalog';
import { OfflineBanner, QueryState, Screen } from '../../components';
import { useDeliveryAddress } from '../../components/address';
import { CartButton, ItemSheet } from '../../components/catalog';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation';
import { useCartProviders } from '../../stores/cartStore';
import { useIsOffline } from '../../stores/connectionStore';
import { createStyles, spacing } from '../../theme';
import { MenuList } from './MenuList';
import { MenuSkeleton } from './MenuSkeleton';

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const { restaurantId, matchingDish } = route.params;
  const query = useMenuQuery(restaurantId, useDeliveryAddress());
  const hasCart = useCartProviders('food').some(({ id }) => id === restaurantId);
  const hasFooter = useIsOffline() || query.isRefetchError || hasCart;
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const menu = query.data;
  if (query.isLoading) {
    return (
      <View style={styles.screen}>
        <MenuSkeleton />
      </View>
    );
  }
  if (!menu) {
    return (
      <Screen title={t('common.services.food')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const openItem = menu.items.find(({ id }) => id === openItemId);
  return (
    <View style={styles.screen}>
      <MenuList
        menu={menu}
        matchingDish={matchingDish}
        bottomPadding={hasFooter ? 0 : bottomPadding}
        onRefresh={query.refetch}
        onItemPress={setOpenItemId}
      />
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <OfflineBanner savedAt={query.dataUpdatedAt} />
          {hasCart && <CartButton service="food" />}
        </View>
      )}
      {openItem && (
        <ItemSheet
          key={openItem.id}
          item={openItem}
          provider={{ service: 'food', id: restaurantId, name: menu.restaurant.name }}
          isProviderClosed={!menu.restaurant.isOpen}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
