import { LIMITS } from '@wantaem/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon={Search}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
