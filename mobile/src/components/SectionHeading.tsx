import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

export function SectionHeading({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs }, title: { flex: 1 } });
