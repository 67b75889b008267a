import type { Wallet } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery, useWalletTransactionsQuery } from '../../api/queries/wallet';
import {
  EmptyState,
  PaginatedList,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import { AmountDueBanner, calculateSuggestedTopUp } from '../../components/checkout';
import { useAppNavigation } from '../../navigation';
import { radii } from '../../theme';
import { PendingTransferCards } from '../BankTransfer/PendingTransferCards';
import { BalanceCard } from './BalanceCard';
import { TransactionRow } from './TransactionRow';

function WalletSummary({ balance, amountDue }: Wallet) {
  const navigation = useAppNavigation();
  const suggestedAmount = amountDue > 0 ? calculateSuggestedTopUp(amountDue - balance) : undefined;
  return (
    <>
      <BalanceCard
        balance={balance}
        onTopUp={() => navigation.navigate('TopUp', { suggestedAmount })}
      />
      <AmountDueBanner />
    </>
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const walletQuery = useWalletQuery();
  const transactionsQuery = useWalletTransactionsQuery();
  const renderList = (summary: ReactElement) => (
    <PaginatedList
      query={transactionsQuery}
      isGrouped
      getTimestamp={({ createdAt }) => createdAt}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
      header={
        <>
          {summary}
          <PendingTransferCards includesOrders />
        </>
      }
      empty={
        <EmptyState
          illustration="purse"
          title={t('wallet.empty.title')}
          message={t('wallet.empty.message')}
        />
      }
    />
  );
  const skeleton = renderList(
    <SkeletonGroup>
      <Skeleton height={169} radius={radii.sheet} />
    </SkeletonGroup>,
  );
  return (
    <Screen
      title={t('common.menu.wallet')}
      savedAt={walletQuery.dataUpdatedAt}
      isScrollable={false}
    >
      <QueryState
        query={{ ...walletQuery, refetch: transactionsQuery.refetch }}
        skeleton={skeleton}
      >
        {(wallet) => renderList(<WalletSummary {...wallet} />)}
      </QueryState>
    </Screen>
  );
}
