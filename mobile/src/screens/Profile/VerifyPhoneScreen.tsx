import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendVerificationCodeMutation, useVerifyPhoneMutation } from '../../api/queries/profile';
import { showToast } from '../../components';
import { PhoneCodeForm } from '../../components/account/PhoneCodeForm';
import type { ScreenProps } from '../../navigation';

export function VerifyPhoneScreen({ navigation, route }: ScreenProps<'VerifyPhone'>): ReactElement {
  const { t } = useTranslation();
  const resendMutation = useSendVerificationCodeMutation();
  const verifyMutation = useVerifyPhoneMutation();

  function finishVerification() {
    showToast(t('settings.profile.phoneVerified'));
    navigation.goBack();
  }

  return (
    <PhoneCodeForm
      phone={route.params.phone}
      resendMutation={resendMutation}
      verification={verifyMutation}
      onSubmit={(input) => verifyMutation.mutate(input, { onSuccess: finishVerification })}
    />
  );
}
