import type { Restaurant } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, RemoteImage, Text } from '../../components';
import { ClosedBanner } from '../../components/catalog';
import { spacing } from '../../theme';
import { RestaurantSummary, useDeliveryText } from './RestaurantSummary';

export const COVER_HEIGHT = 176;

export function MenuHeader({ restaurant }: { restaurant: Restaurant }): ReactElement {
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
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg, paddingBottom: spacing.xs },
});
