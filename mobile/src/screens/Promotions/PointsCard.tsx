import { POLICY } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointsQuery } from '../../api/queries/promotions';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  Illustration,
  ListRow,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components';
import { AttemptBanner, useAttempt } from '../../components/checkout';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { radii, spacing } from '../../theme';

const { vatuPerPoint, redemptionPoints, redemptionValue } = POLICY.loyalty;

function Redemption({ points, isRefreshing }: { points: number; isRefreshing: boolean }) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const redemption = useAttempt('redemption');
  const amount = formatVatu(redemptionValue);
  return (
    <>
      <AttemptBanner />
      <ErrorBanner error={redemption.failure?.error} />
      {points < redemptionPoints ? (
        <ProgressBar
          label={t('promotions.points.remaining', { count: redemptionPoints - points, amount })}
          fraction={Math.max(0, points) / redemptionPoints}
        />
      ) : (
        <Button
          label={t('promotions.points.redeem', { points: redemptionPoints, amount })}
          isLoading={redemption.isPending || isRefreshing}
          isDisabled={redemption.isBlocked}
          onPress={() => redemption.sendRequest({})}
        />
      )}
    </>
  );
}

export function PointsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const query = usePointsQuery();

  if (query.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={220} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (query.data === undefined) {
    return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <Card style={{ paddingBottom: spacing.xs }}>
      <Row>
        <Column accessible testID="loyalty-points" gap="none" flex={1}>
          <Text variant="caption">{t('promotions.points.title')}</Text>
          <Text variant="display">{formatNumber(query.data)}</Text>
        </Column>
        <Illustration name="shell" size={64} />
      </Row>
      <Text variant="caption">
        {t('promotions.points.rule', { amount: formatVatu(vatuPerPoint) })}
      </Text>
      <Redemption points={query.data} isRefreshing={query.isFetching} />
      <ListRow
        title={t('promotions.history.title')}
        titleColor="accent"
        onPress={() => navigation.navigate('PointsHistory')}
      />
    </Card>
  );
}
