import type { BankTransfer } from '@wantaem/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation';
import { SlipSheet } from './SlipSheet';
import { getPendingStage } from './transferState';

function PendingActions({ transfer }: { transfer: BankTransfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      {getPendingStage(transfer) === 'slipSent' ? (
        <>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          <Button variant="plain" isCompact label={t('bank.slip.replace')} onPress={openSheet} />
        </>
      ) : (
        <Button icon={Camera} label={t('bank.slip.start')} onPress={openSheet} />
      )}
      <SlipSheet
        transferId={transfer.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onFailure={openSheet}
      />
    </>
  );
}

export function TransferActions({ transfer }: { transfer: BankTransfer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, orderId } = transfer;
  if (status === 'pending') return <PendingActions transfer={transfer} />;
  if (status === 'completed' && orderId) {
    return (
      <Button
        label={t('bank.viewOrder')}
        onPress={() => navigation.popTo('OrderTracking', { orderId })}
      />
    );
  }
  return (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {(status === 'rejected' || status === 'expired') && (
        <Button
          variant="plain"
          isCompact
          label={t('bank.getHelp')}
          onPress={() => navigation.navigate('Help')}
        />
      )}
    </>
  );
}
