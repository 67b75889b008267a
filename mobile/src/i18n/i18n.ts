// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../stores/preferencesStore';
import { bi } from './locales/bi';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    bi: { translation: bi },
    fr: { translation: fr },
    zh: { translation: zh },
  },
  lng: usePreferencesStore.getState().language,
  fallbackLng: 'en',
  returnEmptyString: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
