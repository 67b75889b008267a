import { addMilliseconds, DAY_MS, POLICY } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/ApiContext';
import { useProfileQuery, useWithdrawDeletionMutation } from '../../api/queries/profile';
import { Button, EmptyState, ErrorBanner, Screen } from '../../components';
import { useFormat } from '../../i18n';

export function DeletionPendingScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { signOut } = useSession();
  const requestedAt = useProfileQuery().data?.deletedRequestedAt;
  const { mutate: withdrawDeletion, isPending, error } = useWithdrawDeletionMutation();
  return (
    <Screen
      title={t('settings.pendingDeletion.greeting')}
      hasBackButton={false}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('settings.pendingDeletion.withdraw')}
            isLoading={isPending}
            onPress={withdrawDeletion}
          />
          <Button
            variant="secondary"
            label={t('settings.signOut.label')}
            onPress={() => void signOut()}
          />
        </>
      }
    >
      {requestedAt ? (
        <EmptyState
          illustration="hourglass"
          title={t('settings.pendingDeletion.title')}
          message={t('settings.pendingDeletion.message', {
            date: formatDate(addMilliseconds(requestedAt, POLICY.deletionGraceDays * DAY_MS)),
          })}
        />
      ) : null}
    </Screen>
  );
}
