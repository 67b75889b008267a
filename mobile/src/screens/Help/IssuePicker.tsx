import { ticketIssueSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Column, FieldError, SectionHeading } from '../../components';
import type { TicketForm } from './useTicketForm';

export function IssuePicker({ control }: Pick<TicketForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'issue' });
  return (
    <Column gap="xs">
      <SectionHeading title={t('help.form.issue')} />
      <ChipGroup
        label={t('help.form.issue')}
        options={ticketIssueSchema.options.map((value) => ({
          value,
          label: t(`help.issues.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && <FieldError message={t('help.form.issueRequired')} />}
    </Column>
  );
}
