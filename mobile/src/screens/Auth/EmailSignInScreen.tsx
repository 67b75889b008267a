import { zodResolver } from '@hookform/resolvers/zod';
import { loginInputSchema, registerInputSchema, type LoginInput } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppConfigQuery } from '../../api/queries/appConfig';
import { useEmailAuthMutation, type EmailAuthMode } from '../../api/queries/auth';
import {
  Button,
  EMAIL_INPUT_PROPS,
  ErrorBanner,
  FormTextField,
  Screen,
  SegmentedControl,
} from '../../components';
import type { ScreenProps } from '../../navigation';
import { PasswordField } from './PasswordField';

const MODES = ['login', 'register'] as const;

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<EmailAuthMode>('login');
  const { data: config } = useAppConfigQuery();
  const authMutation = useEmailAuthMutation(mode);
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm<LoginInput>({
    resolver: zodResolver(mode === 'login' ? loginInputSchema : registerInputSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((input) => {
    if (!authMutation.isPending) authMutation.mutate(input);
  });

  function changeMode(nextMode: EmailAuthMode) {
    setMode(nextMode);
    clearErrors();
    authMutation.reset();
  }

  return (
    <Screen
      title={t('auth.welcome.email')}
      footer={
        <Button
          label={t(`auth.email.${mode}`)}
          isLoading={authMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <SegmentedControl
        label={t('auth.email.mode')}
        options={MODES.map((value) => ({ value, label: t(`auth.email.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={control}
        name="email"
        label={t('auth.email.label')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password.label')}
        isNewPassword={mode === 'register'}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={authMutation.error} />
      {mode === 'login' && config?.isPasswordResetAvailable !== false && (
        <Button
          isCompact
          variant="plain"
          label={t('auth.password.forgot')}
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        />
      )}
    </Screen>
  );
}
