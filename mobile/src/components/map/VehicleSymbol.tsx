import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, radii, useTheme } from '../../theme';
import { Icon } from '../Icon';

const SIZE = 56;
const ICONS = { taxi: CarTaxiFront, courier: Motorbike };

interface VehicleSymbolProps {
  kind: keyof typeof ICONS;
  heading: number;
  isStale: boolean;
  testID: string;
}

/** The icon stays upright, and a pointer on its rim shows the heading. */
export const VehicleSymbol = memo(function VehicleSymbol({
  kind,
  heading,
  isStale,
  testID,
}: VehicleSymbolProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.frame}>
      {!isStale && (
        <View
          testID="vehicle-heading"
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${heading}deg` }] }]}
        >
          <Svg width={SIZE} height={SIZE} aria-hidden>
            <Path
              d="M28 2 37 14H19Z"
              fill={colors.text}
              stroke={colors.surface}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      <View style={[styles.disc, isStale && styles.staleDisc]}>
        <Icon icon={ICONS[kind]} size={18} color="surface" />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  staleDisc: { backgroundColor: colors.textSecondary },
}));
