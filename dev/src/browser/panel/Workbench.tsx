import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { SimulatorSection } from './SimulatorSection';
import './workbench.css';

/** The app in a phone frame, beside the dev panel. */
export function Workbench(): ReactElement {
  useFonts({ Geologica_400Regular, Geologica_600SemiBold });
  return (
    <main className="workbench">
      <iframe title="Wantaem" src="/?framed" />
      <aside aria-label="Dev panel">
        <header>
          <h1>Wantaem</h1>
          <p>The real app and backend, with stand-ins for the phone and the outside world.</p>
        </header>
        <LoginsSection />
        <InboxSection />
        <SimulatorSection />
        <DeviceSection />
      </aside>
    </main>
  );
}
