import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../theme';
import { Circle } from './Circle';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 42, tone }: IconCircleProps): ReactElement {
  return (
    <Circle size={size} color={tone && tones[tone].background}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={tone && tones[tone].foreground} />
    </Circle>
  );
}
