import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../theme';
import { Chip } from './Chip';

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
  const [centers, setCenters] = useState(() => new Map<Value, number>());
  const selectedCenter = centers.get(value) ?? 0;
  const { width } = useWindowDimensions();
  const animated = !useReducedMotion();

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated });
  }, [selectedCenter, width, animated]);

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
          onLayout={({ nativeEvent: { layout } }) =>
            setCenters((previous) =>
              new Map(previous).set(option.value, layout.x + layout.width / 2),
            )
          }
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
