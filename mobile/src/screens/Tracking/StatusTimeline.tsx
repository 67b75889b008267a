import { STATUS_FLOWS, type Order } from '@wantaem/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Circle, Icon, Row, Text } from '../../components';
import { useOrderText } from '../../components/order';
import { useFormat } from '../../i18n';
import { createStyles } from '../../theme';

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
          <View key={status}>
            {index > 0 && <View style={[styles.connector, isReached && styles.reached]} />}
            <Row accessible>
              <Circle size={NODE_SIZE} color={isReached ? 'accent' : 'border'}>
                {index < currentIndex ? (
                  <Icon icon={Check} size={14} color="onAccent" />
                ) : (
                  <Circle size={isReached ? 8 : NODE_SIZE - 4} color="surface" />
                )}
              </Circle>
              <Text
                weight={index === currentIndex ? 'semibold' : 'regular'}
                color={isReached ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {getStatusLabel({ service: order.service, status })}
              </Text>
              {entry && <Text variant="caption">{formatRecentTime(entry.at)}</Text>}
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0 },
  connector: {
    width: 2,
    height: 14,
    marginLeft: NODE_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
  label: { flex: 1 },
}));
