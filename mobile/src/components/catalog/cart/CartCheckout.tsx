import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogRefresh } from '../../../api/queries/catalog';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { selectProviderLines, useCartStore, type CartProvider } from '../../../stores/cartStore';
import { spacing } from '../../../theme';
import { DeliveryAddressRow } from '../../address';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { PaymentSection, QuoteBreakdown } from '../../checkout';
import { Screen } from '../../Screen';
import { SectionHeading } from '../../SectionHeading';
import { CartCheckoutScope, useCartCheckout } from './CartCheckoutContext';
import { CartCheckoutFooter } from './CartCheckoutFooter';
import { CartLines } from './CartLines';

/** The checkout screen for one restaurant's or merchant's lines. */
export function CartCheckout({ provider }: { provider: CartProvider }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshItems = useCatalogRefresh();
  const refreshCatalog = useCallback(() => {
    const lines = selectProviderLines(useCartStore.getState(), provider.id);
    return refreshItems(
      provider.id,
      lines.map((line) => line.refId),
    );
  }, [refreshItems, provider.id]);
  return (
    <CartCheckoutScope provider={provider} refreshCatalog={refreshCatalog}>
      <Screen
        title={t('catalog.checkout')}
        onRefresh={refreshCatalog}
        footer={<CartCheckoutFooter providerName={provider.name} />}
      >
        <DeliveryAddressRow />
        <ProviderHeading name={provider.name} />
        <Card>
          <CartLines providerId={provider.id} />
          {provider.service === 'food' && (
            <Button
              isCompact
              variant="plain"
              icon={Plus}
              label={t('food.addMore')}
              onPress={() => navigation.popTo('Menu', { restaurantId: provider.id })}
              style={{ marginBottom: -spacing.sm }}
            />
          )}
        </Card>
        <CheckoutTotals />
      </Screen>
    </CartCheckoutScope>
  );
}

function ProviderHeading({ name }: { name: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const { quote, previousQuote } = useCartCheckout().checkout;
  const { minutes, expectedDeliveryAt } = quote ?? previousQuote ?? {};
  const arrivalTime = minutes
    ? t('food.arrival', { duration: formatDuration(minutes) })
    : undefined;
  const arrivalDate =
    expectedDeliveryAt && t('shop.arrival', { date: formatDate(expectedDeliveryAt) });
  return <SectionHeading title={name} detail={arrivalDate ?? arrivalTime} />;
}

function CheckoutTotals() {
  const { checkout } = useCartCheckout();
  return (
    <>
      <PaymentSection checkout={checkout} />
      <QuoteBreakdown checkout={checkout} />
    </>
  );
}
