import type { ReactElement } from 'react';
import { sizes } from '../theme';
import { Circle } from './Circle';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const [initial = ''] = name;
  return (
    <Circle size={sizes.roundButton} color="accentSurface">
      <Text aria-hidden variant="label" color="accent">
        {initial.toUpperCase()}
      </Text>
    </Circle>
  );
}
