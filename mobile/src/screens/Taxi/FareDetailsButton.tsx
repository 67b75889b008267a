import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet, Text } from '../../components';
import { QuoteBreakdown, type Checkout } from '../../components/checkout';

export function FareDetailsButton({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Info} label={t('taxi.fareDetails')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('taxi.fareDetails')} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('taxi.fareGuarantee')}</Text>
        <QuoteBreakdown checkout={checkout} />
      </Sheet>
    </>
  );
}
