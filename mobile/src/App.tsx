import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ApiProvider } from './api/ApiProvider';
import { ErrorBoundary, ToastHost } from './components';
import { useIsAppReady } from './hooks/useIsAppReady';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { PlatformContext, type Platform } from './platform';
import { useTheme } from './theme';

void SplashScreen.preventAutoHideAsync();

/** The entry point supplies `platform` and a `SafeAreaProvider`. */
export function App({ platform }: { platform: Platform }): ReactElement {
  const { colors, scheme } = useTheme();
  const isReady = useIsAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PlatformContext value={platform}>
        <I18nextProvider i18n={i18n}>
          <ApiProvider>
            <ErrorBoundary>{isReady && <AppNavigator />}</ErrorBoundary>
            <ToastHost />
          </ApiProvider>
        </I18nextProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
