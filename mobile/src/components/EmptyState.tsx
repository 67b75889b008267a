import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Circle } from './Circle';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';
import { Column } from './layout';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 720;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const circleSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 90 : 132;
  return (
    <Column gap="lg" style={styles.container}>
      <Circle size={circleSize}>
        <Illustration name={illustration} size={circleSize * 0.6} />
      </Circle>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
});
