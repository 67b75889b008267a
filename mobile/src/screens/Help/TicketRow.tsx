import type { Ticket } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconCircle,
  joinDetails,
  joinLabels,
  Row,
  SERVICE_ICONS,
  Text,
  TouchableCard,
} from '../../components';
import { useFormat } from '../../i18n';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketRow({
  ticket,
  onPress,
}: {
  ticket: Ticket;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatVatu } = useFormat();
  const issue = t(`help.issues.${ticket.issue}`);
  const details = joinDetails(formatDate(ticket.createdAt), ticket.orderTitle);
  const hasRefund = ticket.refundedAmount > 0;
  const summary = hasRefund
    ? t('help.ticket.refunded', { amount: formatVatu(ticket.refundedAmount) })
    : (ticket.messages.at(-1) ?? ticket).text;
  return (
    <TouchableCard
      label={joinLabels(issue, details, summary, t(`help.statuses.${ticket.status}`))}
      onPress={onPress}
    >
      <Row>
        <IconCircle icon={SERVICE_ICONS[ticket.orderService]} />
        <Column gap="none" flex={1}>
          <Text variant="label">{issue}</Text>
          <Text variant="caption" numberOfLines={1}>
            {details}
          </Text>
        </Column>
      </Row>
      <Row>
        <Text
          variant="caption"
          color={hasRefund ? 'success' : 'text'}
          numberOfLines={2}
          style={{ flex: 1 }}
        >
          {summary}
        </Text>
        <TicketStatusBadge status={ticket.status} />
      </Row>
    </TouchableCard>
  );
}
