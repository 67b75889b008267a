import type { User } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/ApiContext';
import { useUpdateProfileMutation } from '../../api/queries/profile';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  FormTextField,
  Illustration,
  PHONE_INPUT_PROPS,
  Row,
  Screen,
  Text,
} from '../../components';
import { NAME_INPUT_PROPS, useProfileForm } from './profileForm';
import { ProfileLoader } from './ProfileLoader';
import { VerifiedBadge } from './VerifiedBadge';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('auth.setup.title')}>
      {(user) => <ProfileSetupForm user={user} />}
    </ProfileLoader>
  );
}

function ProfileSetupForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { mutate: updateProfile, isPending, error } = useUpdateProfileMutation();
  const { control, handleSubmit, setFocus } = useProfileForm(user);
  const submitForm = () => void handleSubmit((input) => updateProfile(input))();

  return (
    <Screen
      title={t('auth.setup.title')}
      onBack={() => void signOut()}
      footer={<Button label={t('common.continue')} isLoading={isPending} onPress={submitForm} />}
    >
      <Card tone="accent">
        <Row>
          <Column gap="xs" flex={1}>
            <Text variant="label">{t('auth.setup.greeting')}</Text>
            <Text variant="caption">{t('auth.setup.introduction')}</Text>
          </Column>
          <Illustration name="wave" size={56} />
        </Row>
      </Card>
      <FormTextField
        {...NAME_INPUT_PROPS}
        autoFocus
        control={control}
        name="name"
        label={t('settings.profile.name')}
        onSubmitEditing={user.isPhoneVerified ? submitForm : () => setFocus('phone')}
      />
      <FormTextField
        {...PHONE_INPUT_PROPS}
        control={control}
        name="phone"
        label={t('auth.phone.label')}
        readOnly={user.isPhoneVerified}
        hint={user.isPhoneVerified ? undefined : t('auth.setup.phoneHint')}
        trailing={user.isPhoneVerified && <VerifiedBadge />}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </Screen>
  );
}
