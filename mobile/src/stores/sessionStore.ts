import { create } from 'zustand';

interface SessionState {
  /** Becomes `signedIn` only after the customer's cache and stores are restored. */
  status: 'loading' | 'signedOut' | 'signedIn';
}

export const useSessionStore = create<SessionState>(() => ({ status: 'loading' }));
