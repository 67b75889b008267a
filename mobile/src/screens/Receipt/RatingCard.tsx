import type { Order } from '@wantaem/domain';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRateOrderMutation } from '../../api/queries/orders';
import { Button, Card, ErrorBanner, Icon, Row, Text, Touchable } from '../../components';
import { sizes } from '../../theme';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** A rating is final, so the stars only select it and a button sends it. */
export function RatingCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const rating = useRateOrderMutation(order.id);
  const [selectedStars, setSelectedStars] = useState(0);
  const isRated = order.rating !== null;
  const stars = order.rating ?? selectedStars;
  const title = isRated
    ? t('receipt.rating.thanks')
    : t('receipt.rating.prompt', { name: order.provider?.name ?? order.title });
  return (
    <Card>
      <Text variant="label" align="center" aria-live="polite">
        {title}
      </Text>
      <Row gap="xs" role="radiogroup" aria-label={title} style={styles.stars}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === stars}
            label={t('receipt.rating.stars', { count })}
            isDisabled={isRated || rating.isPending}
            onPress={() => setSelectedStars(count)}
            style={styles.star}
          >
            <Icon
              icon={Star}
              size={30}
              isFilled={count <= stars}
              color={count <= stars ? 'accent' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </Row>
      {!isRated && stars > 0 && (
        <>
          <ErrorBanner error={rating.error} />
          <Button
            isCompact
            label={t('receipt.rating.send')}
            isLoading={rating.isPending}
            onPress={() => rating.mutate({ stars })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
