import type { SlotDay } from '@wantaem/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SectionHeading, Text, TouchableCard } from '../../components';
import { useFormat } from '../../i18n';
import { radii, spacing } from '../../theme';

const DAY_WIDTH = 62;
/** The days before the selected one that stay in view when the row first scrolls to it. */
const LEADING_WIDTH = spacing.lg + 3 * (DAY_WIDTH + spacing.sm);

interface DayPickerProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayPicker({ days, selectedDate, onSelect }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const month = formatPattern(selectedDate, 'MMMM');
  return (
    <>
      <SectionHeading title={month.charAt(0).toUpperCase() + month.slice(1)} />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('services.day')}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {days.map(({ date, isAvailable }) => (
          <TouchableCard
            key={date}
            label={formatPattern(date, 'ddd D, MMMM')}
            isSelected={date === selectedDate}
            isDisabled={!isAvailable}
            onPress={() => onSelect(date)}
            onLayout={({ nativeEvent: { layout } }) => {
              if (date !== selectedDate) return;
              scrollRef.current?.scrollTo({
                x: Math.max(0, layout.x - LEADING_WIDTH),
                animated: false,
              });
            }}
            style={[styles.day, !isAvailable && styles.unavailable]}
          >
            <Text variant="caption">{formatPattern(date, 'ddd')}</Text>
            <Text variant="title">{formatPattern(date, 'D')}</Text>
          </TouchableCard>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: DAY_WIDTH,
    alignItems: 'center',
    gap: 0,
    padding: 11,
    borderRadius: radii.control,
  },
  unavailable: { opacity: 0.4 },
});
