import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { useFillColor } from './surface';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: 'filled' | 'primary' | 'plain';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  variant = 'filled',
  color = variant === 'primary' ? 'onAccent' : 'text',
  size = variant === 'plain' ? sizes.touchTarget : sizes.roundButton,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const backgroundColors = { filled: colors[fillColor], primary: colors.accent, plain: undefined };
  return (
    <Touchable
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: backgroundColors[variant] },
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.43)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.35 },
});
