import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetStartInputSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendResetCodeMutation } from '../../api/queries/auth';
import {
  Button,
  EMAIL_INPUT_PROPS,
  ErrorBanner,
  FormTextField,
  Screen,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { mutate: sendCode, isPending, error } = useSendResetCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetStartInputSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit((input) => {
    if (!isPending) sendCode(input, { onSuccess: () => navigation.navigate('NewPassword', input) });
  });

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <Button
          label={t('auth.code.send')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="textSecondary">{t('auth.reset.introduction')}</Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={control}
        name="email"
        label={t('auth.email.label')}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
