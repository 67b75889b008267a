import type { Coordinates } from '@wantaem/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '../address';
import { IconButton } from '../IconButton';
import { showToast } from '../Toast';

export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { refresh } = useDeviceLocation();

  async function locateDevice() {
    const { status, position } = await refresh();
    if (position) onLocate(position);
    else showToast(t(`addresses.location.${status}`), 'warning');
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={t('addresses.location.center')}
      onPress={() => void locateDevice()}
    />
  );
}
