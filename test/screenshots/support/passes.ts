import type { Language } from '@wantaem/domain';

export interface Pass {
  name: string;
  language: Language;
  theme: 'dark' | 'light';
  viewport: { width: number; height: number };
  fontScale?: number;
  hasAxeCheck?: boolean;
}

const viewport = { width: 390, height: 844 };

const DEFAULT_PASSES: Pass[] = [
  { name: 'en-dark', language: 'en', theme: 'dark', viewport, hasAxeCheck: true },
  { name: 'bi-light', language: 'bi', theme: 'light', viewport, hasAxeCheck: true },
  { name: 'zh-dark', language: 'zh', theme: 'dark', viewport },
  { name: 'fr-320', language: 'fr', theme: 'dark', viewport: { width: 320, height: 693 } },
];

const ALL_PASSES: Pass[] = [
  ...DEFAULT_PASSES,
  {
    name: 'fr-large-text',
    language: 'fr',
    theme: 'light',
    viewport: { width: 360, height: 780 },
    fontScale: 1.3,
  },
];

function findPass(name: string) {
  const pass = ALL_PASSES.find((candidate) => candidate.name === name.trim());
  if (pass) return pass;
  const names = ALL_PASSES.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown pass in PASSES: name=${name}, expected one of ${names}`);
}

export const PASSES = process.env.PASSES?.split(',').map(findPass) ?? DEFAULT_PASSES;
