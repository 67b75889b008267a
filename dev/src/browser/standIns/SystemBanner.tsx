import { useEffect, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DEV_PATHS, type InboxMessage } from '../../protocol';
import { dismissBanner, showBanner, useBanner } from './bannerStore';

/** Long enough to type the code. */
const MESSAGE_DURATION_MS = 12_000;

function subscribeToInbox(): () => void {
  const events = new EventSource(DEV_PATHS.inboxEvents);
  events.onmessage = ({ data }: MessageEvent<string>) => {
    const { channel, to, text } = JSON.parse(data) as InboxMessage;
    showBanner({ title: `${channel} to ${to}`, body: text, durationMs: MESSAGE_DURATION_MS });
  };
  return () => events.close();
}

/** Stands in for the phone's notification banner: pushes, SMS and email. */
export function SystemBanner(): ReactElement {
  const banner = useBanner();
  const { top } = useSafeAreaInsets();
  useEffect(subscribeToInbox, []);

  function handlePress(): void {
    dismissBanner();
    banner?.onPress?.();
  }

  return createPortal(
    <div className="system-banner" style={{ top }} role="log" aria-label="System banner">
      {banner && (
        <button key={banner.body} disabled={!banner.onPress} onClick={handlePress}>
          <strong>{banner.title}</strong> {banner.body}
        </button>
      )}
    </div>,
    document.body,
  );
}
