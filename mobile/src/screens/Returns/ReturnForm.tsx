import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateReturnRefund,
  countReturnableUnits,
  countReturnedUnits,
  LIMITS,
  returnInputSchema,
  type Order,
  type OrderReturn,
} from '@wantaem/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import * as z from 'zod';
import { useRequestReturnMutation } from '../../api/queries/returns';
import {
  Button,
  Card,
  CheckboxRow,
  ChipGroup,
  DiscardChangesSheet,
  ErrorBanner,
  FieldError,
  FormTextField,
  Screen,
  SectionHeading,
  showToast,
  Text,
  TotalRow,
} from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useIsOffline } from '../../stores/connectionStore';
import { ReturnLineRow } from './ReturnLineRow';

const formSchema = returnInputSchema.extend({ isUnopened: z.boolean().refine(Boolean) });
const COMMON_REASONS = ['size', 'description', 'wrongItem', 'unwanted'] as const;

export function ReturnForm({
  order,
  returns,
}: {
  order: Order;
  returns: OrderReturn[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const { mutate, isPending, isSuccess, error } = useRequestReturnMutation(order.id);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { items: [], reason: '', isUnopened: false },
  });
  const { value: lines, onChange: setLines } = useController({ control, name: 'items' }).field;
  const { value: isUnopened, onChange: setIsUnopened } = useController({
    control,
    name: 'isUnopened',
  }).field;
  const reason = useWatch({ control, name: 'reason' });
  const { errors, isDirty } = formState;
  const refundAmount = calculateReturnRefund(order, returns, lines);
  const commonReasons = COMMON_REASONS.map((key) => t(`returns.reasons.${key}`));

  // An effect, so that the discard prompt is already off when the screen closes.
  useEffect(() => {
    if (!isSuccess) return;
    showToast(t('returns.form.sent'));
    navigation.goBack();
  }, [isSuccess, navigation, t]);

  function setQuantity(orderItemId: string, qty: number) {
    const otherLines = lines.filter((line) => line.orderItemId !== orderItemId);
    setLines(qty > 0 ? [...otherLines, { orderItemId, qty }] : otherLines);
  }

  function submitForm() {
    void handleSubmit(
      (input) => mutate(input),
      ({ items }) =>
        items ? scrollRef.current?.scrollTo({ y: 0 }) : scrollRef.current?.scrollToEnd(),
    )();
  }

  return (
    <Screen
      title={t('returns.start')}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('returns.form.submit')}
            trailingText={lines.length > 0 ? formatVatu(refundAmount) : undefined}
            isLoading={isPending}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <SectionHeading title={t('returns.form.items')} />
      <Card padding="rows" outline={errors.items && 'danger'}>
        {order.items.map((item) => (
          <ReturnLineRow
            key={item.id}
            item={item}
            qty={countReturnedUnits(lines, item.id)}
            maxQty={countReturnableUnits(order, returns, item.id)}
            onChange={(qty) => setQuantity(item.id, qty)}
          />
        ))}
      </Card>
      <FieldError message={errors.items && t('returns.form.itemsRequired')} />
      <SectionHeading title={t('returns.form.why')} />
      <ChipGroup
        label={t('returns.form.why')}
        options={commonReasons.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldDirty: true, shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('returns.form.reason')}
        multiline
        maxLength={LIMITS.noteLength}
      />
      <Card padding="rows" outline={errors.isUnopened && 'danger'}>
        <CheckboxRow
          title={t('returns.form.unopened')}
          isSelected={isUnopened}
          onPress={() => setIsUnopened(!isUnopened)}
        />
      </Card>
      <FieldError message={errors.isUnopened && t('returns.form.unopenedRequired')} />
      <Card>
        <Text variant="caption">{t('returns.form.refundRule')}</Text>
        <TotalRow label={t('returns.expectedRefund')} amount={refundAmount} />
      </Card>
      <DiscardChangesSheet hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}
