import { POLICY, type LoyaltyEntry } from '@wantaem/domain';
import Shell from 'lucide-react-native/icons/shell';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoyaltyEntriesQuery } from '../../api/queries/promotions';
import {
  EmptyState,
  IconCircle,
  joinDetails,
  joinLabels,
  ListRow,
  PaginatedList,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';

const REASON_ICONS = { earned: Shell, reversed: Undo2, redeemed: TicketPercent };

function LoyaltyEntryRow({ reason, points, orderId, orderNumber, createdAt }: LoyaltyEntry) {
  const { t } = useTranslation();
  const { formatSignedNumber, formatTime } = useFormat();
  const navigation = useAppNavigation();
  const title = t(`promotions.history.reasons.${reason}`);
  const subtitle = joinDetails(
    orderNumber && t('promotions.history.order', { number: orderNumber }),
    formatTime(createdAt),
  );
  const pointsText = formatSignedNumber(points);
  return (
    <ListRow
      label={joinLabels(title, subtitle, pointsText)}
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={REASON_ICONS[reason]} size={40} />}
      trailing={
        <Text variant="label" color={points > 0 ? 'success' : 'text'}>
          {pointsText}
        </Text>
      }
      onPress={orderId ? () => navigation.navigate('OrderTracking', { orderId }) : undefined}
    />
  );
}

export function PointsHistoryScreen({ navigation }: ScreenProps<'PointsHistory'>): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const query = useLoyaltyEntriesQuery();
  return (
    <Screen
      title={t('promotions.history.title')}
      savedAt={query.dataUpdatedAt}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        isGrouped
        getTimestamp={({ createdAt }) => createdAt}
        renderItem={(entry) => <LoyaltyEntryRow {...entry} />}
        empty={
          <EmptyState
            illustration="shell"
            title={t('promotions.history.empty')}
            message={t('promotions.points.rule', {
              amount: formatVatu(POLICY.loyalty.vatuPerPoint),
            })}
            action={{
              label: t('promotions.history.startOrder'),
              onPress: () => navigation.popTo('Home'),
            }}
          />
        }
      />
    </Screen>
  );
}
