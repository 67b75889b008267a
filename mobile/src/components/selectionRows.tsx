import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../theme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectionRowProps extends Omit<ListRowProps, 'trailing' | 'role' | 'aria-checked'> {
  isSelected: boolean;
  onPress: () => void;
}

/** The indicator leads the row, or trails it when the row has an icon. */
function ChoiceRow({
  indicator,
  isSelected,
  ...rowProps
}: SelectionRowProps & { role: 'radio' | 'checkbox'; indicator: ReactElement }) {
  const slots =
    rowProps.icon || rowProps.leading
      ? { trailing: indicator }
      : { leading: indicator, trailing: null };
  return <ListRow aria-checked={isSelected} {...rowProps} {...slots} />;
}

export function RadioRow(props: SelectionRowProps): ReactElement {
  const styles = useStyles();
  const indicator = <View style={[styles.indicator, props.isSelected && styles.selectedRadio]} />;
  return <ChoiceRow role="radio" indicator={indicator} {...props} />;
}

export function CheckboxRow(props: SelectionRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, styles.checkbox, props.isSelected && styles.filled]}>
      {props.isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
  return <ChoiceRow role="checkbox" indicator={indicator} {...props} />;
}

/** The whole row is the control, so the switch is drawn instead of nesting a second control. */
export function SwitchRow({ isSelected, ...rowProps }: SelectionRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View
      style={[styles.indicator, styles.track, isSelected && [styles.filled, styles.selectedTrack]]}
    >
      <Circle size={20} color={isSelected ? 'onAccent' : 'textSecondary'} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: radii.round,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
  checkbox: { borderRadius: 7 },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  track: { width: 48, height: 28, paddingHorizontal: 3, alignItems: 'flex-start' },
  selectedTrack: { alignItems: 'flex-end' },
}));
