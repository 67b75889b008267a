import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/test-logins';
import { CopyButton, Entry, Section } from './controls';

export function LoginsSection(): ReactElement {
  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({ name, description, email, password, phone }) => (
        <Entry key={email} title={name} detail={description}>
          <div className="actions">
            <CopyButton text={phone} />
            <CopyButton text={email} />
            <CopyButton text={password} />
          </div>
        </Entry>
      ))}
    </Section>
  );
}
