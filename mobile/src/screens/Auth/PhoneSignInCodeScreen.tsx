import type { ReactElement } from 'react';
import { usePhoneSignInMutation, useSendSignInCodeMutation } from '../../api/queries/auth';
import { PhoneCodeForm } from '../../components/account/PhoneCodeForm';
import type { ScreenProps } from '../../navigation';

export function PhoneSignInCodeScreen({ route }: ScreenProps<'PhoneSignInCode'>): ReactElement {
  const resendMutation = useSendSignInCodeMutation();
  const signInMutation = usePhoneSignInMutation();
  return (
    <PhoneCodeForm
      phone={route.params.phone}
      resendMutation={resendMutation}
      verification={signInMutation}
      onSubmit={signInMutation.mutate}
    />
  );
}
