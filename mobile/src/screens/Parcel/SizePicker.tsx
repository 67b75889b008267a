import { parcelSchema, type Parcel } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration, joinLabels, Row, Text, TouchableCard } from '../../components';
import { spacing } from '../../theme';
import type { ParcelForm } from './parcelForm';

const ILLUSTRATION_SIZES: Record<Parcel['size'], number> = { S: 34, M: 46, L: 58 };

export function SizePicker({ form }: { form: ParcelForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'size' });
  return (
    <Row role="radiogroup" aria-label={t('parcel.size')} gap="sm" style={styles.row}>
      {parcelSchema.shape.size.options.map((size) => {
        const name = t(`parcel.sizes.${size}.name`);
        const example = t(`parcel.sizes.${size}.example`);
        return (
          <TouchableCard
            key={size}
            label={joinLabels(name, example)}
            isSelected={size === field.value}
            onPress={() => field.onChange(size)}
            style={styles.card}
          >
            <View style={styles.illustration}>
              <Illustration name="parcel" size={ILLUSTRATION_SIZES[size]} />
            </View>
            <Text variant="label" align="center">
              {name}
            </Text>
            <Text variant="caption" align="center">
              {example}
            </Text>
          </TouchableCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  illustration: { height: ILLUSTRATION_SIZES.L, justifyContent: 'center' },
});
