import { create } from 'zustand';

/** The outcome of the latest push registration. */
export const usePushPermissionStore = create(() => ({ isDenied: false }));
