import type { ServiceOffer } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Rating, RemoteImage, Row, Text } from '../../components';
import { radii } from '../../theme';
import { useOfferText } from './useOfferText';

interface OfferSummaryProps {
  offer: ServiceOffer;
  /** For the list, where offers are compared by image and price. */
  isLarge?: boolean;
}

export function OfferSummary({ offer, isLarge }: OfferSummaryProps): ReactElement {
  const { price } = useOfferText(offer);
  return (
    <Row>
      <RemoteImage
        imageUrl={offer.imageUrl}
        size="small"
        fallback="tools"
        style={[styles.image, isLarge && styles.largeImage]}
      />
      <Column gap={isLarge ? 'xs' : 'none'} flex={1}>
        <Text variant="label" numberOfLines={2}>
          {offer.name}
        </Text>
        <Row gap="sm">
          <Text variant="caption" numberOfLines={1} style={styles.professional}>
            {offer.professional.name}
          </Text>
          <Rating value={offer.professional.rating} />
        </Row>
        <Text variant={isLarge ? 'body' : 'caption'}>{price}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 60, aspectRatio: 1, borderRadius: radii.image },
  largeImage: { width: 84 },
  professional: { flexShrink: 1 },
});
