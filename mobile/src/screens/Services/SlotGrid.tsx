import type { Slot } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup, Text, Touchable } from '../../components';
import { useFormat } from '../../i18n';
import { createStyles, radii, sizes, spacing } from '../../theme';

const SKELETON_CELL_COUNT = 8;

interface SlotGridProps {
  slots: Slot[];
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
}

export function SlotGrid({ slots, selectedStart, onSelect }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('services.startTime')} style={styles.grid}>
      {slots.map(({ start, isAvailable }) => {
        const isSelected = start === selectedStart;
        return (
          <View key={start} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              label={formatTime(start)}
              isDisabled={!isAvailable}
              onPress={() => onSelect(start)}
              style={[
                styles.slot,
                isSelected && styles.selected,
                !isAvailable && styles.unavailable,
              ]}
            >
              <Text
                color={isSelected ? 'onAccent' : 'text'}
                style={!isAvailable && styles.unavailableText}
              >
                {formatTime(start)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function SlotGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={sizes.roundButton} radius={radii.image} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  slot: {
    minHeight: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
  unavailable: { opacity: 0.4 },
  unavailableText: { textDecorationLine: 'line-through' },
}));
