import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../theme';
import { Chip } from './Chip';

/** Keeps part of the previous chip visible beside the selected one. */
const SCROLL_MARGIN = 80;

export interface SingleChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls to the screen's edges, so its parent must have the standard screen padding. */
export function ChipRow<Value extends string | number | null | undefined>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());
  const animated = !useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (offsetsRef.current.get(value) ?? 0) - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated });
  }, [value, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onLayout={(event) => offsetsRef.current.set(option.value, event.nativeEvent.layout.x)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -3 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
