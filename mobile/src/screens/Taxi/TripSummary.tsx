import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, joinLabels, Row, Text, Touchable } from '../../components';
import {
  formatAddress,
  getAddressName,
  StopMarker,
  useAddressPicker,
  type SelectedAddress,
} from '../../components/address';
import { sizes, spacing } from '../../theme';

interface StopButtonProps {
  purpose: 'pickup' | 'dropoff';
  address: SelectedAddress;
  onSelect: (address: SelectedAddress) => void;
}

function StopButton({ purpose, address, onSelect }: StopButtonProps) {
  const { t } = useTranslation();
  const openAddressPicker = useAddressPicker();
  const isLast = purpose === 'dropoff';
  return (
    <Touchable
      label={joinLabels(t(`addresses.stops.${purpose}`), formatAddress(address))}
      onPress={() => openAddressPicker({ purpose, address, onSelect })}
      style={[styles.stop, styles[purpose]]}
    >
      <StopMarker kind={purpose} />
      <Text numberOfLines={1} style={styles.name}>
        {getAddressName(address)}
      </Text>
      <Icon icon={isLast ? Pencil : ArrowRight} size={isLast ? 17 : 13} color="textSecondary" />
    </Touchable>
  );
}

interface TripSummaryProps {
  pickup: SelectedAddress;
  dropoff: SelectedAddress;
  onPickupChange: (address: SelectedAddress) => void;
  onDropoffChange: (address: SelectedAddress) => void;
}

/** Both stops on one line, which leaves the map room for the route. */
export function TripSummary({
  pickup,
  dropoff,
  onPickupChange,
  onDropoffChange,
}: TripSummaryProps): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <StopButton purpose="pickup" address={pickup} onSelect={onPickupChange} />
      <StopButton purpose="dropoff" address={dropoff} onSelect={onDropoffChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, fontSize: 14 },
  pickup: { maxWidth: '50%' },
  dropoff: { flex: 1 },
});
