import { App } from '@wantaem/mobile/app';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './automation';
import { browserPlatform } from './browserPlatform';
import './device.css';
import { useDeviceSettings } from './deviceSettings';
import { PhoneSafeArea } from './PhoneSafeArea';
import { AccountChooser } from './standIns/AccountChooser';
import { SystemBanner } from './standIns/SystemBanner';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const SafeArea =
  window.frameElement || useDeviceSettings.getState().hasSystemBars
    ? PhoneSafeArea
    : SafeAreaProvider;

export function BrowserApp(): ReactElement {
  return (
    <SafeArea>
      <App platform={browserPlatform} />
      <SystemBanner />
      <AccountChooser />
    </SafeArea>
  );
}
