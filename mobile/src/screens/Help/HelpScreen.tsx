import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketsQuery } from '../../api/queries/tickets';
import {
  Button,
  Card,
  EmptyState,
  IconCircle,
  ListRow,
  PaginatedList,
  Screen,
  SectionHeading,
} from '../../components';
import { SupportContacts } from '../../components/account/SupportContacts';
import type { ScreenProps } from '../../navigation';
import { TicketRow } from './TicketRow';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const query = useTicketsQuery();
  return (
    <Screen
      title={t('common.menu.help')}
      isScrollable={false}
      savedAt={query.dataUpdatedAt}
      footer={
        <Button label={t('help.report')} onPress={() => navigation.navigate('NewTicket', {})} />
      }
    >
      <PaginatedList
        query={query}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
          />
        )}
        header={
          <>
            <SupportContacts />
            <Card padding="rows">
              <ListRow
                leading={<IconCircle icon={BookOpen} tone="accent" />}
                title={t('legal.policies')}
                subtitle={t('help.policiesSummary')}
                onPress={() => navigation.navigate('Legal', { documentName: 'policies' })}
              />
            </Card>
            {query.data?.length !== 0 && <SectionHeading title={t('help.tickets')} />}
          </>
        }
        empty={
          <EmptyState
            illustration="lifebuoy"
            title={t('help.empty.title')}
            message={t('help.empty.message')}
          />
        }
      />
    </Screen>
  );
}
