import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../components/Toast';

/** Opens a `tel:` or `mailto:` link, or shows `address` when the device has no app for it. */
export function useOpenLink(): (scheme: 'tel' | 'mailto', address: string) => void {
  const { t } = useTranslation();
  return (scheme, address) => {
    Linking.openURL(`${scheme}:${address.replace(/\s/g, '')}`).catch(() =>
      showToast(t('errors.linkUnavailable', { address }), 'warning'),
    );
  };
}
