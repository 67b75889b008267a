import { POLICY, type Merchant } from '@wantaem/domain';
import Plane from 'lucide-react-native/icons/plane';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Rating } from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useShippingText } from './useShippingText';

export function MerchantCard({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const getShippingText = useShippingText();
  const navigation = useAppNavigation();
  const { name, rating, isOverseas, shippingFee } = merchant;
  return (
    <Card padding="rows">
      <ListRow
        icon={Store}
        iconColor="accent"
        title={name}
        subtitle={t('shop.seller')}
        trailing={<Rating value={rating} />}
      />
      <ListRow
        icon={isOverseas ? Plane : Truck}
        iconColor="accent"
        title={getShippingText(merchant)}
        subtitle={
          shippingFee === 0
            ? t('shop.shipping.free')
            : t('shop.shipping.fee', { amount: formatVatu(shippingFee) })
        }
      />
      <ListRow
        icon={Undo2}
        iconColor="accent"
        title={t('returns.policy.title', { days: POLICY.returnWindowDays })}
        subtitle={t('returns.policy.summary')}
        onPress={() => navigation.navigate('Legal', { documentName: 'policies' })}
      />
    </Card>
  );
}
