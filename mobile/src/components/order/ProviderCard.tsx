import type { OrderProvider } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Rating } from '../Rating';
import { Text } from '../Text';

export function ProviderCard({
  provider,
}: {
  provider: OrderProvider | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!provider) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={provider.name} />
        <Column gap="none" flex={1}>
          <View style={styles.nameRow}>
            <Text variant="label" style={styles.name}>
              {provider.name}
            </Text>
            <Rating value={provider.rating} />
          </View>
          <Text variant="caption">
            {provider.vehicle ?? t(`orders.providerTypes.${provider.type}`)}
          </Text>
        </Column>
        {provider.plate ? (
          <Text weight="semibold" style={styles.plate}>
            {provider.plate}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  plate: {
    maxWidth: '40%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radii.small,
    borderColor: colors.textSecondary,
    letterSpacing: 0.5,
  },
}));
