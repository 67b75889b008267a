import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawTopUpMutation } from '../../api/queries/bankTransfers';
import { Button, ConfirmSheet } from '../../components';
import { useIsOffline } from '../../stores/connectionStore';

export function WithdrawTopUpButton({ transferId }: { transferId: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawTopUpMutation(transferId);
  return (
    <>
      <Button
        variant="plain"
        label={t('bank.withdraw.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('bank.withdraw.title')}
        message={t('bank.withdraw.message')}
        confirmLabel={t('bank.withdraw.action')}
        cancelLabel={t('bank.withdraw.keep')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdrawal.mutate}
        onClose={() => {
          withdrawal.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}
