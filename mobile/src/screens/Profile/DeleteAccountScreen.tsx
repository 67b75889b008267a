import { deleteAccountInputSchema, POLICY } from '@wantaem/domain';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/ApiContext';
import { useOrdersQuery } from '../../api/queries/orders';
import { useDeleteAccountMutation } from '../../api/queries/profile';
import { useWalletQuery } from '../../api/queries/wallet';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  IconCircle,
  ListRow,
  Screen,
  showToast,
  TextField,
} from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';

const CONFIRMATION_WORD = deleteAccountInputSchema.shape.confirmation.value;

const CONSEQUENCES = [
  { name: 'gracePeriod', icon: Undo2 },
  { name: 'erasure', icon: Eraser },
  { name: 'retention', icon: Archive },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { signOut } = useSession();
  const [confirmationText, setConfirmationText] = useState('');
  const balance = useWalletQuery().data?.balance ?? 0;
  const hasActiveOrders = Boolean(useOrdersQuery({ state: 'active' }).data?.length);
  const { mutate: deleteAccount, isPending, error } = useDeleteAccountMutation();
  const isConfirmed = confirmationText.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;

  function finishDeletion() {
    showToast(t('settings.deletion.requested'));
    void signOut();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <TextField
            label={t('settings.deletion.confirmation', { word: CONFIRMATION_WORD })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={confirmationText}
            onChangeText={setConfirmationText}
          />
          <Button
            variant="danger"
            label={t('settings.deletion.submit')}
            isDisabled={!isConfirmed || hasActiveOrders}
            isLoading={isPending}
            onPress={() =>
              deleteAccount({ confirmation: CONFIRMATION_WORD }, { onSuccess: finishDeletion })
            }
          />
        </>
      }
    >
      {hasActiveOrders && (
        <Banner
          tone="danger"
          message={t('errors.api.ACTIVE_ORDERS_EXIST')}
          action={{ label: t('common.menu.orders'), onPress: () => navigation.navigate('Orders') }}
        />
      )}
      {balance > 0 && (
        <>
          <Banner
            tone="warning"
            icon={Wallet}
            title={t('settings.deletion.balance', { amount: formatVatu(balance) })}
            message={t('settings.deletion.payout')}
          />
          <SupportContacts />
        </>
      )}
      <Card padding="rows">
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} />}
            title={t(`settings.deletion.${name}.title`, { days: POLICY.deletionGraceDays })}
            subtitle={t(`settings.deletion.${name}.body`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
