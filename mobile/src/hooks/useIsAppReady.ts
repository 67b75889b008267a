import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_500Medium } from '@expo-google-fonts/geologica/500Medium';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { useFonts } from 'expo-font';
import { usePreferencesStatus } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { fonts } from '../theme';

/** True once the fonts, the preferences and the previous sign-in have loaded or failed to load. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.regular]: Geologica_400Regular,
    [fonts.medium]: Geologica_500Medium,
    [fonts.semibold]: Geologica_600SemiBold,
  });
  const { isRestored } = usePreferencesStatus();
  const isSessionKnown = useSessionStore((state) => state.status !== 'loading');
  return (areFontsLoaded || fontError !== null) && isRestored && isSessionKnown;
}
