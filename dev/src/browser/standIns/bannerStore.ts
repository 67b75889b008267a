import { create } from 'zustand';

interface Banner {
  title: string;
  body: string;
  durationMs?: number;
  onPress?: () => void;
}

const DEFAULT_DURATION_MS = 4000;

export const useBanner = create<Banner | null>(() => null);

let dismissTimer: number | undefined;

export function showBanner(banner: Banner): void {
  useBanner.setState(banner, true);
  window.clearTimeout(dismissTimer);
  dismissTimer = window.setTimeout(dismissBanner, banner.durationMs ?? DEFAULT_DURATION_MS);
}

export function dismissBanner(): void {
  useBanner.setState(null);
}
