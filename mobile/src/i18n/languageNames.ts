import type { Language } from '@wantaem/domain';

/** Endonyms, which are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  bi: 'Bislama',
  fr: 'Français',
  zh: '中文',
};
