import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { FieldError } from '../FieldError';
import { Input } from '../Input';
import { Column, Row } from '../layout';
import { Text } from '../Text';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  /** Called after `onChange` when the last digit is typed, pasted or autofilled. */
  onComplete: () => void;
}

/** One transparent input covers the digit cells, so paste and SMS autofill work as usual. */
export function CodeField({ value, error, onChange, onComplete }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    // Input that overflows the previous digits starts a new code.
    const startIndex = digits.length > CODE_LENGTH && digits.startsWith(value) ? value.length : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <Input
          autoFocus
          aria-label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.image,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
