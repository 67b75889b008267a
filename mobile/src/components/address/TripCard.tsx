import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { joinLabels } from '../joinText';
import { Column, Divider } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatAddress, type SelectedAddress } from './selectedAddress';
import { STOP_MARKER_SIZE, StopMarker } from './StopMarker';
import { useAddressPicker } from './useAddressPicker';

interface StopRowProps {
  purpose: 'pickup' | 'dropoff';
  address: SelectedAddress | null;
  prompt?: string;
  onSelect: (address: SelectedAddress) => void;
}

function StopRow({ purpose, address, prompt, onSelect }: StopRowProps) {
  const { t } = useTranslation();
  const openAddressPicker = useAddressPicker();
  const text = address ? formatAddress(address) : (prompt ?? t(`addresses.prompts.${purpose}`));
  const isMainPrompt = !address && purpose === 'dropoff';
  return (
    <Touchable
      label={address ? joinLabels(t(`addresses.stops.${purpose}`), text, address.notes) : text}
      onPress={() => openAddressPicker({ purpose, prompt, address, onSelect })}
      style={styles.row}
    >
      <StopMarker kind={purpose} />
      <Column gap="none" flex={1}>
        <Text
          numberOfLines={1}
          weight={isMainPrompt ? 'medium' : 'regular'}
          color={address || isMainPrompt ? 'text' : 'textSecondary'}
          style={isMainPrompt && styles.mainPrompt}
        >
          {text}
        </Text>
        {address?.notes ? (
          <Text variant="caption" numberOfLines={1}>
            {address.notes}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

interface TripCardProps {
  pickup: SelectedAddress | null;
  dropoff: SelectedAddress | null;
  /** Replaces the default, which addresses a passenger. */
  dropoffPrompt?: string;
  onPickupChange: (address: SelectedAddress) => void;
  onDropoffChange: (address: SelectedAddress) => void;
}

export function TripCard({
  pickup,
  dropoff,
  dropoffPrompt,
  onPickupChange,
  onDropoffChange,
}: TripCardProps): ReactElement {
  return (
    <Card padding="rows" style={styles.card}>
      <StopRow purpose="pickup" address={pickup} onSelect={onPickupChange} />
      <View style={styles.divider}>
        <Divider />
      </View>
      <StopRow
        purpose="dropoff"
        address={dropoff}
        prompt={dropoffPrompt}
        onSelect={onDropoffChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
  mainPrompt: { fontSize: 18, lineHeight: 24 },
  divider: { marginLeft: STOP_MARKER_SIZE + spacing.md },
});
