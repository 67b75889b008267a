import type { ReactElement } from 'react';
import { DEV_PATHS, type InboxMessage } from '../../protocol';
import { CopyButton, Entry, Section } from './controls';
import { usePanelQuery } from './usePanelQuery';

const VISIBLE_MESSAGE_COUNT = 3;

export function InboxSection(): ReactElement {
  const messages = usePanelQuery<InboxMessage[]>(DEV_PATHS.inbox) ?? [];
  return (
    <Section title="SMS and email">
      {messages.length === 0 && (
        <p>Codes arrive here. Any mobile number signs up, such as 555 0199.</p>
      )}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, channel, to, text, code }) => (
        <Entry key={id} title={`${channel} to ${to}`} detail={text}>
          {code && <CopyButton text={code} />}
        </Entry>
      ))}
    </Section>
  );
}
