import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePlatform, type MapCamera } from '../../platform';
import { useTheme } from '../../theme';

const HARBOUR_CAMERA: MapCamera = {
  kind: 'center',
  center: { lat: -17.7425, lng: 168.3125 },
  zoom: 14,
};

export function WelcomeBackground(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView } = usePlatform();
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <MapView
        camera={HARBOUR_CAMERA}
        isInteractive={false}
        accessibilityLabel={t('auth.welcome.map')}
      />
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="welcomeFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.1} />
            <Stop offset="0.28" stopColor={colors.background} stopOpacity={0.4} />
            <Stop offset="0.56" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcomeFade)" />
      </Svg>
    </View>
  );
}
