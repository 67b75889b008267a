import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, joinLabels, showToast, Text, Touchable } from '../../components';
import { spacing } from '../../theme';

interface CopyableValueProps {
  label: string;
  value: string;
  /** Shown in large type instead of `value`. */
  headline?: string;
}

export function CopyableValue({ label, value, headline }: CopyableValueProps): ReactElement {
  const { t } = useTranslation();

  async function copyValue() {
    const isCopied = await setStringAsync(value).catch(() => false);
    if (isCopied) showToast(t('bank.copied', { value }));
    else showToast(t('errors.unknown'), 'danger');
  }

  return (
    <Touchable
      label={joinLabels(label, headline ?? value, t('bank.copy'))}
      onPress={() => void copyValue()}
      style={styles.row}
    >
      <Column gap="none" flex={1}>
        <Text variant="caption">{label}</Text>
        {headline ? (
          <Text variant="headline" style={styles.headline}>
            {headline}
          </Text>
        ) : (
          <Text variant="label">{value}</Text>
        )}
      </Column>
      <Icon icon={Copy} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  headline: { letterSpacing: 1 },
});
