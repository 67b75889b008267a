import type { ReactElement } from 'react';
import { sizes } from '../theme';
import { Circle } from './Circle';
import { Text } from './Text';

export function Avatar({
  name,
  size = sizes.roundButton,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const [initial = ''] = name;
  return (
    <Circle size={size} color="accentSurface">
      <Text aria-hidden variant={size > sizes.serviceButton ? 'display' : 'label'} color="accent">
        {initial.toUpperCase()}
      </Text>
    </Circle>
  );
}
