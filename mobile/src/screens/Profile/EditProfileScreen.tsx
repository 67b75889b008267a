import { parsePhone, type User } from '@wantaem/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useSendVerificationCodeMutation,
  useUpdateProfileMutation,
} from '../../api/queries/profile';
import {
  Button,
  DiscardChangesSheet,
  ErrorBanner,
  FormTextField,
  IconCircle,
  PHONE_INPUT_PROPS,
  Screen,
  showToast,
  TextField,
} from '../../components';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';
import { NAME_INPUT_PROPS, useProfileForm } from './profileForm';
import { ProfileLoader } from './ProfileLoader';
import { VerifiedBadge } from './VerifiedBadge';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('common.menu.profile')}>
      {(user) => <EditProfileForm user={user} />}
    </ProfileLoader>
  );
}

function EditProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateMutation = useUpdateProfileMutation();
  const sendCodeMutation = useSendVerificationCodeMutation();
  const { control, handleSubmit } = useProfileForm(user);
  const [nameText, phoneText] = useWatch({ control, name: ['name', 'phone'] });
  const parsedPhone = parsePhone(phoneText);
  const isPhoneChanged =
    ('value' in parsedPhone ? parsedPhone.value : phoneText) !== (user.phone ?? '');
  const isPhoneVerified = user.isPhoneVerified && !isPhoneChanged;
  const hasChanges = isPhoneChanged || nameText.trim() !== user.name;

  function startVerification(phone: string) {
    sendCodeMutation.mutate(
      { phone },
      { onSuccess: () => navigation.navigate('VerifyPhone', { phone }) },
    );
  }

  function finishEditing() {
    showToast(t('settings.profile.saved'));
    navigation.goBack();
  }

  const verifyPhone = handleSubmit(({ phone }) => phone && startVerification(phone));
  const saveProfile = handleSubmit(({ name, phone }) => {
    // A sign-in number is replaced only by a verified one, so a typing error cannot lock the account.
    if (phone && user.isPhoneVerified && isPhoneChanged) {
      updateMutation.mutate({ name }, { onSuccess: () => startVerification(phone) });
    } else {
      updateMutation.mutate({ name, phone }, { onSuccess: finishEditing });
    }
  });

  return (
    <Screen
      title={t('common.menu.profile')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateMutation.isPending || sendCodeMutation.isPending}
          onPress={() => void saveProfile()}
        />
      }
    >
      <View style={{ alignItems: 'center', padding: spacing.sm }}>
        <IconCircle icon={UserRound} tone="accent" size={84} />
      </View>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('settings.profile.name')}
      />
      <FormTextField
        {...PHONE_INPUT_PROPS}
        control={control}
        name="phone"
        label={t('auth.phone.label')}
        hint={t(
          isPhoneVerified ? 'settings.profile.verifiedHint' : 'settings.profile.unverifiedHint',
        )}
        trailing={isPhoneVerified && <VerifiedBadge />}
      />
      {!isPhoneVerified && phoneText.trim() !== '' && (
        <Button
          isCompact
          variant="secondary"
          icon={ShieldCheck}
          label={t('settings.profile.verify')}
          isDisabled={sendCodeMutation.isPending}
          onPress={() => void verifyPhone()}
        />
      )}
      {user.email ? <TextField readOnly label={t('auth.email.label')} value={user.email} /> : null}
      <ErrorBanner error={updateMutation.error ?? sendCodeMutation.error} />
      <DiscardChangesSheet hasChanges={hasChanges && !updateMutation.isPending} />
    </Screen>
  );
}
