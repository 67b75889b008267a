import { LIMITS } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormTextField, PHONE_INPUT_PROPS, Row } from '../../components';
import type { ParcelForm } from './parcelForm';

/** Narrower than this, a label would wrap, so each field takes a row of its own. */
const MIN_FIELD_WIDTH = 165;

type FieldName = Parameters<ParcelForm['setFocus']>[0];

export function ParcelFields({ form }: { form: ParcelForm }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldProps = {
    control: form.control,
    style: [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }],
  };
  const createNextProps = (nextField: FieldName) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    }) as const;

  // Autofill is off for the receiver, because it would offer the sender's own details.
  return (
    <Row gap="sm" style={styles.grid}>
      <FormTextField
        {...fieldProps}
        {...createNextProps('contents')}
        name="weightKg"
        label={t('parcel.weight', { max: LIMITS.parcelWeightKg })}
        inputMode="decimal"
      />
      <FormTextField
        {...fieldProps}
        {...createNextProps('receiverName')}
        name="contents"
        label={t('parcel.contents')}
      />
      <FormTextField
        {...fieldProps}
        {...createNextProps('receiverPhone')}
        name="receiverName"
        label={t('orders.receiver')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        {...PHONE_INPUT_PROPS}
        name="receiverPhone"
        label={t('parcel.receiverPhone')}
        autoComplete="off"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
