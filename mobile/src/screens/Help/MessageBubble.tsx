import type { TicketMessage } from '@wantaem/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, joinDetails, Row, Text } from '../../components';
import { useFormat } from '../../i18n';
import { radii, spacing } from '../../theme';

export function MessageBubble({ message }: { message: Omit<TicketMessage, 'id'> }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime, formatVatu } = useFormat();
  const { author, text, refundAmount, createdAt } = message;
  const authorTone = author === 'customer' ? 'accent' : undefined;
  return (
    <Column gap="xs" style={styles[author]}>
      <Card
        tone={refundAmount ? 'success' : authorTone}
        style={[styles.bubble, styles[`${author}Bubble`]]}
      >
        {refundAmount ? (
          <Row gap="sm">
            <Icon icon={Undo2} size={18} color="success" />
            <Text variant="label" color="success" style={styles.refund}>
              {t('help.ticket.refunded', { amount: formatVatu(refundAmount) })}
            </Text>
          </Row>
        ) : null}
        <Text selectable>{text}</Text>
      </Card>
      <Text variant="caption">
        {joinDetails(t(`help.ticket.${author}`), formatRecentTime(createdAt))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  customer: { alignItems: 'flex-end' },
  support: { alignItems: 'flex-start' },
  bubble: { maxWidth: '86%', gap: spacing.xs, paddingVertical: spacing.md },
  customerBubble: { borderBottomRightRadius: radii.small },
  supportBubble: { borderBottomLeftRadius: radii.small },
  refund: { flexShrink: 1 },
});
