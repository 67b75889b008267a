import { POLICY, type ServiceOffer } from '@wantaem/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  Column,
  Icon,
  ListRow,
  Rating,
  RemoteImage,
  Row,
  Text,
} from '../../components';
import { radii } from '../../theme';
import { useOfferText } from './useOfferText';

export function OfferDetails({ offer }: { offer: ServiceOffer }): ReactElement {
  const { t } = useTranslation();
  const { price, duration } = useOfferText(offer);
  const { professional, inclusions, priceType } = offer;
  const { serviceFreeHours: hours, serviceFeePercent: percent } = POLICY.cancellation;
  return (
    <>
      <RemoteImage imageUrl={offer.imageUrl} size="large" fallback="tools" style={styles.image} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {offer.name}
        </Text>
        {offer.description ? <Text color="textSecondary">{offer.description}</Text> : null}
      </Column>
      <Card padding="rows">
        <ListRow
          leading={<Avatar name={professional.name} />}
          title={professional.name}
          subtitle={
            professional.ratingCount > 0
              ? t('services.ratingCount', { count: professional.ratingCount })
              : t('orders.providerTypes.professional')
          }
          trailing={<Rating value={professional.rating} color="text" />}
        />
      </Card>
      <Card padding="rows">
        <ListRow
          icon={Tag}
          iconColor="accent"
          title={price}
          subtitle={t('services.priceGuarantee')}
        />
        <ListRow
          icon={Clock}
          iconColor="accent"
          title={duration}
          subtitle={t(`services.durationHints.${priceType}`)}
        />
      </Card>
      {inclusions.length > 0 && (
        <Card>
          <Text role="heading" variant="label">
            {t('services.inclusions')}
          </Text>
          {inclusions.map((inclusion, index) => (
            <Row key={index}>
              <Icon icon={Check} size={18} color="success" />
              <Text style={styles.inclusion}>{inclusion}</Text>
            </Row>
          ))}
        </Card>
      )}
      <Banner
        tone="success"
        icon={ShieldCheck}
        message={t('services.cancellation.policy', { hours, percent })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.6, borderRadius: radii.card },
  inclusion: { flex: 1 },
});
