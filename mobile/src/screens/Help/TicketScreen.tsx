import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useTicketQuery } from '../../api/queries/tickets';
import {
  Card,
  IconCircle,
  joinDetails,
  ListRow,
  QueryState,
  Screen,
  SERVICE_ICONS,
  Text,
} from '../../components';
import { PrivatePhoto } from '../../components/photo';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>): ReactElement {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const query = useTicketQuery(ticketId);
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const messageCount = query.data?.messages.length;

  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: false }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [messageCount, isKeyboardVisible]);

  return (
    <Screen
      title={t(query.data ? `help.issues.${query.data.issue}` : 'common.menu.help')}
      headerRight={query.data && <TicketStatusBadge status={query.data.status} />}
      footer={query.data && <MessageComposer key={ticketId} ticketId={ticketId} />}
      savedAt={query.dataUpdatedAt}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(ticket) => (
          <>
            <Card padding="rows">
              <ListRow
                leading={<IconCircle icon={SERVICE_ICONS[ticket.orderService]} />}
                title={ticket.orderTitle}
                subtitle={joinDetails(
                  t('help.ticket.order', { number: ticket.orderNumber }),
                  ticket.refundRequested && t('help.ticket.refundRequested'),
                )}
                onPress={() => navigation.navigate('OrderTracking', { orderId: ticket.orderId })}
              />
            </Card>
            {ticket.photoUrl ? (
              <PrivatePhoto path={ticket.photoUrl} label={t('help.ticket.photo')} />
            ) : null}
            <MessageBubble message={{ ...ticket, author: 'customer', refundAmount: null }} />
            {ticket.messages.map((message) => (
              <MessageBubble key={message.id} message={message} />
            ))}
            {ticket.status !== 'answered' && (
              <Text variant="caption" align="center">
                {t(`help.ticket.${ticket.status}Hint`)}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
