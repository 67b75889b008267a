import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/apiError';
import { useDeliveryAddressPicker } from '../../address/useDeliveryAddress';
import { Banner } from '../../Banner';
import { PlaceOrderButton } from '../../checkout';
import { ClosedBanner } from '../ClosedBanner';
import { useCartCheckout } from './CartCheckoutContext';

export function CartCheckoutFooter({ providerName }: { providerName: string }): ReactElement {
  const { t } = useTranslation();
  const openAddressPicker = useDeliveryAddressPicker();
  const { checkout, hasLineIssue, isClosed, nextOpenAt } = useCartCheckout();

  function renderDisabledReason() {
    if (isClosed) return <ClosedBanner nextOpenAt={nextOpenAt} />;
    if (hasLineIssue) return <Banner tone="warning" message={t('catalog.line.review')} />;
    if (!hasErrorCode(checkout.error, 'NO_ROUTE')) return null;
    return (
      <Banner
        tone="warning"
        message={t('catalog.noDelivery', { name: providerName })}
        action={{ label: t('common.edit'), onPress: openAddressPicker }}
      />
    );
  }

  const disabledReason = renderDisabledReason();
  return (
    <>
      {disabledReason}
      {/* The server's error would repeat the reason in less specific words. */}
      <PlaceOrderButton
        checkout={disabledReason ? { ...checkout, error: null } : checkout}
        isDisabled={disabledReason !== null}
      />
    </>
  );
}
