import { calculateItemsSubtotal } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Banner,
  Button,
  Card,
  Column,
  Divider,
  Screen,
  SectionHeading,
} from '../../components';
import { CartLines, EmptyCart, useCartCatalog } from '../../components/catalog';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useCartProviders, useProviderLines, type CartProvider } from '../../stores/cartStore';
import { spacing } from '../../theme';
import { useShippingText } from './useShippingText';

export function ShopCartScreen(): ReactElement {
  const { t } = useTranslation();
  const providers = useCartProviders('shop');
  const [firstProvider] = providers;
  if (!firstProvider) return <EmptyCart service="shop" />;
  const hasOneOrder = providers.length === 1;
  return (
    <Screen
      title={t('catalog.cart.title')}
      footer={hasOneOrder && <CheckoutButton provider={firstProvider} />}
    >
      {!hasOneOrder && <Banner message={t('shop.separateOrders')} />}
      {providers.map((provider) => (
        <MerchantGroup key={provider.id} provider={provider} hasCheckoutButton={!hasOneOrder} />
      ))}
    </Screen>
  );
}

function useMerchantCart(provider: CartProvider) {
  const lines = useProviderLines(provider.id);
  return {
    merchant: useCartCatalog(provider, lines).merchant,
    subtotal: calculateItemsSubtotal(lines),
  };
}

function MerchantGroup({
  provider,
  hasCheckoutButton,
}: {
  provider: CartProvider;
  hasCheckoutButton: boolean;
}) {
  const { t } = useTranslation();
  const getShippingText = useShippingText();
  const { merchant, subtotal } = useMerchantCart(provider);
  return (
    <>
      <SectionHeading title={provider.name} detail={merchant && getShippingText(merchant)} />
      <Card style={{ gap: spacing.md }}>
        <CartLines providerId={provider.id} />
        <Divider />
        <Column gap="xs">
          <AmountRow label={t('checkout.subtotal')} amount={subtotal} />
          {merchant && <AmountRow label={t('checkout.shipping')} amount={merchant.shippingFee} />}
        </Column>
        {hasCheckoutButton && <CheckoutButton provider={provider} />}
      </Card>
    </>
  );
}

function CheckoutButton({ provider }: { provider: CartProvider }) {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const { merchant, subtotal } = useMerchantCart(provider);
  return (
    <Button
      label={t('shop.checkOut')}
      trailingText={merchant && formatVatu(subtotal + merchant.shippingFee)}
      onPress={() => navigation.navigate('ShopCheckout', { merchantId: provider.id })}
    />
  );
}
