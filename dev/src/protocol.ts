/** The routes that the browser's stand-ins and the dev panel use, beside the real API. */
export const DEV_PATHS = {
  map: '/dev/map',
  inbox: '/dev/inbox',
  inboxEvents: '/dev/inbox/events',
  identityTokens: '/dev/identity-tokens',
  simulator: '/dev/simulator',
} as const;

export interface InboxMessage {
  id: string;
  channel: 'SMS' | 'Email';
  to: string;
  text: string;
  /** The verification code in `text`. */
  code: string | null;
}

/** The localStorage keys of the browser's stand-ins. */
export const STORAGE_KEYS = {
  tokens: 'dev:tokens',
  pushId: 'dev:pushId',
  socialSubject: 'dev:socialSubject',
  deviceSettings: 'dev:deviceSettings',
} as const;

export interface DeviceSettings {
  isOffline: boolean;
  isPushDenied: boolean;
  /** Draws a phone's status bar and insets outside the workbench too. Read at startup. */
  hasSystemBars?: boolean;
  location: 'portVila' | 'abroad' | 'pending' | 'denied';
}
