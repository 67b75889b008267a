import type { Restaurant } from '@wantaem/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinLabels, RemoteImage, TouchableCard, useRatingText } from '../../components';
import { useOpeningText } from '../../components/catalog';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { RestaurantSummary, useDeliveryText, useRestaurantSubtitle } from './RestaurantSummary';

export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
}: {
  restaurant: Restaurant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deliveryText = useDeliveryText(restaurant);
  const openingText = useOpeningText(restaurant.nextOpenAt);
  const subtitle = useRestaurantSubtitle(restaurant);
  const ratingText = `★ ${useRatingText(restaurant.rating)}`;
  const { id, name, isOpen, imageUrl, matchingDish } = restaurant;
  const detail = isOpen ? deliveryText : openingText;
  return (
    <TouchableCard
      padding="none"
      label={joinLabels(
        name,
        t(isOpen ? 'food.open' : 'food.closed'),
        subtitle,
        ratingText,
        detail,
      )}
      onPress={() => navigation.navigate('Menu', { restaurantId: id, matchingDish })}
    >
      <RemoteImage
        imageUrl={imageUrl}
        size="large"
        fallback="food"
        style={[styles.cover, !isOpen && styles.closed]}
      />
      <RestaurantSummary
        restaurant={restaurant}
        titleVariant="label"
        detail={detail}
        style={styles.summary}
      />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.4 },
  closed: { opacity: 0.45 },
  summary: { padding: spacing.lg, paddingTop: spacing.md },
});
