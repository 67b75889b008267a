import type { BankTransfer } from '@wantaem/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingTransfersQuery } from '../../api/queries/bankTransfers';
import { Badge, joinLabels, ListRow, TouchableCard } from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { getPendingStage, getRemainingAmount } from './transferState';

function PendingTransferCard({ transfer }: { transfer: BankTransfer }) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const title = t(transfer.orderId ? 'bank.card.order' : 'bank.card.topUp', {
    amount: formatVatu(transfer.amount),
  });
  const subtitle = t(`bank.card.${getPendingStage(transfer)}`, {
    amount: formatVatu(getRemainingAmount(transfer)),
  });
  return (
    <TouchableCard
      padding="rows"
      label={joinLabels(title, subtitle, t('wallet.status.pending'))}
      onPress={() => navigation.navigate('BankTransfer', { transferId: transfer.id })}
    >
      <ListRow
        icon={Clock}
        iconColor="warning"
        title={title}
        subtitle={subtitle}
        trailing={<Badge tone="warning" label={t('wallet.status.pending')} />}
      />
    </TouchableCard>
  );
}

/** Order payments are opt-in, because Home already lists their orders. */
export function PendingTransferCards({
  includesOrders,
}: {
  includesOrders?: boolean;
}): ReactElement[] {
  const { data: transfers = [] } = usePendingTransfersQuery();
  return transfers
    .filter(({ orderId }) => includesOrders || orderId === null)
    .map((transfer) => <PendingTransferCard key={transfer.id} transfer={transfer} />);
}
