import { formatPhone, type Order, type Parcel } from '@wantaem/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Card } from '../Card';
import { SERVICE_ICONS } from '../icons';
import { joinDetails } from '../joinText';
import { ListRow, type ListRowProps } from '../ListRow';
import { OrderLines } from './OrderLines';
import { useOrderText } from './useOrderText';

function DetailRow(props: Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>) {
  return <ListRow iconColor="textSecondary" {...props} />;
}

function ParcelRows({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <>
      <DetailRow
        icon={User}
        title={parcel.receiverName}
        subtitle={joinDetails(t('orders.receiver'), formatPhone(parcel.receiverPhone))}
      />
      <DetailRow
        icon={SERVICE_ICONS.parcel}
        title={parcel.contents}
        subtitle={joinDetails(
          t(`orders.scopes.${parcel.scope}`),
          t('orders.size', { size: parcel.size }),
          t('orders.weight', { value: formatNumber(parcel.weightKg) }),
        )}
      />
    </>
  );
}

/** Where, when and what was ordered. */
export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getSchedule } = useOrderText();
  const { pickup, dropoff, parcel, rideClass } = order;
  const isTrip = pickup !== null && order.items.length === 0;
  return (
    <>
      <Card padding="rows">
        {order.slotStart !== null && (
          <DetailRow icon={CalendarClock} title={order.title} subtitle={getSchedule(order)} />
        )}
        {isTrip && (
          <DetailRow
            icon={CircleDot}
            title={pickup.text}
            subtitle={joinDetails(t('addresses.stops.pickup'), pickup.notes)}
          />
        )}
        <DetailRow
          icon={MapPin}
          title={dropoff.text}
          subtitle={joinDetails(
            t(isTrip ? 'addresses.stops.dropoff' : 'addresses.prompts.delivery'),
            dropoff.notes,
          )}
        />
        {parcel && <ParcelRows parcel={parcel} />}
        <DetailRow
          icon={ReceiptText}
          title={t('orders.number', { number: order.number })}
          subtitle={joinDetails(
            rideClass && t(`taxi.classes.${rideClass}`),
            formatDateTime(order.createdAt),
          )}
        />
      </Card>
      <OrderLines items={order.items} />
    </>
  );
}
