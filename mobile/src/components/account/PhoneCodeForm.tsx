import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatPhone,
  phoneVerifyInputSchema,
  type PhoneStartInput,
  type PhoneVerifyInput,
} from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AuthMutation } from '../../api/queries/auth';
import { useErrorMessage, useInputErrorMessage } from '../../i18n';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface PhoneCodeFormProps {
  phone: string;
  resendMutation: AuthMutation<PhoneStartInput>;
  verification: { isPending: boolean; error: unknown; reset: () => void };
  onSubmit: (input: PhoneVerifyInput) => void;
}

export function PhoneCodeForm({
  phone,
  resendMutation,
  verification,
  onSubmit,
}: PhoneCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getInputErrorMessage = useInputErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneVerifyInputSchema),
    defaultValues: { phone, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const serverError = verification.error ? getErrorMessage(verification.error) : undefined;

  function submitForm() {
    if (!verification.isPending) void handleSubmit((input) => onSubmit(input))();
  }

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={verification.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">
        {t('auth.code.sentToPhone', { phone: formatPhone(phone).replaceAll(' ', '\u00a0') })}
      </Text>
      <CodeField
        value={field.value}
        error={fieldState.error ? getInputErrorMessage(fieldState.error.message) : serverError}
        onChange={(code) => {
          field.onChange(code);
          if (verification.error) verification.reset();
        }}
        onComplete={submitForm}
      />
      <ResendCodeButton mutation={resendMutation} input={{ phone }} />
    </Screen>
  );
}
