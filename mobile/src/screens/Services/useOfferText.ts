import { calculateBookingDurationMs, MINUTE_MS, type ServiceOffer } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';

interface OfferText {
  /** "900 VUV an hour" or "3,500 VUV, fixed price". */
  price: string;
  /** "About 2 h". */
  duration: string;
}

export function useOfferText(offer: ServiceOffer): OfferText {
  const { t } = useTranslation();
  const { formatVatu, formatDuration } = useFormat();
  const minutes = calculateBookingDurationMs(offer, offer.estimatedHours) / MINUTE_MS;
  return {
    price: t(`services.prices.${offer.priceType}`, { price: formatVatu(offer.price) }),
    duration: t('services.duration', { duration: formatDuration(minutes) }),
  };
}
