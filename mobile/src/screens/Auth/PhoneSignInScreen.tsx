import { zodResolver } from '@hookform/resolvers/zod';
import { phoneStartInputSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendSignInCodeMutation } from '../../api/queries/auth';
import {
  Button,
  ErrorBanner,
  FormTextField,
  PHONE_INPUT_PROPS,
  Screen,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation';

export function PhoneSignInScreen({ navigation }: ScreenProps<'PhoneSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { mutate: sendCode, isPending, error } = useSendSignInCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneStartInputSchema),
    defaultValues: { phone: '' },
  });
  const submitForm = handleSubmit(({ phone }) => {
    if (isPending) return;
    sendCode({ phone }, { onSuccess: () => navigation.navigate('PhoneSignInCode', { phone }) });
  });

  return (
    <Screen
      title={t('auth.phone.title')}
      footer={
        <Button
          label={t('auth.code.send')}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="textSecondary">{t('auth.phone.introduction')}</Text>
      <FormTextField
        {...PHONE_INPUT_PROPS}
        autoFocus
        control={control}
        name="phone"
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        textVariant="title"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
