import { STATUS_FLOWS, type Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Row } from '../layout';

/** One segment for each status of the order's flow. The text beside it names the status. */
export function OrderProgressBar({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { statuses } = STATUS_FLOWS[order.service];
  const currentIndex = statuses.indexOf(order.status);
  return (
    <Row gap="xs" aria-hidden>
      {statuses.map((status, index) => (
        <View key={status} style={[styles.segment, index <= currentIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
