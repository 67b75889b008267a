import { STATUS_FLOWS, type Order } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, joinDetails, Row, Text } from '../../components';
import { OrderProgressBar, useOrderText } from '../../components/order';

/** The width per step at which the longest label of any language fits. */
const MIN_STEP_WIDTH = 64;

/** Labels every step where they fit, and otherwise the current and the next one. */
export function StatusSteps({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { getStatusLabel } = useOrderText();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const { statuses } = STATUS_FLOWS[order.service];
  const currentIndex = statuses.indexOf(order.status);
  const completedLabel = t(order.service === 'taxi' ? 'common.done' : 'tracking.delivered');
  const labels = statuses.map((status) =>
    status === 'completed' ? completedLabel : getStatusLabel({ service: order.service, status }),
  );
  const summary = joinDetails(
    labels[currentIndex],
    t('tracking.step', { number: currentIndex + 1, total: labels.length }),
  );
  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <OrderProgressBar order={order} />
      {width / labels.length >= MIN_STEP_WIDTH * fontScale ? (
        <Row gap="xs" style={styles.labels}>
          {labels.map((label, index) => (
            <Text
              key={label}
              variant="caption"
              color={index === currentIndex ? 'text' : 'textSecondary'}
              style={[styles.fill, styles.stepLabel]}
            >
              {label}
            </Text>
          ))}
        </Row>
      ) : (
        <Row>
          <Text variant="caption" color="text" style={styles.fill}>
            {summary}
          </Text>
          <Text variant="caption">
            {t('tracking.nextStep', { label: labels[currentIndex + 1] })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  labels: { alignItems: 'flex-start' },
  stepLabel: { fontSize: 12 },
});
