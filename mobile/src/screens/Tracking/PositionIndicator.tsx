import type { Order } from '@wantaem/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Column, Row, Text } from '../../components';
import { useTrackedPosition, type PositionStatus } from '../../components/order';
import { useFormat } from '../../i18n';
import { createStyles, radii, spacing } from '../../theme';

interface StatusPillProps {
  status: PositionStatus;
  lastKnownAt: string | undefined;
}

const StatusPill = memo(function StatusPill({ status, lastKnownAt }: StatusPillProps) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const styles = useStyles();
  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.pill}>
      <Circle size={8} color={status === 'live' ? 'success' : 'warning'} />
      <Column gap="none" style={styles.text}>
        <Text color={status === 'live' ? 'text' : 'warning'}>
          {t(`tracking.position.${status}`)}
        </Text>
        {lastKnownAt ? (
          <Text variant="caption">
            {t('tracking.position.lastKnown', { time: formatRecentTime(lastKnownAt) })}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
});

export function PositionIndicator({ order }: { order: Order }): ReactElement | null {
  const { ping, status } = useTrackedPosition(order);
  if (!ping && status === 'live') return null;
  return <StatusPill status={status} lastKnownAt={status === 'live' ? undefined : ping?.at} />;
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
