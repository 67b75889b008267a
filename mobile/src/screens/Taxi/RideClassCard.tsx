import type { Quote, RideClass } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Illustration,
  joinLabels,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
  TouchableCard,
} from '../../components';
import { useFormat } from '../../i18n';
import { radii, spacing } from '../../theme';

const CLASS_ILLUSTRATIONS = { standard: 'taxi', premium: 'suv' } as const;

interface RideClassCardProps {
  rideClass: RideClass;
  /** The fare is hidden while this is undefined. */
  quote: Quote | undefined;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function RideClassCard({
  rideClass,
  quote,
  isLoading,
  ...cardProps
}: RideClassCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatVatu } = useFormat();
  const name = t(`taxi.classes.${rideClass}`);
  const fare = quote && formatVatu(quote.total);
  const availability =
    quote &&
    (quote.pickupEtaMinutes === null
      ? t('taxi.noDriverNearby')
      : t('taxi.driverEta', { duration: formatDuration(quote.pickupEtaMinutes) }));
  return (
    <TouchableCard label={joinLabels(name, availability, fare)} style={styles.card} {...cardProps}>
      <Row>
        <Illustration name={CLASS_ILLUSTRATIONS[rideClass]} size={48} />
        <Column gap="none" flex={1}>
          <Text variant="label">{name}</Text>
          {quote && <Text variant="caption">{availability}</Text>}
        </Column>
        {quote && (
          <Column gap="none">
            <Text variant="label" weight="semibold" style={styles.fare}>
              {fare}
            </Text>
            {quote.discount > 0 && (
              <Text variant="caption" align="right" style={styles.undiscountedFare}>
                {formatVatu(quote.subtotal)}
              </Text>
            )}
          </Column>
        )}
        {!quote && isLoading && (
          <SkeletonGroup>
            <Skeleton width={88} height={18} />
          </SkeletonGroup>
        )}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radii.control },
  fare: { fontSize: 18 },
  undiscountedFare: { textDecorationLine: 'line-through' },
});
