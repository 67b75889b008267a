import { useState, type ReactElement } from 'react';
import { DEV_PATHS } from '../../protocol';
import type { SimulatorCommand, SimulatorSettings, SimulatorState } from '../../simulator/controls';
import { postJson } from '../postJson';
import { Entry, Section, Switch } from './controls';
import { usePanelQuery } from './usePanelQuery';

function updateSettings(changes: Partial<SimulatorSettings>): void {
  void postJson(`${DEV_PATHS.simulator}/settings`, changes);
}

export function SimulatorSection(): ReactElement {
  const state = usePanelQuery<SimulatorState>(DEV_PATHS.simulator);
  const [errorMessage, setErrorMessage] = useState('');

  async function sendCommand(command: SimulatorCommand): Promise<void> {
    const response = await postJson(`${DEV_PATHS.simulator}/commands`, command);
    setErrorMessage(response.ok ? '' : await response.text());
  }

  return (
    <Section title="Simulator">
      <Switch
        label="Pause"
        isOn={state?.isPaused ?? false}
        onChange={(isPaused) => updateSettings({ isPaused })}
      />
      <Switch
        label="Stop positions"
        isOn={state?.arePositionsStopped ?? false}
        onChange={(arePositionsStopped) => updateSettings({ arePositionsStopped })}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {state?.tasks.length === 0 && (
        <p>
          It plays the providers, the bank and support. Place an order or top up to take control.
        </p>
      )}
      {state?.tasks.map(({ id, title, detail, actions }) => (
        <Entry key={id} title={title} detail={detail}>
          <div className="actions">
            {actions.map((action) => (
              <button key={action} onClick={() => void sendCommand({ taskId: id, action })}>
                {action}
              </button>
            ))}
          </div>
        </Entry>
      ))}
    </Section>
  );
}
