import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, IconButton, type FormTextFieldProps } from '../../components';

export function PasswordField<Values extends FieldValues, Output>({
  isNewPassword,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { isNewPassword: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      hint={isNewPassword ? t('auth.password.hint') : undefined}
      trailing={
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
