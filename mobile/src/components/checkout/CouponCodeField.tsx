import { zodResolver } from '@hookform/resolvers/zod';
import { saveCouponInputSchema, type CustomerCoupon } from '@wantaem/domain';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveCouponMutation } from '../../api/queries/promotions';
import { useErrorMessage } from '../../i18n';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

interface CouponCodeFieldProps {
  submitLabel: string;
  onSaved: (coupon: CustomerCoupon) => void;
}

export function CouponCodeField({ submitLabel, onSaved }: CouponCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const mutation = useSaveCouponMutation();
  const form = useForm({
    resolver: zodResolver(saveCouponInputSchema),
    defaultValues: { code: '' },
  });
  const submitCode = form.handleSubmit((input) =>
    mutation.mutate(input, {
      onSuccess: (coupon) => {
        form.reset();
        onSaved(coupon);
      },
    }),
  );
  return (
    <FormTextField
      control={form.control}
      name="code"
      label={t('promotions.enterCode')}
      isLabelHidden
      icon={TicketPercent}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onChangeText={mutation.reset}
      onSubmitEditing={() => void submitCode()}
      trailing={
        <Button
          variant="plain"
          isCompact
          label={submitLabel}
          isLoading={mutation.isPending}
          onPress={() => void submitCode()}
        />
      }
    />
  );
}
