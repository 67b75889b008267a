import { STATUS_FLOWS, type Order } from '@wantaem/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Circle, Icon, Row, Text } from '../../components';
import { useOrderText } from '../../components/order';
import { useFormat } from '../../i18n';
import { createStyles, spacing } from '../../theme';

const NODE_SIZE = 22;

/** Every stage of the order, with the time of those that it has reached. */
export function StatusTimeline({ order }: { order: Order }): ReactElement {
  const { formatRecentTime } = useFormat();
  const { getStatusLabel } = useOrderText();
  const styles = useStyles();
  const { statuses: flow } = STATUS_FLOWS[order.service];
  const statuses = order.bankTransfer ? ['awaiting_payment' as const, ...flow] : flow;
  const currentIndex = statuses.indexOf(order.status);
  return (
    <Card style={styles.card}>
      {statuses.map((status, index) => {
        const isReached = index <= currentIndex;
        const entry = order.statusHistory.find((candidate) => candidate.status === status);
        return (
          <Row key={status} accessible>
            <View style={styles.rail}>
              <View
                style={[styles.connector, index > 0 && styles[isReached ? 'reached' : 'pending']]}
              />
              <Circle size={NODE_SIZE} color={isReached ? 'accent' : 'border'}>
                {index < currentIndex ? (
                  <Icon icon={Check} size={14} color="onAccent" />
                ) : (
                  <Circle size={isReached ? 8 : NODE_SIZE - 4} color="surface" />
                )}
              </Circle>
              <View
                style={[
                  styles.connector,
                  status !== 'completed' && styles[index < currentIndex ? 'reached' : 'pending'],
                ]}
              />
            </View>
            <Text
              weight={index === currentIndex ? 'semibold' : 'regular'}
              color={isReached ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {getStatusLabel({ service: order.service, status })}
            </Text>
            {entry && <Text variant="caption">{formatRecentTime(entry.at)}</Text>}
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  pending: { backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  label: { flex: 1, paddingVertical: spacing.sm },
}));
