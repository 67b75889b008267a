import type { ReactElement } from 'react';
import { useDeviceSettings } from '../deviceSettings';
import { Entry, Section, Switch } from './controls';

const LOCATION_OPTIONS = [
  ['portVila', 'Port Vila'],
  ['abroad', 'Abroad'],
  ['pending', 'No fix'],
  ['denied', 'Denied'],
] as const;

export function DeviceSection(): ReactElement {
  const settings = useDeviceSettings();
  return (
    <Section title="Phone">
      <Switch
        label="Offline"
        isOn={settings.isOffline}
        onChange={(isOffline) => useDeviceSettings.setState({ isOffline })}
      />
      <Switch
        label="Deny notifications"
        isOn={settings.isPushDenied}
        onChange={(isPushDenied) => useDeviceSettings.setState({ isPushDenied })}
      />
      <Entry title="Location">
        {LOCATION_OPTIONS.map(([location, label]) => (
          <button
            key={location}
            aria-pressed={settings.location === location}
            onClick={() => useDeviceSettings.setState({ location })}
          >
            {label}
          </button>
        ))}
      </Entry>
    </Section>
  );
}
