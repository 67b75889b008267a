import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import type { SingleChoiceProps } from './ChipRow';
import { Row } from './layout';

/** Wraps where `ChipRow` scrolls, so that a form shows every choice. */
export function ChipGroup<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { flexWrap: 'wrap', columnGap: spacing.sm } });
