import type { Address } from '@wantaem/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAddressMutation } from '../../api/queries/addresses';
import { ConfirmSheet, IconButton } from '../../components';

interface DeleteAddressButtonProps {
  address: Address;
  onDeleted: () => void;
}

export function DeleteAddressButton({
  address,
  onDeleted,
}: DeleteAddressButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAddressMutation(address.id);
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('addresses.delete.open')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('addresses.delete.title', { label: address.label })}
        message={t('addresses.delete.message')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('addresses.delete.keep')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
