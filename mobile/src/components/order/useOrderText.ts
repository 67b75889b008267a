import type { Order } from '@wantaem/domain';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { getAddressName } from '../address/selectedAddress';

type HeadlineKeys = Partial<Record<Order['status'], ParseKeys>>;

/** A status without an entry uses its label. */
const HEADLINE_KEYS: Record<Order['service'], HeadlineKeys> = {
  taxi: {
    placed: 'orders.headlines.findingDriver',
    accepted: 'orders.headlines.driverFound',
    driver_arriving: 'orders.headlines.driverArriving',
    on_trip: 'orders.headlines.onTrip',
  },
  food: {
    placed: 'orders.headlines.awaitingRestaurant',
    accepted: 'orders.headlines.orderAccepted',
    preparing: 'orders.headlines.foodPreparing',
    picked_up: 'orders.headlines.foodPickedUp',
    on_the_way: 'orders.headlines.foodOnTheWay',
  },
  parcel: {
    placed: 'orders.headlines.findingCourier',
    accepted: 'orders.headlines.courierFound',
    preparing: 'orders.headlines.courierArriving',
    picked_up: 'orders.headlines.parcelPickedUp',
    on_the_way: 'orders.headlines.parcelOnTheWay',
  },
  shop: {
    placed: 'orders.headlines.awaitingShop',
    accepted: 'orders.headlines.orderAccepted',
    preparing: 'orders.headlines.shopPacking',
    picked_up: 'orders.headlines.shopShipped',
    on_the_way: 'orders.headlines.shopOnTheWay',
  },
  service: {
    placed: 'orders.headlines.awaitingProfessional',
    accepted: 'orders.headlines.bookingAccepted',
    scheduled: 'orders.headlines.visitScheduled',
    in_progress: 'orders.headlines.workInProgress',
  },
};

interface OrderText {
  getTitle: (order: Order) => string;
  /** One or two words, for a badge or a timeline. */
  getStatusLabel: (order: Pick<Order, 'service' | 'status'>) => string;
  /** The status as a sentence, such as "Your driver is arriving". */
  getHeadline: (order: Order) => string;
  /** The booked slot or the expected delivery date, if the order has either. */
  getSchedule: (order: Order) => string | null;
}

export function useOrderText(): OrderText {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatTime } = useFormat();

  const getStatusLabel: OrderText['getStatusLabel'] = ({ service, status }) => {
    // A parcel is `preparing` while its courier drives to the pickup.
    const isCourierArriving = service === 'parcel' && status === 'preparing';
    return t(`orders.statuses.${isCourierArriving ? 'driver_arriving' : status}`);
  };

  return {
    getStatusLabel,
    getTitle: ({ service, title, dropoff }) => {
      if (service === 'parcel') return t('orders.parcelTitle', { name: getAddressName(dropoff) });
      return service === 'taxi' ? getAddressName(dropoff) : title;
    },
    getHeadline: (order) => {
      if (order.status === 'awaiting_payment') return t('orders.headlines.awaitingPayment');
      const key = HEADLINE_KEYS[order.service][order.status];
      return key ? t(key) : getStatusLabel(order);
    },
    getSchedule: ({ slotStart, slotEnd, expectedDeliveryAt }) => {
      if (slotStart && slotEnd) {
        const [start, end] = [formatTime(slotStart), formatTime(slotEnd)];
        return t('orders.slot', { day: formatDay(slotStart), start, end });
      }
      return expectedDeliveryAt && t('orders.expectedBy', { date: formatDate(expectedDeliveryAt) });
    },
  };
}
