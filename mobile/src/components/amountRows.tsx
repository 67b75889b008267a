import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n';
import type { ColorName } from '../theme';
import { Column, Divider, Row } from './layout';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  /** Vatu; a negative amount is shown with a minus sign. */
  amount: number;
  color?: ColorName;
}

export function AmountRow({ label, amount, color }: AmountRowProps): ReactElement {
  const { formatVatu } = useFormat();
  return (
    <Row accessible>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text color={color}>{formatVatu(amount)}</Text>
    </Row>
  );
}

export function TotalRow({ label, amount, color }: AmountRowProps): ReactElement {
  const { formatVatu } = useFormat();
  return (
    <Column gap="sm">
      <Divider />
      <Row accessible>
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
        <Text variant="title" color={color}>
          {formatVatu(amount)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
