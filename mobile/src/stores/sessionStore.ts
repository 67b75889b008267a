import { create } from 'zustand';

interface SessionState {
  /** Becomes `signedIn` only after the customer's cache and stores are restored. */
  status: 'loading' | 'signedOut' | 'signedIn';
  /** The server ended the last session, as after a password reset on another phone. */
  isRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  isRevoked: false,
}));
