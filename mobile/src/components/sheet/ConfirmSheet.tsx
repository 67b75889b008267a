import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Column } from '../layout';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes declining the primary action. */
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** The `error` of the mutation that `onConfirm` starts. */
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmProps = {
    label: confirmLabel,
    onPress: onConfirm,
    isLoading,
    isDisabled: isConfirmDisabled,
  };
  const cancelProps = { label: cancelLabel ?? t('common.cancel'), onPress: sheetProps.onClose };
  const footer = isDestructive ? (
    <>
      <Button {...cancelProps} isDisabled={isLoading} />
      <Button variant="danger" {...confirmProps} />
    </>
  ) : (
    <>
      <Button {...confirmProps} />
      <Button variant="secondary" {...cancelProps} />
    </>
  );
  return (
    <Sheet isTitleHidden footer={footer} {...sheetProps}>
      <Column style={{ paddingBottom: spacing.sm }}>
        <Text role="heading" variant="headline">
          {sheetProps.title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        {children}
        <ErrorBanner error={error} />
      </Column>
    </Sheet>
  );
}
