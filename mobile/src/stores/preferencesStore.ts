import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language } from '@wantaem/domain';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

interface Preferences {
  language: Language;
  theme: (typeof THEME_PREFERENCES)[number];
  areNotificationsEnabled: boolean;
}

function getDeviceLanguage(): Language {
  const [preferredLanguage = 'en'] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return preferredLanguage;
}

/** Unlike zustand's `hasHydrated`, this is also set when the stored value is unreadable. */
export const usePreferencesStatus = create(() => ({ isRestored: false }));

/** Preferences belong to the device, so they outlive a sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getDeviceLanguage(),
      theme: 'dark',
      areNotificationsEnabled: true,
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => usePreferencesStatus.setState({ isRestored: true }),
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
