import { zodResolver } from '@hookform/resolvers/zod';
import { addressInputSchema } from '@wantaem/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAddressMutation } from '../../api/queries/addresses';
import { Button, DiscardChangesSheet, ErrorBanner, FormTextField } from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { DeleteAddressButton } from './DeleteAddressButton';
import { PinEditor } from './PinEditor';
import { usePin } from './usePin';

const formSchema = addressInputSchema.pick({ label: true, notes: true });

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>): ReactElement {
  const { address } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pin = usePin(address);
  const saving = useSaveAddressMutation(address?.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: address?.label ?? '', notes: address?.notes ?? '' },
  });

  // The screen closes one render after a save or deletion, once the discard prompt is disabled.
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const closeForm = () => setIsFinished(true);
  const submitForm = handleSubmit(({ label, notes }) => {
    if (!pin.address) return;
    saving.mutate({ ...pin.address, label, notes: notes || null }, { onSuccess: closeForm });
  });

  return (
    <PinEditor
      pin={pin}
      title={t(address ? 'addresses.edit' : 'addresses.add')}
      titleAction={address && <DeleteAddressButton address={address} onDeleted={closeForm} />}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label={t('addresses.form.save')}
            isDisabled={!pin.address}
            // A second press during validation or while the screen closes would save a duplicate.
            isLoading={formState.isSubmitting || saving.isPending || saving.isSuccess}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('addresses.form.label')}
        placeholder={t('addresses.form.labelExample')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('addresses.form.notes')}
        placeholder={t('addresses.form.notesExample')}
      />
      <DiscardChangesSheet hasChanges={formState.isDirty && !isFinished} />
    </PinEditor>
  );
}
