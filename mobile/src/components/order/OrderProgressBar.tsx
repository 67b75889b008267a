import { STATUS_FLOWS, type Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const BAR_HEIGHT = 4;
const GAP_PERCENT = 1.2;

/** One segment for each status of the order's flow. The text beside it names the status. */
export function OrderProgressBar({ order }: { order: Order }): ReactElement {
  const { colors } = useTheme();
  const { statuses } = STATUS_FLOWS[order.service];
  const currentIndex = statuses.indexOf(order.status);
  const stepPercent = (100 + GAP_PERCENT) / statuses.length;
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      {statuses.map((status, index) => (
        <Rect
          key={status}
          x={`${index * stepPercent}%`}
          width={`${stepPercent - GAP_PERCENT}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={index <= currentIndex ? colors.accent : colors.border}
        />
      ))}
    </Svg>
  );
}
