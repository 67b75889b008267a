import { useTheme } from '@wantaem/mobile/theme';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useDeviceSettings } from './deviceSettings';

const INSETS = { top: 48, right: 0, bottom: 24, left: 0 };

/** Gives the app a phone's insets, and draws the status bar and home indicator in them. */
export function PhoneSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const color = useTheme().colors.text;
  const NetworkIcon = useDeviceSettings((settings) => settings.isOffline) ? Plane : Signal;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <div className="status-bar" style={{ color, height: INSETS.top }} aria-hidden>
        <span>9:41</span>
        <NetworkIcon size={16} color={color} />
        <BatteryFull size={22} color={color} />
      </div>
      <div className="home-indicator" style={{ background: color }} />
    </SafeAreaFrameContext>
  );
}
