import { formatPhone } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '../../api/queries/profile';
import { Avatar } from '../Avatar';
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
      leading={<Avatar name={user?.name ?? ''} size={54} />}
      {...props}
    />
  );
}
