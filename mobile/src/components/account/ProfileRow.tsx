import { formatPhone } from '@wantaem/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '../../api/queries/profile';
import { IconCircle } from '../IconCircle';
import { joinLabels } from '../joinText';
import { ListRow, type ListRowProps } from '../ListRow';

export function ProfileRow(props: Pick<ListRowProps, 'onPress' | 'isDisabled'>): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useProfileQuery();
  const contact = user?.phone ? formatPhone(user.phone) : user?.email;
  return (
    <ListRow
      label={joinLabels(t('common.menu.profile'), user?.name, contact)}
      title={user?.name ?? t('common.menu.profile')}
      subtitle={contact}
      numberOfLines={1}
      leading={<IconCircle icon={UserRound} tone="accent" size={54} />}
      {...props}
    />
  );
}
