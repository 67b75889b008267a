import type { Ticket } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

const STATUS_TONES = { open: 'warning', answered: 'accent', resolved: 'success' } as const;

export function TicketStatusBadge({ status }: Pick<Ticket, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`help.statuses.${status}`)} />;
}
