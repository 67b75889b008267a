import { ticketIssueSchema } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Column, FieldError, Row, SectionHeading } from '../../components';
import { spacing } from '../../theme';
import type { TicketForm } from './useTicketForm';

export function IssuePicker({ control }: Pick<TicketForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'issue' });
  return (
    <Column gap="xs">
      <SectionHeading title={t('help.form.issue')} />
      <Row
        role="radiogroup"
        aria-label={t('help.form.issue')}
        gap="none"
        style={{ flexWrap: 'wrap', columnGap: spacing.sm }}
      >
        {ticketIssueSchema.options.map((issue) => (
          <Chip
            key={issue}
            label={t(`help.issues.${issue}`)}
            isSelected={issue === field.value}
            onPress={() => field.onChange(issue)}
          />
        ))}
      </Row>
      {fieldState.error && <FieldError message={t('help.form.issueRequired')} />}
    </Column>
  );
}
