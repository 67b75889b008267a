import { zodResolver } from '@hookform/resolvers/zod';
import { addressSnapshotSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '../../components';
import { completeAddressSelection } from '../../components/address';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { PinEditor } from './PinEditor';
import { usePin } from './usePin';

const formSchema = addressSnapshotSchema.pick({ notes: true });

/** This screen and the list that opened it. */
const PICKER_SCREEN_COUNT = 2;

export function AddressPinScreen({ route }: ScreenProps<'AddressPin'>): ReactElement {
  const { purpose, prompt, address } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pin = usePin(address);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { notes: address?.notes ?? '' },
  });

  const submitForm = handleSubmit(({ notes }) => {
    if (!pin.address) return;
    completeAddressSelection({ ...pin.address, notes: notes || null }, () =>
      navigation.pop(PICKER_SCREEN_COUNT),
    );
  });

  return (
    <PinEditor
      pin={pin}
      title={prompt ?? t(`addresses.prompts.${purpose}`)}
      footer={
        <Button
          label={t('addresses.pin.confirm')}
          isDisabled={!pin.address}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="notes"
        label={t('addresses.form.notes')}
        placeholder={t('addresses.form.notesExample')}
      />
    </PinEditor>
  );
}
