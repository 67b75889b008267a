import { validateRefundRequest, type Ticket } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../api/queries/orders';
import { useCreateTicketMutation, useUploadTicketPhotoMutation } from '../../api/queries/tickets';
import { getServerTime } from '../../api/serverClock';
import {
  Button,
  ConfirmSheet,
  DiscardChangesSheet,
  ErrorBanner,
  FormTextField,
  QueryState,
  Screen,
} from '../../components';
import { OrderRow } from '../../components/order/OrderRow';
import { PhotoPicker } from '../../components/photo';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import type { Photo } from '../../platform';
import { IssuePicker } from './IssuePicker';
import { OrderPicker } from './OrderPicker';
import { RefundRequest } from './RefundRequest';
import { useTicketForm } from './useTicketForm';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactElement {
  const { orderId } = route.params;
  if (orderId) return <NewTicketForm orderId={orderId} />;
  return (
    <OrderPicker onSelect={(selectedId) => navigation.push('NewTicket', { orderId: selectedId })} />
  );
}

function NewTicketForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const orderQuery = useOrderQuery(orderId);
  const createMutation = useCreateTicketMutation();
  const uploadMutation = useUploadTicketPhotoMutation();
  const { control, handleSubmit } = useTicketForm();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const hasDraft = useWatch({ control, name: 'text' }).trim() !== '' || photo !== null;
  const ineligibility = orderQuery.data
    ? validateRefundRequest(orderQuery.data, getServerTime())
    : null;
  const createdTicket = createMutation.data;

  function openTicket({ id: ticketId }: Ticket) {
    const hasPickerRoute = navigation.getState().routes.at(-2)?.name === 'NewTicket';
    navigation.pop(hasPickerRoute ? 2 : 1);
    navigation.navigate('Ticket', { ticketId });
  }

  function attachPhoto(ticket: Ticket) {
    if (photo) uploadMutation.mutate({ ticketId: ticket.id, photo }, { onSuccess: openTicket });
    else openTicket(ticket);
  }

  const submitForm = handleSubmit((input) => {
    const refundRequested = input.refundRequested && !ineligibility;
    createMutation.mutate({ ...input, orderId, refundRequested }, { onSuccess: attachPhoto });
  });

  return (
    <Screen
      title={t('help.report')}
      footer={
        orderQuery.data && (
          <>
            <ErrorBanner error={createMutation.error} />
            <Button
              label={t('help.form.submit')}
              isLoading={createMutation.isPending || uploadMutation.isPending}
              onPress={() => void submitForm()}
            />
          </>
        )
      }
    >
      <QueryState query={orderQuery}>
        {(order) => (
          <>
            <OrderRow order={order} />
            <IssuePicker control={control} />
            <FormTextField
              multiline
              control={control}
              name="text"
              label={t('help.form.description')}
            />
            <RefundRequest control={control} order={order} ineligibility={ineligibility} />
            <PhotoPicker
              photo={photo}
              onChange={setPhoto}
              isDisabled={createMutation.isPending || createMutation.isSuccess}
            />
          </>
        )}
      </QueryState>
      <DiscardChangesSheet
        hasChanges={hasDraft && (createMutation.isIdle || createMutation.isError)}
      />
      {createdTicket && (
        <ConfirmSheet
          isOpen={uploadMutation.isError}
          title={t('help.form.photoFailed.title')}
          message={t('help.form.photoFailed.message')}
          error={uploadMutation.error}
          confirmLabel={t('common.retry')}
          cancelLabel={t('help.form.photoFailed.skip')}
          onConfirm={() => attachPhoto(createdTicket)}
          onClose={() => openTicket(createdTicket)}
        />
      )}
    </Screen>
  );
}
