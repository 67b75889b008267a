import type { ReactElement } from 'react';
import { spacing } from '../theme';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={{ paddingHorizontal: spacing.xs }}
    >
      {message}
    </Text>
  );
}
