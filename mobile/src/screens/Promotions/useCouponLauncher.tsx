import { SERVICES, type CustomerCoupon, type Service } from '@wantaem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SERVICE_ICONS, Sheet, showToast } from '../../components';
import { useAppNavigation } from '../../navigation';
import { openService } from '../../navigation/openService';
import { setCouponCode } from '../../stores/checkoutStore';

interface CouponLauncher {
  /** Starts an order with `coupon` selected, asking for the service if it has several. */
  startOrder: (coupon: CustomerCoupon) => void;
  serviceSheet: ReactElement | null;
}

export function useCouponLauncher(): CouponLauncher {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pendingCoupon, setPendingCoupon] = useState<CustomerCoupon | null>(null);

  function selectService({ code }: CustomerCoupon, service: Service) {
    setPendingCoupon(null);
    setCouponCode(service, code);
    openService(navigation, service);
    showToast(t('promotions.selected', { code }));
  }

  return {
    startOrder: (coupon) => {
      const [service, ...otherServices] = coupon.services;
      if (service && otherServices.length === 0) selectService(coupon, service);
      else setPendingCoupon(coupon);
    },
    serviceSheet: pendingCoupon && (
      <Sheet
        isOpen
        title={t('promotions.chooseService', { code: pendingCoupon.code })}
        onClose={() => setPendingCoupon(null)}
      >
        <Card padding="rows">
          {SERVICES.filter((service) => pendingCoupon.services.includes(service)).map((service) => (
            <ListRow
              key={service}
              icon={SERVICE_ICONS[service]}
              title={t(`common.services.${service}`)}
              onPress={() => selectService(pendingCoupon, service)}
            />
          ))}
        </Card>
      </Sheet>
    ),
  };
}
