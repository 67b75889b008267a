import { zodResolver } from '@hookform/resolvers/zod';
import { ticketMessageInputSchema } from '@wantaem/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendTicketMessageMutation } from '../../api/queries/tickets';
import { DiscardChangesSheet, ErrorBanner, FormTextField, IconButton, Row } from '../../components';

export function MessageComposer({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: sendMessage, isPending, error } = useSendTicketMessageMutation(ticketId);
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(ticketMessageInputSchema),
    defaultValues: { text: '' },
    reValidateMode: 'onSubmit',
  });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  const submitForm = handleSubmit((input) =>
    sendMessage(input, {
      onSuccess: () => {
        // Text that was edited during a slow request is kept.
        if (getValues('text').trim() === input.text) reset();
      },
    }),
  );

  return (
    <>
      <ErrorBanner error={error} />
      <Row gap="sm">
        <FormTextField
          isLabelHidden
          multiline
          control={control}
          name="text"
          label={t('help.ticket.reply')}
          style={{ flex: 1 }}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('common.send')}
          isDisabled={!hasText || isPending}
          onPress={() => void submitForm()}
        />
      </Row>
      <DiscardChangesSheet hasChanges={hasText} />
    </>
  );
}
