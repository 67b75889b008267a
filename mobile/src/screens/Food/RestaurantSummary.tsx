import { TARIFFS, type Restaurant } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge, joinDetails, Rating, Row, Text } from '../../components';
import { useDeliveryAddress } from '../../components/address';
import { useCategoryName } from '../../components/catalog';
import { useFormat } from '../../i18n';
import type { TextVariant } from '../../theme';

export function useDeliveryText({ delivery }: Restaurant): string {
  const { t } = useTranslation();
  const { formatDuration, formatVatu } = useFormat();
  const hasAddress = useDeliveryAddress() !== null;
  if (delivery) {
    return joinDetails(
      formatDuration(delivery.minutes),
      t('food.deliveryFee', { amount: formatVatu(delivery.fee) }),
    );
  }
  return hasAddress
    ? t('food.noDelivery')
    : t('food.minDeliveryFee', { amount: formatVatu(TARIFFS.foodDelivery.base) });
}

export function useRestaurantSubtitle({ cuisines, matchingDish }: Restaurant): string {
  const getCategoryName = useCategoryName();
  return matchingDish ?? joinDetails(...cuisines.map(getCategoryName));
}

interface RestaurantSummaryProps {
  restaurant: Restaurant;
  titleVariant: TextVariant;
  /** Follows the rating. */
  detail: string;
  style?: StyleProp<ViewStyle>;
}

export function RestaurantSummary({
  restaurant,
  titleVariant,
  detail,
  style,
}: RestaurantSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { name, isOpen, matchingDish, rating } = restaurant;
  const subtitle = useRestaurantSubtitle(restaurant);
  return (
    <View style={[styles.summary, style]}>
      <Row>
        <Text role="heading" variant={titleVariant} style={styles.fill}>
          {name}
        </Text>
        <Badge
          label={t(isOpen ? 'food.open' : 'food.closed')}
          tone={isOpen ? 'success' : 'neutral'}
        />
      </Row>
      {subtitle ? (
        <Text variant="caption" color={matchingDish ? 'accent' : undefined}>
          {subtitle}
        </Text>
      ) : null}
      <Row gap="xs" style={styles.details}>
        <Rating value={rating} color="text" />
        <Text variant="caption" color="text" style={styles.fill}>
          {`· ${detail}`}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  details: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
