import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, joinLabels, showToast, Text, Touchable } from '../../components';
import { spacing } from '../../theme';

interface CopyableValueProps {
  name: string;
  value: string;
  caption?: string;
  /** Replaces the default rendering of `value`. */
  children?: ReactNode;
}

export function CopyableValue({
  name,
  value,
  caption = name,
  children,
}: CopyableValueProps): ReactElement {
  const { t } = useTranslation();

  async function copyValue() {
    const isCopied = await setStringAsync(value).catch(() => false);
    if (isCopied) showToast(t('bank.copied', { value }));
    else showToast(t('errors.unknown'), 'danger');
  }

  return (
    <Touchable
      label={joinLabels(name, value, t('bank.copy'))}
      onPress={() => void copyValue()}
      style={styles.row}
    >
      <Column gap="none" flex={1}>
        <Text variant="caption">{caption}</Text>
        {children ?? <Text variant="label">{value}</Text>}
      </Column>
      <Icon icon={Copy} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
});
