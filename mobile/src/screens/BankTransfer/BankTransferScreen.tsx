import type { BankTransfer } from '@wantaem/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useTransferQuery } from '../../api/queries/bankTransfers';
import { QueryState, Screen } from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { RelatedOrder } from '../Wallet/RelatedOrder';
import { TransferActions } from './TransferActions';
import { TransferInstructions } from './TransferInstructions';
import { TransferOutcome } from './TransferOutcome';
import { getFinalStage } from './transferState';
import { WithdrawTopUpButton } from './WithdrawTopUpButton';

function TransferContent({ transfer }: { transfer: BankTransfer }) {
  const navigation = useAppNavigation();
  const { id, status, orderId } = transfer;
  const finalStage = getFinalStage(transfer);
  return (
    <>
      {finalStage ? (
        <TransferOutcome transfer={transfer} stage={finalStage} />
      ) : (
        <TransferInstructions transfer={transfer} />
      )}
      {orderId ? (
        <RelatedOrder
          orderId={orderId}
          onPress={() => navigation.popTo('OrderTracking', { orderId })}
        />
      ) : (
        status === 'pending' && <WithdrawTopUpButton transferId={id} />
      )}
    </>
  );
}

export function BankTransferScreen({ route }: ScreenProps<'BankTransfer'>): ReactElement {
  const { t } = useTranslation();
  const query = useTransferQuery(route.params.transferId);
  const { status, slipUrl, receivedAmount } = query.data ?? {};
  const scrollRef = useRef<ScrollView>(null);

  // Each change of state is announced at the top of the content.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status, slipUrl, receivedAmount]);

  return (
    <Screen
      title={t('common.paymentMethods.bank')}
      savedAt={query.dataUpdatedAt}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={query.data && <TransferActions transfer={query.data} />}
    >
      <QueryState query={query}>{(transfer) => <TransferContent transfer={transfer} />}</QueryState>
    </Screen>
  );
}
