import type { Restaurant } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, OfflineBanner, RemoteImage, Text } from '../../components';
import { ClosedBanner } from '../../components/catalog';
import { spacing } from '../../theme';
import { RestaurantSummary, useDeliveryText } from './RestaurantSummary';

const COVER_HEIGHT = 176;

interface MenuHeaderProps {
  restaurant: Restaurant;
  savedAt: number;
}

export function MenuHeader({ restaurant, savedAt }: MenuHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const deliveryText = useDeliveryText(restaurant);
  return (
    <>
      <RemoteImage
        imageUrl={restaurant.imageUrl}
        size="large"
        fallback="food"
        style={{ height: insets.top + COVER_HEIGHT }}
      />
      <Column gap="sm" style={styles.details}>
        <RestaurantSummary restaurant={restaurant} titleVariant="headline" detail={deliveryText} />
        {restaurant.description ? (
          <Text color="textSecondary">{restaurant.description}</Text>
        ) : null}
        {!restaurant.isOpen && <ClosedBanner nextOpenAt={restaurant.nextOpenAt} />}
        <OfflineBanner savedAt={savedAt} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg, paddingBottom: spacing.xs },
});
