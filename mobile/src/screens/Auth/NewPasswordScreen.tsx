import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetConfirmInputSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResetPasswordMutation, useSendResetCodeMutation } from '../../api/queries/auth';
import { Button, ErrorBanner, Screen, Text } from '../../components';
import { CodeField } from '../../components/account/CodeField';
import { ResendCodeButton } from '../../components/account/ResendCodeButton';
import { useInputErrorMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { PasswordField } from './PasswordField';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const getInputErrorMessage = useInputErrorMessage();
  const resendMutation = useSendResetCodeMutation();
  const { mutate: resetPassword, isPending, error } = useResetPasswordMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordResetConfirmInputSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submitForm = handleSubmit((input) => {
    if (!isPending) resetPassword(input);
  });

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button
          label={t('auth.reset.submit')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="textSecondary">{t('auth.code.sentToEmail', { email })}</Text>
      <CodeField
        value={field.value}
        error={fieldState.error && getInputErrorMessage(fieldState.error.message)}
        onChange={field.onChange}
        onComplete={() => setFocus('password')}
      />
      <PasswordField
        isNewPassword
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={error} />
      <ResendCodeButton mutation={resendMutation} input={{ email }} />
    </Screen>
  );
}
