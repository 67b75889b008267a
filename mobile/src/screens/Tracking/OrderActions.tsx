import { canTransition, type Order } from '@wantaem/domain';
import type { LucideIcon } from 'lucide-react-native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, TouchableCard } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAppNavigation } from '../../navigation';
import { radii, sizes, spacing, type ColorName } from '../../theme';
import { CancellationSheet } from './CancellationSheet';

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function ActionButton({ icon, label, color, onPress }: ActionButtonProps) {
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={18} color={color} />
      <Text weight="medium" color={color}>
        {label}
      </Text>
    </TouchableCard>
  );
}

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const [isCancelling, setIsCancelling] = useState(false);
  const phone = order.courier?.phone ?? order.provider?.phone;
  return (
    <Row gap="sm" style={styles.row}>
      {phone ? (
        <ActionButton
          icon={Phone}
          label={t('common.call')}
          onPress={() => openLink('tel', phone)}
        />
      ) : null}
      <ActionButton
        icon={LifeBuoy}
        label={t('common.menu.help')}
        onPress={() => navigation.navigate('NewTicket', { orderId: order.id })}
      />
      {canTransition(order, 'cancelled', 'customer') && (
        <ActionButton
          icon={X}
          color="danger"
          label={t('common.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && <CancellationSheet order={order} onClose={() => setIsCancelling(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '24%',
    minHeight: sizes.button,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
