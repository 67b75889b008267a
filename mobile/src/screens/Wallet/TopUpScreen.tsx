import { zodResolver } from '@hookform/resolvers/zod';
import { createParsedTextSchema, parseVatu, POLICY, topUpInputSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import {
  Button,
  Card,
  ErrorBanner,
  FormTextField,
  ListRow,
  PAYMENT_METHOD_ICONS,
  Row,
  Screen,
  Text,
  TouchableCard,
} from '../../components';
import { AttemptBanner, useAttempt } from '../../components/checkout';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { radii, spacing } from '../../theme';
import { PendingTransferCards } from '../BankTransfer/PendingTransferCards';
import { TopUpPreview } from './TopUpPreview';

const PRESET_AMOUNTS = [1000, 2000, 3000, 5000, 10_000, 20_000];

const formSchema = z.object({
  amount: createParsedTextSchema(parseVatu).pipe(topUpInputSchema.shape.amount),
});

export function TopUpScreen({ route }: ScreenProps<'TopUp'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatVatu } = useFormat();
  const { suggestedAmount } = route.params;
  const topUp = useAttempt('topUp');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: suggestedAmount ? formatNumber(suggestedAmount) : '' },
  });
  const amount = formSchema.safeParse(useWatch({ control })).data?.amount;

  const footer = (
    <>
      <AttemptBanner />
      <ErrorBanner error={topUp.failure?.error} />
      <Button
        label={t('common.continue')}
        trailingText={amount ? formatVatu(amount) : undefined}
        isLoading={topUp.isPending}
        isDisabled={topUp.isBlocked}
        onPress={() => void handleSubmit(topUp.sendRequest)()}
      />
    </>
  );
  return (
    <Screen title={t('wallet.topUp')} footer={footer}>
      <PendingTransferCards />
      <FormTextField
        control={control}
        name="amount"
        label={t('wallet.topUpForm.amount')}
        hint={t('wallet.topUpForm.range', {
          min: formatVatu(POLICY.topUp.minAmount),
          max: formatVatu(POLICY.topUp.maxAmount),
        })}
        placeholder={formatNumber(0)}
        textVariant="display"
        inputMode="numeric"
        selectTextOnFocus
      />
      <Row
        gap="sm"
        role="radiogroup"
        aria-label={t('wallet.topUpForm.presets')}
        style={styles.presets}
      >
        {PRESET_AMOUNTS.map((preset) => (
          <TouchableCard
            key={preset}
            label={formatVatu(preset)}
            isSelected={preset === amount}
            onPress={() => setValue('amount', formatNumber(preset), { shouldValidate: true })}
            style={styles.preset}
          >
            <Text variant="label" align="center">
              {formatNumber(preset)}
            </Text>
          </TouchableCard>
        ))}
      </Row>
      <Card padding="rows">
        <ListRow
          icon={PAYMENT_METHOD_ICONS.bank}
          iconColor="accent"
          title={t('common.paymentMethods.bank')}
          subtitle={t('wallet.topUpForm.bankHint')}
        />
      </Card>
      <TopUpPreview amount={amount ?? 0} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  presets: { flexWrap: 'wrap' },
  preset: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
    borderRadius: radii.control,
  },
});
