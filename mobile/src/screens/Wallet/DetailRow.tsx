import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../components';

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text selectable align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '70%' } });
